import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  openDeletionPage,
  openGoogleLogin,
  signInOnDeletionPage,
  submitConfirmationWord,
} from './support/webDeletion';

test('deletes an account with 2 CVs through the web page', async ({ page, account }) => {
  await account.seedCv('one-page-tr');
  await account.seedCv('twelve-jobs-en');
  await signInOnDeletionPage(page, account.subject);
  await expect(page.getByText('2 CVs')).toBeVisible();

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  const response = await account.api.get('/cvs');
  expect(await response.json()).toMatchObject({ status: 401, code: 'account_deleted' });
});

test('keeps the account when the typed word is wrong', async ({ page, account }) => {
  await signInOnDeletionPage(page, account.subject);

  await submitConfirmationWord(page, 'remove');

  await expect(page.getByRole('alert')).toContainText('That doesn’t match');
  await expect(await account.api.get('/cvs')).toBeOK();
});

test('leaves the confirmation without typing through "Keep my account"', async ({
  page,
  account,
}) => {
  await signInOnDeletionPage(page, account.subject);

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('heading', { name: 'Delete your account' })).toBeVisible();
});

test('says so when the sign-in has no account', async ({ page }) => {
  await signInOnDeletionPage(page, `e2e-${randomUUID()}`);

  await expect(page.getByRole('alert')).toContainText('There is no Sayfa account');
});

test('returns without an error when the sign-in is cancelled', async ({ page }) => {
  await openDeletionPage(page);
  await openGoogleLogin(page);

  await page.getByRole('link', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Delete your account' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('in a Turkish browser', () => {
  test.use({ language: 'tr' });

  test('deletes the account for the word "sil"', async ({ page, account }) => {
    await signInOnDeletionPage(page, account.subject);

    await submitConfirmationWord(page, 'sil');

    await expect(page.getByRole('heading', { name: 'Hesabınız silindi' })).toBeVisible();
  });
});
