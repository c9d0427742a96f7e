const PROBLEM_STATUSES = {
  validation_failed: 400,
  sign_in_failed: 401,
  session_invalid: 401,
  account_deleted: 401,
  route_not_found: 404,
  cv_not_found: 404,
  photo_not_found: 404,
  version_conflict: 409,
  cv_deleted: 409,
  photo_key_mismatch: 409,
  cv_limit_reached: 422,
  photo_invalid: 422,
};

export const NO_CONTENT = { status: 204, body: '' };

export function createProblem(status, code, members = {}) {
  return {
    status,
    body: { type: `urn:sayfa:problem:${code}`, title: code, status, code, ...members },
  };
}

export function createKnownProblem(code, members?) {
  return createProblem(PROBLEM_STATUSES[code], code, members);
}
