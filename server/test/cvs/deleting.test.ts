import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createFullCv } from '../support/cvFixtures.js';
import { dumpDatabase } from '../support/databaseProbes.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signInWithDeletedCv() {
  const user = await server.signIn();
  const { body: cv } = await user.saveCv(createFullCv('erased-text'));
  await user.savePhoto(cv);
  await user.delete(`/cvs/${cv.id}?version=1`).expect(204);
  return { user, cv };
}

it('removes the CV from the list', async () => {
  const { user } = await signInWithDeletedCv();

  expect(await user.listCvs()).toEqual([]);
});

it('erases the text and the photo', async () => {
  await signInWithDeletedCv();

  const dump = await dumpDatabase(server);

  expect(JSON.stringify(dump)).not.toContain('erased-text');
  expect(dump.photos).toEqual([]);
});

it('answers a repeated deletion with 204', async () => {
  const { user, cv } = await signInWithDeletedCv();

  expect((await user.delete(`/cvs/${cv.id}?version=1`)).status).toBe(204);
});

it.each([0, 1, 5])('answers a later save at version %i with cv_deleted', async version => {
  const { user, cv } = await signInWithDeletedCv();

  expectProblem(await user.saveCv({ ...cv, version }), 409, 'cv_deleted');
});

it('answers a later photo upload with cv_deleted', async () => {
  const { user, cv } = await signInWithDeletedCv();

  expectProblem(await user.savePhoto(cv), 409, 'cv_deleted');
});

it('refuses to delete a newer edit, and returns it', async () => {
  const user = await server.signIn();
  const { body: cv } = await user.saveCv();
  const { body: newerCv } = await user.saveCv({ ...cv, title: 'Newer' });

  const response = await user.delete(`/cvs/${cv.id}?version=${cv.version}`);

  expectProblem(response, 409, 'version_conflict');
  expect(response.body.cv).toEqual(newerCv);
});

it('answers an unknown id with 404', async () => {
  const user = await server.signIn();

  expectProblem(await user.delete(`/cvs/${randomUUID()}?version=0`), 404, 'cv_not_found');
});

it.each([
  '',
  '?version=',
  '?version=-1',
  '?version=1.5',
  '?version=99999999999',
  '?version=1&version=2',
])('refuses the query %j', async query => {
  const user = await server.signIn();

  expectProblem(await user.delete(`/cvs/${randomUUID()}${query}`), 400, 'validation_failed');
});
