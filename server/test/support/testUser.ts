import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { signInTestSubject } from '../../dev/signInClient.js';
import { createCv, createImage } from './cvFixtures.js';

export interface SignInOptions {
  subject?: string;
  provider?: 'platform' | 'google';
}

/** A supertest client that sends the session's access token. */
export function createTestUser(baseUrl: string, session, subject: string) {
  function createMethod(method: 'get' | 'post' | 'put' | 'patch' | 'delete') {
    return (path: string) =>
      supertest(baseUrl)[method](path).auth(session.accessToken, { type: 'bearer' });
  }
  const put = createMethod('put');

  return {
    ...session,
    subject,
    get: createMethod('get'),
    post: createMethod('post'),
    put,
    patch: createMethod('patch'),
    delete: createMethod('delete'),

    /** `fields` may hold `id`, `version`, `mutationId` and any content. A stored CV is valid input. */
    saveCv({ id = randomUUID(), ...fields } = {}) {
      return put(`/cvs/${id}`).send({
        ...createCv(),
        version: 0,
        mutationId: randomUUID(),
        ...fields,
      });
    },

    async savePhoto(cv, bytes?: Buffer) {
      return put(`/cvs/${cv.id}/photo?photoKey=${cv.photoKey}`)
        .type('image/jpeg')
        .send(bytes ?? (await createImage().jpeg().toBuffer()));
    },

    async listCvs() {
      return (await createMethod('get')('/cvs').expect(200)).body.cvs;
    },

    async getAccount() {
      return (await createMethod('get')('/account').expect(200)).body;
    },

    purchase(expiresAt: Date, { purchaseId = randomUUID(), period = 'monthly' } = {}) {
      const purchaseToken = `fake:${period}:${purchaseId}:${expiresAt.getTime()}`;
      return createMethod('post')('/entitlement/purchases').send({ purchaseToken });
    },

    refresh() {
      return supertest(baseUrl).post('/auth/refresh').send({ refreshToken: session.refreshToken });
    },
  };
}

export async function signInTestUser(
  baseUrl: string,
  { subject = randomUUID(), provider }: SignInOptions = {},
) {
  return createTestUser(baseUrl, await signInTestSubject({ baseUrl, subject, provider }), subject);
}
