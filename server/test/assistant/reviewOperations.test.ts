import { expect, it } from 'vitest';
import { createSkills } from '../support/cvFixtures.js';
import {
  addItem,
  addJob,
  addLanguage,
  addSkill,
  ENGLISH,
  removeItem,
  reviewReply,
  setField,
} from './support/fixtures.js';

const { cv, updateJob } = ENGLISH;

it("reduces an update to its changed fields, under the item's real id", () => {
  const { operations } = reviewReply(cv, 'Northgate is in Leeds', updateJob(0, { city: 'Leeds' }));

  expect(operations).toEqual([
    {
      type: 'update',
      section: 'experience',
      source: 'user_text',
      itemId: cv.experience[0].id,
      values: { city: 'Leeds' },
    },
  ]);
});

it('derives the kind and the scheme of a link from its address', () => {
  const { operations } = reviewReply(
    cv,
    'github.com/dana',
    addItem('links', { url: 'github.com/dana' }),
  );

  expect(operations[0].values).toEqual({ kind: 'github', url: 'https://github.com/dana' });
});

it('reads an empty optional value as null', () => {
  const { operations } = reviewReply(
    cv,
    'Cook at Acme since 2020',
    addJob('Cook', 'Acme', '2020', null, { city: ' ' }),
  );

  expect(operations[0].values.city).toBeNull();
});

it.each([
  ['summary', null],
  ['fullName', ''],
])('clears the %s with the value that a save expects', (field, expectedValue) => {
  const { operations } = reviewReply(cv, 'Clear it', setField(field, null));

  expect(operations[0].values).toEqual({ [field]: expectedValue });
});

it('leaves out additions that the CV or the reply already has', () => {
  const { operations } = reviewReply(
    cv,
    'I know python and Go',
    ['python', 'Go', 'go'].map(addSkill),
  );

  expect(operations.map(operation => operation.values.name)).toEqual(['Go']);
});

it('rejects a reply that changes nothing', () => {
  expect(reviewReply(cv, 'Tidy up', updateJob(0, {})).violations).toEqual([{ kind: 'unchanged' }]);
});

it.each([
  ['startDate', 'Cook at Acme', addJob('Cook', 'Acme', null)],
  ['organization', 'Cook since 2020', addJob('Cook', '', '2020')],
  ['endDate', 'I left Northgate', updateJob(0, { isCurrent: false })],
  ['level', 'I speak German', addLanguage('German', null)],
])('reports a missing %s', (field, message, operation) => {
  expect(reviewReply(cv, message, operation).violations).toMatchObject([
    { kind: 'missing', field },
  ]);
});

it.each([
  ['an end before the start', addJob('Cook', 'Acme', '2020', '2019'), 'end_before_start'],
  ['a current job with an end', updateJob(0, { endDate: '2025' }), 'current_job_has_end'],
  ['a date in another format', addJob('Cook', 'Acme', 'March 2020'), 'invalid_format'],
  ['a ninth bullet', updateJob(0, { bullets: Array(9).fill('Fixed crashes.') }), 'too_many'],
  ['a summary over the limit', setField('summary', 'a'.repeat(1501)), 'too_long'],
  ['a malformed email', setField('email', 'dana@'), 'invalid_format'],
  ['an unknown id', removeItem('skills', 'skills-9'), 'unknown_or_repeated_id'],
  ["another section's id", removeItem('skills', 'experience-1'), 'unknown_or_repeated_id'],
  [
    'two operations on one item',
    [removeItem('experience', 'experience-1'), updateJob(0, {})],
    'unknown_or_repeated_id',
  ],
])('rejects %s as invalid', (_input, operations, errorCode) => {
  expect(reviewReply(cv, 'Cook at Acme', operations).violations).toMatchObject([
    { kind: 'invalid', terms: [errorCode] },
  ]);
});

it('rejects an addition to a full section', () => {
  const { violations } = reviewReply(
    { ...cv, skills: createSkills(100) },
    'I know Go',
    addSkill('Go'),
  );

  expect(violations).toEqual([{ kind: 'invalid', section: 'skills', terms: ['too_many'] }]);
});

it('accepts an addition to a full section together with a removal', () => {
  const operations = [addSkill('Go'), removeItem('skills', 'skills-1')];

  expect(
    reviewReply({ ...cv, skills: createSkills(100) }, 'I know Go', operations).violations,
  ).toEqual([]);
});
