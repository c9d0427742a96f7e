export function createExtraction(overrides = {}) {
  return {
    fullName: null,
    headline: null,
    email: null,
    phone: null,
    location: null,
    summary: null,
    experience: [],
    education: [],
    skills: [],
    projects: [],
    languages: [],
    references: [],
    links: [],
    ...overrides,
  };
}

/** The job of `CV_LINES`. */
export function createJob(overrides = {}) {
  return {
    role: 'Head of Mobile',
    organization: 'Northgate Retail',
    city: null,
    startDate: '2021-01',
    endDate: null,
    isCurrent: true,
    bullets: [],
    ...overrides,
  };
}
