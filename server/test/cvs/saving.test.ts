import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listSampleCvNames } from '../../dev/sampleCvs.js';
import { cvListSchema } from '../../src/cvs/cvSchemas.js';
import { LIMITS } from '../../src/limits.js';
import {
  createCv,
  createFullCv,
  createJob,
  createSkills,
  readSampleCv,
} from '../support/cvFixtures.js';
import { countStatements, injectFault } from '../support/databaseProbes.js';
import { countByStatus, expectProblem, runConcurrently } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signInWithCv(content = createCv()) {
  const user = await server.signIn();
  const { body: cv } = await user.saveCv(content).expect(200);
  return { user, cv };
}

describe('content', () => {
  it.each(listSampleCvNames())('lists %s exactly as it was saved', async name => {
    const content = readSampleCv(name);
    const { user, cv } = await signInWithCv(content);

    const { body } = await user.get('/cvs');

    expect(cv).toEqual({
      ...content,
      id: cv.id,
      version: 1,
      updatedAt: server.clock.now().toISOString(),
    });
    expect(body).toEqual(cvListSchema.parse({ cvs: [cv] }));
  });

  it.each([
    "'); drop table cvs; --",
    '{"a", b}\\ $1 "',
    'NULL',
    'Çağrı Işıkgöz 東京 🚀',
    ' two\nlines\t',
  ])('keeps the text %j as text', async text => {
    const experience = [createJob({ role: text, bullets: [text, text] })];
    const { user } = await signInWithCv(createCv({ summary: text, experience }));

    expect(await user.listCvs()).toMatchObject([{ summary: text, experience }]);
  });

  it('stores reordered and removed items', async () => {
    const [first, second, third] = createSkills(3);
    const { user, cv } = await signInWithCv(createCv({ skills: [first, second, third] }));

    await user.saveCv({ ...cv, skills: [third, first] });

    expect((await user.listCvs())[0].skills).toEqual([third, first]);
  });

  it('lets copies of a CV share item ids', async () => {
    const content = createFullCv('original');
    const { user } = await signInWithCv(content);

    await user.saveCv(content).expect(200);

    expect(await user.listCvs()).toMatchObject([content, content]);
  });

  it('defaults photoKey to null', async () => {
    const { cv } = await signInWithCv(createCv({ photoKey: undefined }));

    expect(cv.photoKey).toBeNull();
  });

  it('clears the end date of a current job', async () => {
    const { cv } = await signInWithCv(createCv({ experience: [createJob({ isCurrent: true })] }));

    expect(cv.experience[0].endMonth).toBeNull();
  });

  it('lists updatedAt in UTC when the database has another time zone', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.searchParams.set('options', '-c timezone=Asia/Tokyo');
    const instance = await server.startInstance({ config: { databaseUrl: databaseUrl.href } });
    server.clock.set('2030-05-17T23:04:05.060Z');
    const user = await instance.signIn();

    await user.saveCv();

    expect(await user.listCvs()).toMatchObject([{ updatedAt: '2030-05-17T23:04:05.060Z' }]);
  });

  it('lists the most recently saved CV first', async () => {
    const { user } = await signInWithCv(createCv({ title: 'Older' }));
    server.clock.advance(1000);
    await user.saveCv({ title: 'Newer' });

    expect((await user.listCvs()).map(cv => cv.title)).toEqual(['Newer', 'Older']);
  });
});

