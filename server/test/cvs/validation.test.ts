import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createCv, createJob, createSkills } from '../support/cvFixtures.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const [skill] = createSkills(1);

function createLinks(url: string) {
  return [{ id: randomUUID(), kind: 'website', url }];
}

it.each([
  ['a NUL character', { summary: 'a\0b' }, 'summary', 'invalid_characters'],
  ['a lone high surrogate', { fullName: 'a\ud83d' }, 'fullName', 'invalid_characters'],
  [
    'a lone low surrogate in a bullet',
    { experience: [createJob({ bullets: ['\ude80'] })] },
    'experience.0.bullets.0',
    'invalid_characters',
  ],
  ['a NUL character in an email', { email: 'a\0@example.com' }, 'email', 'invalid_characters'],
  ['duplicate item ids', { skills: [skill, skill] }, 'skills', 'duplicate_id'],
  [
    'item ids that differ only in letter case',
    { skills: [skill, { ...skill, id: skill.id.toUpperCase() }] },
    'skills',
    'duplicate_id',
  ],
  ['an empty title', { title: '' }, 'title', 'required'],
  ['a blank title', { title: '  ' }, 'title', 'required'],
  ['a 61-character title', { title: 'a'.repeat(61) }, 'title', 'too_long'],
  ['a 1,501-character summary', { summary: 'a'.repeat(1501) }, 'summary', 'too_long'],
  ['101 skills', { skills: createSkills(101) }, 'skills', 'too_many'],
  [
    '9 bullets',
    { experience: [createJob({ bullets: Array(9).fill('Bullet') })] },
    'experience.0.bullets',
    'too_many',
  ],
  ['an email without a domain', { email: 'deniz@' }, 'email', 'invalid_format'],
  [
    'a javascript: URL',
    { links: createLinks('javascript:alert(1)') },
    'links.0.url',
    'invalid_format',
  ],
  [
    'the month 13',
    { experience: [createJob({ startMonth: '2020-13' })] },
    'experience.0.startMonth',
    'invalid_format',
  ],
  [
    'an end before the start',
    { experience: [createJob({ startMonth: '2021-07', endMonth: '2021-06' })] },
    'experience.0.endMonth',
    'end_before_start',
  ],
  ['an unknown template', { templateId: 'fancy' }, 'templateId', 'invalid'],
  ['a version beyond an integer column', { version: 2 ** 31 }, 'version', 'invalid'],
  ['a null item', { skills: [null] }, 'skills.0', 'invalid'],
  ['a null job', { experience: [null] }, 'experience.0', 'invalid'],
  ['an id that is not a UUID', { id: 'not-a-uuid' }, 'id', 'invalid_format'],
])('refuses %s and names the field', async (_name, fields, field, code) => {
  const user = await server.signIn();

  const response = await user.saveCv(fields);

  expectProblem(response, 400, 'validation_failed');
  expect(response.body.errors).toEqual([{ field, code }]);
});

it('compares a year-only end as December', async () => {
  const user = await server.signIn();
  const job = createJob({ startMonth: '2021-07', endMonth: '2021-01', isEndYearOnly: true });

  expect((await user.saveCv({ experience: [job] })).status).toBe(200);
});

it('ignores fields that are not content', async () => {
  const [user, otherUser] = [await server.signIn(), await server.signIn()];

  await user.saveCv({ userId: otherUser.userId, deletedAt: new Date() }).expect(200);

  expect(await user.listCvs()).toHaveLength(1);
});

it('refuses a body over the size limit', async () => {
  const user = await server.signIn();

  const response = await user.saveCv({ summary: 'a'.repeat(LIMITS.jsonByteCount) });

  expectProblem(response, 413, 'body_too_large');
});

it('reports only the first 50 field errors', async () => {
  const user = await server.signIn();

  const response = await user.saveCv({ experience: Array(LIMITS.itemCount.experience).fill({}) });

  expectProblem(response, 400, 'validation_failed');
  expect(response.body.errors).toHaveLength(50);
});

it.each([
  ['application/json', '{"title":', 400, 'malformed_request'],
  ['application/json', '[]', 400, 'validation_failed'],
  ['application/json; charset=latin1', '{}', 415, 'unsupported_media_type'],
  ['text/plain', JSON.stringify(createCv()), 415, 'unsupported_media_type'],
])('answers a %s body that is not a CV with a 4xx', async (contentType, body, status, code) => {
  const user = await server.signIn();

  expectProblem(await user.put(`/cvs/${randomUUID()}`).type(contentType).send(body), status, code);
});

it('refuses a path with a broken percent-encoding', async () => {
  const user = await server.signIn();

  expectProblem(await user.saveCv({ id: '%E0%A4%A' }), 400, 'malformed_request');
});
