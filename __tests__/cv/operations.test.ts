import { createBlankCv } from '../../src/cv/blankCv';
import { diffCvs } from '../../src/cv/diff';
import { applyOperations, hasOperationConflict } from '../../src/cv/operations';

const JOB_VALUES = {
  role: 'Analyst',
  organization: 'Acme',
  city: null,
  startMonth: '2020-03',
  isStartYearOnly: false,
  endMonth: null,
  isEndYearOnly: false,
  isCurrent: true,
  bullets: ['Wrote reports.', 'Ran audits.'],
};
const CV = {
  ...createBlankCv('Main', 'en'),
  summary: 'I like data.',
  experience: [{ id: 'job', ...JOB_VALUES }],
  skills: [{ id: 'sql', name: 'SQL' }],
};

const ADD_SKILL = { type: 'add', section: 'skills', values: { name: 'Go' } };
const REMOVE_SKILL = { type: 'remove', section: 'skills', itemId: 'sql' };
const SET_SUMMARY = { type: 'set', section: 'summary', values: { summary: 'Data analyst.' } };

function addJob(values) {
  return { type: 'add', section: 'experience', values: { ...JOB_VALUES, ...values } };
}

function updateJob(values) {
  return { type: 'update', section: 'experience', itemId: 'job', values };
}

function applyToCv(...operations) {
  return applyOperations(CV, operations, () => 'new');
}

describe('applyOperations', () => {
  it('appends an undated item with a generated id', () => {
    expect(applyToCv(ADD_SKILL).skills).toEqual([CV.skills[0], { id: 'new', name: 'Go' }]);
  });

  it.each([
    ['2024-01', ['new', 'job']],
    ['2018-01', ['job', 'new']],
  ])('inserts a job that starts in %s by date', (startMonth, expectedIds) => {
    expect(applyToCv(addJob({ startMonth })).experience.map(job => job.id)).toEqual(expectedIds);
  });

  it('updates only the given fields', () => {
    expect(applyToCv(updateJob({ role: 'Lead' })).experience).toEqual([
      { ...CV.experience[0], role: 'Lead' },
    ]);
  });

  it('removes an item', () => {
    expect(applyToCv(REMOVE_SKILL).skills).toEqual([]);
  });

  it('normalizes text as the forms do', () => {
    const operation = { type: 'set', section: 'personal', values: { headline: ' Data\nanalyst ' } };
    expect(applyToCv(operation).headline).toBe('Data analyst');
  });
});

describe('hasOperationConflict', () => {
  it('is true when the same field has changed', () => {
    expect(hasOperationConflict([SET_SUMMARY], CV, { ...CV, summary: 'Mine.' })).toBe(true);
  });

  it('is true when the same list has changed', () => {
    expect(hasOperationConflict([updateJob({ role: 'Lead' })], CV, { ...CV, experience: [] })).toBe(
      true,
    );
  });

  it('is false when only other parts have changed', () => {
    expect(hasOperationConflict([SET_SUMMARY, ADD_SKILL], CV, { ...CV, fullName: 'Ada' })).toBe(
      false,
    );
  });
});

describe('diffCvs', () => {
  function getFirstLines(operation) {
    return diffCvs(CV, applyToCv(operation), 'en')[0].changes[0].lines;
  }

  it('groups changes by section and status', () => {
    const groups = diffCvs(CV, applyToCv(REMOVE_SKILL, ADD_SKILL, SET_SUMMARY), 'en');
    expect(groups.map(({ section, status }) => `${section} ${status}`)).toEqual([
      'summary changed',
      'skills added',
      'skills removed',
    ]);
  });

  it('lists only the bullets that changed', () => {
    expect(
      getFirstLines(updateJob({ bullets: ['Wrote reports.', 'Led audits.'] })).slice(2),
    ).toEqual([
      { kind: 'bullet', before: 'Ran audits.', after: null },
      { kind: 'bullet', before: null, after: 'Led audits.' },
    ]);
  });

  it('lists reordered bullets in their new order', () => {
    const bullets = ['Ran audits.', 'Wrote reports.'];
    expect(
      getFirstLines(updateJob({ bullets }))
        .slice(2)
        .map(line => line.after),
    ).toEqual(bullets);
  });

  it("shows a change to a job's city", () => {
    expect(getFirstLines(updateJob({ city: 'Leeds' }))[1].after).toBe(
      'Acme · Mar 2020 – Present · Leeds',
    );
  });
});