describe('versions', () => {
  it('answers a stale version with the stored CV', async () => {
    const { user, cv } = await signInWithCv();
    const { body: newerCv } = await user.saveCv({ ...cv, title: 'Newer' });

    const response = await user.saveCv({ ...cv, title: 'Stale' });

    expectProblem(response, 409, 'version_conflict');
    expect(response.body.cv).toEqual(newerCv);
  });

  it('returns the same result for a repeated mutationId', async () => {
    const { user, cv } = await signInWithCv(createFullCv('first'));
    const request = { ...cv, title: 'Edited', mutationId: randomUUID() };
    const { body: expectedCv } = await user.saveCv(request);
    server.clock.advance(1000);

    const response = await user.saveCv(request);

    expect(response.body).toEqual(expectedCv);
  });

  it.each([
    ['an existing CV', async user => (await user.saveCv()).body],
    ['a new CV', async () => ({ id: randomUUID() })],
  ])('lets exactly one of 20 concurrent saves of %s win', async (_name, createBase) => {
    const user = await server.signIn();
    const base = await createBase(user);

    const responses = await runConcurrently(20, index =>
      user.saveCv({ ...base, ...createFullCv(`save-${index}`) }),
    );

    expect(countByStatus(responses)).toEqual({ 200: 1, 409: 19 });
    expect(await user.listCvs()).toEqual([responses.find(response => response.ok).body]);
  });

  it('keeps a CV that the phone has and a restored database lacks', async () => {
    const user = await server.signIn();

    const response = await user.saveCv({ version: 7 });

    expect(response.body.version).toBe(8);
  });

  it('keeps the previous version whole when a save fails at its last step', async () => {
    const { user, cv } = await signInWithCv(createFullCv('previous'));
    await user.savePhoto(cv);
    await injectFault(server, 'delete', 'photos');

    await user.saveCv({ ...cv, ...createFullCv('next') }).expect(500);

    expect(await user.listCvs()).toEqual([cv]);
  });
});

describe("another user's CV", () => {
  it('is not listed', async () => {
    await signInWithCv();

    expect(await (await server.signIn()).listCvs()).toEqual([]);
  });

  it.each([
    ['a save', (intruder, cv) => intruder.saveCv({ ...cv, title: 'Overwritten' })],
    ['a stale save', (intruder, cv) => intruder.saveCv({ ...cv, version: 0 })],
    ['a deletion', (intruder, cv) => intruder.delete(`/cvs/${cv.id}?version=1`)],
    ['a photo upload', (intruder, cv) => intruder.savePhoto(cv)],
    [
      'a photo download',
      (intruder, cv) => intruder.get(`/cvs/${cv.id}/photo?photoKey=${cv.photoKey}`),
    ],
  ])('answers %s with 404', async (_name, send) => {
    const { user, cv } = await signInWithCv(createFullCv('owner'));
    await user.savePhoto(cv);

    expectProblem(await send(await server.signIn(), cv), 404, 'cv_not_found');

    expect(await user.listCvs()).toEqual([cv]);
  });
});

describe('the CV limit', () => {
  it('holds under concurrent saves', async () => {
    const user = await server.signIn();

    const responses = await runConcurrently(LIMITS.cvCount + 5, () => user.saveCv());

    expect(countByStatus(responses)).toEqual({ 200: LIMITS.cvCount, 422: 5 });
  });

  it('allows edits, and a new CV after a deletion', async () => {
    const user = await server.signIn();
    const [{ body: cv }] = await runConcurrently(LIMITS.cvCount, () => user.saveCv());

    await user.saveCv(cv).expect(200);
    await user.delete(`/cvs/${cv.id}?version=2`).expect(204);

    expect((await user.saveCv()).status).toBe(200);
  });
});

describe('the number of SQL statements', () => {
  it('is the same for saving 1 item and 155', async () => {
    const { user, cv } = await signInWithCv();
    const small = createCv({ skills: createSkills(1) });
    const experience = Array.from({ length: 50 }, () => createJob());
    const large = { ...createFullCv('large'), skills: createSkills(100), experience };

    const smallCount = await countStatements(() => user.saveCv({ ...cv, ...small }).expect(200));
    const largeCount = await countStatements(() =>
      user.saveCv({ ...cv, ...large, version: 2 }).expect(200),
    );

    expect(largeCount).toBe(smallCount);
  });

  it('is the same for listing 1 CV and 20', async () => {
    const { user } = await signInWithCv();
    const smallCount = await countStatements(() => user.listCvs());
    await runConcurrently(19, () => user.saveCv(createFullCv('more')));

    expect(await countStatements(() => user.listCvs())).toBe(smallCount);
  });
});
