import { createBlankCv } from '../../../src/cv/blankCv';

const WORDS = 'planned reviewed shipped measured regional quarterly supplier onboarding'.split(' ');

export function createCv(overrides = {}) {
  return { ...createBlankCv('Private title', 'en'), fullName: 'Ada Lin', ...overrides };
}

/** Exactly `length` characters of ordinary words that start with `prefix`. */
export function createProse(length, prefix = 'Text') {
  const words = Array.from({ length }, (_, index) => WORDS[index % WORDS.length]);
  return `${prefix} ${words.join(' ')}`.slice(0, length).replace(/ $/, '.');
}

export function createJob(role, overrides = {}) {
  return {
    id: role,
    role,
    organization: `${role} Ltd`,
    city: null,
    startMonth: '2021-01',
    isStartYearOnly: false,
    endMonth: null,
    isEndYearOnly: false,
    isCurrent: true,
    bullets: [],
    ...overrides,
  };
}

/** The tallest job that the field limits allow in ordinary words. */
export function createLongJob(role) {
  const bullets = Array.from({ length: 8 }, (_, index) => createProse(300, `${role} ${index}`));
  return createJob(role, { bullets });
}

export function createEducation(school, overrides = {}) {
  return {
    id: school,
    school,
    degree: null,
    field: null,
    startMonth: null,
    isStartYearOnly: false,
    endMonth: null,
    isEndYearOnly: false,
    ...overrides,
  };
}

export function createProject(name, overrides = {}) {
  return { id: name, name, description: null, url: null, ...overrides };
}

export function createSkills(names) {
  return names.map(name => ({ id: name, name }));
}

export function createLinks(urls) {
  return urls.map(url => ({ id: url, kind: 'website', url }));
}

/** `Job 01`, `Job 02` and so on, so that no name is the start of another. */
export function createNames(prefix, count) {
  return Array.from(
    { length: count },
    (_, index) => `${prefix} ${String(index + 1).padStart(2, '0')}`,
  );
}
