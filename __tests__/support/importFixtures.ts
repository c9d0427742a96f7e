export const JOB_VALUES = {
  role: 'Head of Mobile',
  organization: 'Northgate Retail',
  city: null,
  startMonth: '2021-01',
  isStartYearOnly: false,
  endMonth: null,
  isEndYearOnly: false,
  isCurrent: true,
  bullets: [],
};

export function createSetOperation(values, validationErrors?) {
  const section = 'summary' in values ? 'summary' : 'personal';
  return { type: 'set', section, values, source: 'user_text', validationErrors };
}

export function createAddOperation(section, values, validationErrors?) {
  return { type: 'add', section, values, source: 'user_text', validationErrors };
}

export function createJobOperation(overrides = {}, validationErrors?) {
  return createAddOperation('experience', { ...JOB_VALUES, ...overrides }, validationErrors);
}

export function createUndatedJobOperation() {
  return createJobOperation({ startMonth: null }, [{ field: 'startMonth', code: 'required' }]);
}

export function createSkillOperations(names) {
  return names.map(name => createAddOperation('skills', { name }));
}
