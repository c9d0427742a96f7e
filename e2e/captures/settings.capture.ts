import { dropRequest, interceptApi, stallRequest } from '../support/apiFaults';
import { expect, test } from '../support/captureFixtures';
import { getCvCard, pressButton, saveHeadline } from '../support/cvList';

test('Settings and licences', async ({ page, phone, account, capture, t }) => {
  await account.setUsage({ assistantUsed: 3, importUsed: 3 });
  await phone.signIn(account);
  await pressButton(page, t('settings.title'));
  await expect(page.getByText(t('settings.plan.free'))).toBeVisible();
  await capture('settings');

  await page.getByText(t('signIn.privacy')).scrollIntoViewIfNeeded();
  await capture('settings-end');
  await pressButton(page, t('settings.signOut.action'));
  await capture('settings-sign-out');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('settings.licences.title'));
  await capture('licences');
  await page.getByRole('radio', { name: t('settings.licences.libraries') }).click();
  await page.getByRole('button', { name: '@gorhom/bottom-sheet' }).click();
  await capture('licences-expanded');
});

test('Settings of a subscriber, and account deletion', async ({
  page,
  phone,
  account,
  capture,
  t,
}) => {
  await account.grantPro();
  await account.setUsage({ assistantUsed: 58, importUsed: 2 });
  await account.seedCv('one-page-tr');
  await account.seedCv('twelve-jobs-en', { title: 'Main' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
  await interceptApi(page, 'PUT /cvs/*', dropRequest);
  await saveHeadline(page, t, 'Main', 'Head of Mobile');
  await expect(page.getByText(t('editor.saved'), { exact: true })).toBeHidden();
  await pressButton(page, t('settings.title'));
  await capture('settings-pro');
  await pressButton(page, t('settings.signOut.action'));
  await capture('settings-sign-out-unsynced');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('deleteAccount.title'));
  await capture('delete-account-pro');
});

test('Settings after Pro has expired', async ({ page, phone, account, capture, t }) => {
  await account.grantPro(new Date('2026-09-01T12:00:00Z'));
  await phone.signIn(account);
  await pressButton(page, t('settings.title'));
  await expect(page.getByText(t('settings.plan.free'))).toBeVisible();
  await capture('settings-pro-expired');
});

test('Settings without a cached plan', async ({ page, phone, account, capture, t }) => {
  await interceptApi(page, 'GET /account', stallRequest);
  await phone.signIn(account);
  await pressButton(page, t('settings.title'));
  await capture('settings-loading');

  await interceptApi(page, 'GET /account', dropRequest);
  await phone.reopen();
  await pressButton(page, t('settings.title'));
  await expect(page.getByText(t('settings.plan.loadFailed'))).toBeVisible();
  await capture('settings-failed');
});

test('Account deletion', async ({ page, phone, account, capture, t }) => {
  await account.seedCv('one-page-tr');
  await phone.signIn(account);
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('deleteAccount.title'));
  await capture('delete-account');

  await page.getByRole('textbox').fill(t('deleteAccount.word'));
  await phone.goOffline();
  await page.getByRole('button', { name: t('deleteAccount.submit') }).scrollIntoViewIfNeeded();
  await capture('delete-account-offline');
  await phone.goOnline();

  const stopDropping = await interceptApi(page, 'DELETE /account', dropRequest);
  await pressButton(page, t('deleteAccount.submit'));
  await expect(page.getByText(t('deleteAccount.failed'))).toBeVisible();
  await capture('delete-account-failed');
  await stopDropping();

  await interceptApi(page, 'DELETE /account', stallRequest);
  await pressButton(page, t('deleteAccount.retry'));
  await capture('delete-account-deleting');

  await account.api.delete('/account');
  await phone.reopen();
  await expect(page.getByText(t('signIn.notices.accountDeleted'))).toBeVisible();
  await capture('sign-in-account-deleted');
});
