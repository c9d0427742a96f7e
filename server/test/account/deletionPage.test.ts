import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { runMaintenance } from '../../src/maintenance.js';
import { MINUTE_MS } from '../../src/time.js';
import { injectFault, lockTable, waitUntilBlocked } from '../support/databaseProbes.js';
import { observeApple } from '../support/fakeProviderHooks.js';
import { createFilledAccount } from '../support/filledAccount.js';
import { expectProblem, startRequest } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const PAGE_PATH = '/account/deletion';

const server = useTestServer();

function createBrowser() {
  return supertest.agent(server.baseUrl).accept('html');
}

/** Returns the path of the provider's page, with the subject already chosen. */
async function startSignIn(
  browser,
  subject: string,
  { provider = 'google', language = 'en' } = {},
) {
  const response = await browser.get(`${PAGE_PATH}/sign-in`).query({ provider, language });
  const { pathname, search } = new URL(response.headers.location);
  return `${pathname}${search}&subject=${subject}`;
}

async function signInOnPage(subject: string, { provider = 'google', language = 'en' } = {}) {
  const browser = createBrowser();
  const page = await browser
    .get(await startSignIn(browser, subject, { provider, language }))
    .redirects(5);
  const csrfToken = /name="csrfToken" value="([^"]+)"/.exec(page.text)?.[1];
  return {
    browser,
    html: page.text,
    csrfToken,
    submit: fields =>
      browser
        .post(PAGE_PATH)
        .query({ language })
        .type('form')
        .send({ csrfToken, word: 'DELETE', ...fields }),
  };
}

async function expectAccountKept(user): Promise<void> {
  expect(await server.query('select from users where id = $1', [user.userId])).toHaveLength(1);
}

describe('language', () => {
  it.each([
    ['tr-TR,tr;q=0.9,en;q=0.8', '', 'Hesabınızı silin'],
    ['de-DE', '', 'Delete your account'],
    ['tr-TR', '?language=en', 'Delete your account'],
    ['tr-TR', '?language=de&notice=unknown', 'Hesabınızı silin'],
  ])('answers Accept-Language %s and the query %j with "%s"', async (languages, query, title) => {
    const response = await server.api.get(`${PAGE_PATH}${query}`).set('Accept-Language', languages);

    expect(response.text).toContain(`<h1>${title}</h1>`);
  });
});

describe('sign-in', () => {
  it('leads to the real counts, without tombstones', async () => {
    const { user } = await createFilledAccount(server, 'counted');
    await user.saveCv();

    const { html } = await signInOnPage(user.subject, { provider: 'platform' });

    expect(html).toContain('2 CVs</li>');
    expect(html).toContain('1 photo</li>');
  });

  it('lists no photos for an account that has none', async () => {
    const user = await server.signIn();

    const { html } = await signInOnPage(user.subject);

    expect(html).not.toMatch(/photos?<\/li>/);
  });

  it('tells only a subscriber that the store keeps billing', async () => {
    const { user: subscriber } = await createFilledAccount(server, 'subscriber');
    const freeUser = await server.signIn();

    const subscriberPage = await signInOnPage(subscriber.subject, { provider: 'platform' });
    const freePage = await signInOnPage(freeUser.subject);

    expect(subscriberPage.html).toContain('Pro keeps billing');
    expect(freePage.html).not.toContain('Pro keeps billing');
  });

  it('never creates an account', async () => {
    const { html } = await signInOnPage('stranger');

    expect(html).toContain('There is no Sayfa account for that sign-in');
    expect(await server.query("select from users where auth_subject = 'stranger'")).toEqual([]);
  });

  it('revokes the token that Apple granted to someone without an account', async () => {
    const apple = observeApple(server);
    await signInOnPage('stranger', { provider: 'platform' });

    await runMaintenance(server.dependencies);

    expect(apple.revocations.map(request => request.token)).toContain(apple.issuedTokens[0]);
  });

  it("revokes Apple's new token when the account is deleted during the sign-in", async () => {
    const user = await server.signIn({ provider: 'platform' });
    const apple = observeApple(server);
    const releaseLock = await lockTable(server, 'account_deletions');
    const deletion = startRequest(user.delete('/account'));
    await waitUntilBlocked(server, 1);
    const signIn = signInOnPage(user.subject, { provider: 'platform' });
    await waitUntilBlocked(server, 2);

    await releaseLock();
    await Promise.all([deletion, signIn]);
    await runMaintenance(server.dependencies);

    expect(apple.revocations.map(request => request.token)).toContain(apple.issuedTokens[0]);
  });

  it('refuses to finish in another browser than the one that started it', async () => {
    const user = await server.signIn();
    const providerPath = await startSignIn(createBrowser(), user.subject);
    const otherBrowser = createBrowser();
    await startSignIn(otherBrowser, 'someone-else');

    const response = await otherBrowser.get(providerPath).redirects(5);

    expect(response.text).toContain('<h1>Delete your account</h1>');
  });

  it('sets a 10-minute HttpOnly SameSite cookie for this page only, Secure under https', async () => {
    const instance = await server.startInstance({
      config: { publicBaseUrl: 'https://sayfa.example' },
    });

    const response = await instance.api.get(`${PAGE_PATH}/sign-in?provider=google&language=en`);

    expect(response.headers['set-cookie'][0].split('; ')).toEqual(
      expect.arrayContaining([
        'Max-Age=600',
        `Path=${PAGE_PATH}`,
        'HttpOnly',
        'Secure',
        'SameSite=Lax',
      ]),
    );
  });
});

