import type { Page } from '@playwright/test';
import { dropRequest, dropResponse, interceptApi } from './support/apiFaults';
import { getCvCard, pressButton, saveHeadline } from './support/cvList';
import { expect, test } from './support/fixtures';
import { readPhoneStorage } from './support/phoneStorage';

const DELETED_NOTICE = 'Your account and all its data have been deleted.';

async function submitDeletion(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await pressButton(page, 'Delete my account');
}

test.beforeEach(async ({ page, phone, account }) => {
  await account.seedCv('one-page-tr', { title: 'Main' });
  await account.seedCv('twelve-jobs-en', { title: 'Leadership' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
});

test('Check 12, Account deletion: returns to Sign-in, and signing in again shows the empty list', async ({
  page,
  phone,
  account,
}) => {
  await submitDeletion(page);
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();

  await phone.signInThroughProvider(account);

  await expect(page.getByRole('heading', { name: 'No CVs yet' })).toBeVisible();
});

test('deletion leaves no trace of the user on the phone', async ({ page, account }) => {
  const userDataPattern = new RegExp(`${account.userId}|Leadership`);
  expect(await readPhoneStorage(page)).toMatch(userDataPattern);

  await submitDeletion(page);

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).not.toMatch(userDataPattern);
});

test('a failed deletion removes nothing, and a retry succeeds', async ({ page, account, t }) => {
  const stopDropping = await interceptApi(page, 'DELETE /account', dropRequest);
  await submitDeletion(page);
  await expect(page.getByText(t('deleteAccount.failed'))).toBeVisible();
  expect(await readPhoneStorage(page)).toContain('Leadership');
  expect(await account.listCvs()).toHaveLength(2);
  await stopDropping();

  await pressButton(page, 'Try deleting again');

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
});

test('a deletion whose response is lost finishes by itself', async ({ page }) => {
  await interceptApi(page, 'DELETE /account', dropResponse);

  await submitDeletion(page);

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
});

test('a second phone with a queued save wipes itself and uploads nothing to a later account', async ({
  page,
  phone,
  account,
  createPhone,
  t,
}) => {
  const secondPhone = await createPhone();
  await secondPhone.signIn(account);
  await expect(getCvCard(secondPhone.page, 'Main')).toBeVisible();
  await secondPhone.goOffline();
  await saveHeadline(secondPhone.page, t, 'Main', 'Queued headline');
  await submitDeletion(page);
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
  await phone.signIn(account);

  await secondPhone.goOnline();

  await expect(secondPhone.page.getByText(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => readPhoneStorage(secondPhone.page)).not.toContain('Queued headline');
  await secondPhone.signIn(account);
  await expect(secondPhone.page.getByRole('heading', { name: 'No CVs yet' })).toBeVisible();
});
