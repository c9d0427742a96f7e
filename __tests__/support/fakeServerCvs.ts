import { LIMITS, zSaveCvRequest } from '../../src/generated';
import { createKnownProblem, NO_CONTENT } from './fakeServerProblems';

// `user.cvs` maps an id to `{ cv, mutationId, photoBytes }`, or to `TOMBSTONE`.
export const TOMBSTONE = { cv: null };

export function listCvs(user) {
  return [...user.cvs.values()].flatMap(({ cv }) => cv ?? []);
}

export function storeCv(user, id, content, version, mutationId = null) {
  const previous = user.cvs.get(id);
  const cv = { photoKey: null, ...content, id, version, updatedAt: new Date().toISOString() };
  const photoBytes = previous?.cv?.photoKey === cv.photoKey ? previous.photoBytes : null;
  user.cvs.set(id, { cv, mutationId, photoBytes });
  return cv;
}

function getFieldErrors(error) {
  const codes = { too_big: 'too_long', too_small: 'required', invalid_format: 'invalid_format' };
  return error.issues.map(({ path, code }) => ({
    field: path.join('.'),
    code: codes[code] ?? 'invalid',
  }));
}

function findPhotoProblem(row, photoKey) {
  if (!row?.cv) {
    return createKnownProblem(row ? 'cv_deleted' : 'cv_not_found');
  }
  return row.cv.photoKey === photoKey ? null : createKnownProblem('photo_key_mismatch');
}

export const CV_ROUTES = {
  'GET /cvs': ({ user }) => ({ status: 200, body: { cvs: listCvs(user) } }),

  'PUT /cvs/:id'({ user, id, body }) {
    const { data, error } = zSaveCvRequest.safeParse(body);
    if (error) {
      return createKnownProblem('validation_failed', { errors: getFieldErrors(error) });
    }
    const { version, mutationId, ...content } = data;
    const row = user.cvs.get(id);
    if (row === TOMBSTONE) {
      return createKnownProblem('cv_deleted');
    }
    if (row?.mutationId === mutationId) {
      return { status: 200, body: row.cv };
    }
    if (row && row.cv.version > version) {
      return createKnownProblem('version_conflict', { cv: row.cv });
    }
    if (!row && listCvs(user).length >= LIMITS.cvCount) {
      return createKnownProblem('cv_limit_reached');
    }
    return { status: 200, body: storeCv(user, id, content, version + 1, mutationId) };
  },

  'DELETE /cvs/:id'({ user, id, query }) {
    const row = user.cvs.get(id);
    if (!row) {
      return createKnownProblem('cv_not_found');
    }
    if (row.cv && row.cv.version > query.version) {
      return createKnownProblem('version_conflict', { cv: row.cv });
    }
    user.cvs.set(id, TOMBSTONE);
    return NO_CONTENT;
  },

  'PUT /cvs/:id/photo'({ user, id, query, body: bytes }) {
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
      return createKnownProblem('photo_invalid');
    }
    const row = user.cvs.get(id);
    const problem = findPhotoProblem(row, query.photoKey);
    if (problem) {
      return problem;
    }
    row.photoBytes = bytes;
    return NO_CONTENT;
  },

  'GET /cvs/:id/photo'({ user, id, query }) {
    const row = user.cvs.get(id);
    const problem = findPhotoProblem(row, query.photoKey);
    if (problem || !row.photoBytes) {
      return problem ?? createKnownProblem('photo_not_found');
    }
    return { status: 200, body: row.photoBytes };
  },
};
