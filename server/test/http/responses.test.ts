import { expect, it } from 'vitest';
import { readSampleCv } from '../support/cvFixtures.js';
import { injectFault } from '../support/databaseProbes.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

it('answers an unknown route with a problem document', async () => {
  const response = await server.api.get('/nothing');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toEqual({
    type: 'urn:sayfa:problem:route_not_found',
    title: expect.any(String),
    status: 404,
    code: 'route_not_found',
  });
});

it('forbids caching', async () => {
  const response = await (await server.signIn()).get('/cvs');

  expect(response.headers['cache-control']).toBe('no-store');
});

it.each(['gzip', 'br'])('compresses the CV list with %s', async encoding => {
  const user = await server.signIn();
  await user.saveCv(readSampleCv('twelve-jobs-en'));

  const response = await user.get('/cvs').set('Accept-Encoding', encoding);

  expect(response.headers).toMatchObject({
    'content-encoding': encoding,
    'cache-control': 'no-store',
  });
});

it('allows no cross-origin access', async () => {
  const response = await server.api.get('/health').set('Origin', 'http://localhost:5173');

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

it('reveals nothing about an internal error', async () => {
  const user = await server.signIn();
  await injectFault(server, 'insert', 'cvs');

  const response = await user.saveCv();

  expect(Object.keys(response.body).sort()).toEqual(['code', 'status', 'title', 'type']);
});