describe('confirmation', () => {
  it.each([
    ['en', 'DELETE'],
    ['en', ' delete '],
    ['tr', 'SİL'],
    ['tr', 'sil'],
    ['tr', 'SIL'],
    ['tr', 'sıl'],
    ['tr', 's i\u0307 l'],
  ])('deletes the account in %s for the word %j', async (language, word) => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject, { language });

    await submit({ word }).expect(200);

    expectProblem(await user.get('/cvs'), 401, 'account_deleted');
  });

  it.each(['', 'DELET', 'yes'])('asks again for the word %j', async word => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);

    const response = await submit({ word });

    expect(response.text).toContain('That doesn’t match');
    await expectAccountKept(user);
  });

  it('refuses a request that has the cookie but a wrong CSRF token', async () => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);

    await submit({ csrfToken: 'guessed' }).expect(403);

    await expectAccountKept(user);
  });

  it('refuses a request that has the CSRF token but no cookie', async () => {
    const user = await server.signIn();
    const { csrfToken } = await signInOnPage(user.subject);

    await server.api.post(PAGE_PATH).type('form').send({ csrfToken, word: 'DELETE' }).expect(403);

    await expectAccountKept(user);
  });

  it('refuses 10 minutes after the sign-in', async () => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);
    server.clock.advance(10 * MINUTE_MS);

    const response = await submit({});

    expect(response.text).toContain('Your sign-in timed out');
    await expectAccountKept(user);
  });

  it('signs out of the page on "Keep my account", even with the word typed', async () => {
    const user = await server.signIn();
    const { browser, submit } = await signInOnPage(user.subject);

    await submit({ isCancelled: 'true' });

    expect((await browser.get(PAGE_PATH)).text).toContain('<h1>Delete your account</h1>');
    await expectAccountKept(user);
  });

  it('shows the same result when the form is submitted again', async () => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);
    await submit({});

    expect((await submit({})).text).toContain('<h1>Your account is deleted</h1>');
  });

  it('does not deny the deletion when the form is submitted again 10 minutes later', async () => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);
    await submit({});
    server.clock.advance(10 * MINUTE_MS);

    expect((await submit({})).text).toContain('this request wasn’t carried out');
  });

  it('shows an error page when the deletion fails', async () => {
    const user = await server.signIn();
    const { submit } = await signInOnPage(user.subject);
    await injectFault(server, 'insert', 'account_deletions');

    const response = await submit({});

    expect(response.text).toContain('<h1>Something went wrong</h1>');
    await expectAccountKept(user);
  });
});
