import type { Account } from './support/account';
import { dropResponse, interceptApi } from './support/apiFaults';
import {
  answerDialog,
  createCv,
  getCvCard,
  openCv,
  pressButton,
  runCvAction,
  saveHeadline,
  typeHeadline,
} from './support/cvList';
import { addPhoto } from './support/editor';
import { openPreview, receivePdf } from './support/exportSteps';
import { expect, test } from './support/syncFixtures';
import type { Phone } from './support/phone';

/** Ends every session of `account`, and lets `phone` find out by reconnecting. */
async function expireSessions(phone: Phone, account: Account) {
  await phone.goOffline();
  await expect(await account.api.delete(`/dev/users/${account.userId}/sessions`)).toBeOK();
  await phone.goOnline();
  await expect(phone.page.getByText('Your session has ended')).toBeVisible();
}

test.describe('offline from a cold start', () => {
  test.beforeEach(async ({ page, phone, cv }) => {
    await phone.reopenOffline();
    await expect(getCvCard(page, cv.title)).toBeVisible();
  });

  test('a saved edit can be previewed and shared', async ({ page, phone, t }) => {
    await saveHeadline(page, t, 'Main', 'Written offline');
    await openPreview(page, t);

    const { text } = await receivePdf(phone, /^Share/);

    expect(text).toMatch(/written offline/i);
  });

  test('a deletion reaches the server later', async ({ page, phone, account, t }) => {
    await runCvAction(page, t, 'Main', 'Delete');
    await answerDialog(page, 'Delete');
    await expect(page.getByText('No CVs yet')).toBeVisible();
    await phone.reopen();

    await phone.goOnline();

    await expect.poll(() => account.listCvs()).toEqual([]);
  });

  test('a new CV and its photo reach another phone later', async ({
    page,
    phone,
    account,
    createPhone,
    t,
  }) => {
    await createCv(page, t, { title: 'With photo' });
    await addPhoto(phone, t);
    await pressButton(page, 'Save');
    // The title button's name loses its status once the write has finished.
    await expect(page.getByRole('button', { name: 'With photo', exact: true })).toBeVisible();
    await phone.reopen();
    await expect(getCvCard(page, 'With photo')).toContainText('Waiting to sync');

    await phone.goOnline();
    await expect(getCvCard(page, 'With photo')).not.toContainText(/sync/i);

    const secondPhone = await createPhone();
    await secondPhone.signIn(account);
    await openCv(secondPhone.page, 'With photo');
    await expect(secondPhone.page.locator('img').last()).toHaveJSProperty('naturalWidth', 600);
  });
});

test('a lost response causes no conflict with the next save', async ({ page, account, cv, t }) => {
  const stopDropping = await interceptApi(page, 'PUT /cvs/*', dropResponse);
  await saveHeadline(page, t, cv.title, 'First');
  await expect.poll(() => account.listCvs()).toMatchObject([{ headline: 'First' }]);
  await saveHeadline(page, t, cv.title, 'Second');

  await stopDropping();

  await expect(getCvCard(page, 'Main')).not.toContainText(/sync/i, { timeout: 30_000 });
  expect(await account.listCvs()).toMatchObject([{ headline: 'Second', version: 3 }]);
});

test('letting go of a CV deleted on another phone leaves its editor', async ({
  page,
  account,
  cv,
  t,
}) => {
  await openCv(page, 'Main');
  await account.api.delete(`/cvs/${cv.id}?version=${cv.version}`);
  await typeHeadline(page, t, 'Mine');
  await pressButton(page, 'Save');

  await pressButton(page, 'Delete it here too');

  await expect(page.getByText('No CVs yet')).toBeVisible();
});

test.describe('after the session expires', () => {
  test('a queued save syncs when the same user signs in', async ({
    page,
    phone,
    account,
    createPhone,
    cv,
    t,
  }) => {
    await phone.goOffline();
    await saveHeadline(page, t, cv.title, 'Queued');
    await expireSessions(phone, account);
    await phone.reopen();

    await phone.signIn(account);
    await expect(getCvCard(page, 'Main')).toBeVisible();
    await expect(getCvCard(page, 'Main')).not.toContainText(/sync/i);

    const secondPhone = await createPhone();
    await secondPhone.signIn(account);
    await openCv(secondPhone.page, 'Main');
    await expect(secondPhone.page.getByRole('button', { name: /^Personal/ })).toContainText(
      'Queued',
    );
  });

  test('another user gets none of the queued saves', async ({ page, phone, account, cv, t }) => {
    await phone.goOffline();
    await saveHeadline(page, t, cv.title, 'Queued');
    await expireSessions(phone, account);

    await phone.signIn({ subject: `${account.subject}-other` });

    await expect(page.getByText('No CVs yet')).toBeVisible();
  });

  test('the same user returns to the unsaved draft', async ({ page, phone, account, cv, t }) => {
    await openCv(page, cv.title);
    await typeHeadline(page, t, 'Unsaved');
    await expireSessions(phone, account);

    await phone.signIn(account);

    await expect(page.getByRole('button', { name: /^Personal/ })).toContainText('Unsaved');
    await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled();
  });
});
