import { dropRequest, interceptApi, stallRequest } from '../support/apiFaults';
import { expect, test } from '../support/captureFixtures';
import { pressButton } from '../support/cvList';

test('Sign-in', async ({ page, phone, account, capture, t }) => {
  await phone.open();
  await expect(page.getByText(t('signIn.privacy'))).toBeVisible();
  await capture('sign-in');

  await phone.goOffline();
  await capture('sign-in-offline');
  await phone.goOnline();

  const stopDropping = await interceptApi(page, 'POST /auth/session', dropRequest);
  await phone.setFakeOptions({ idToken: 'unused' });
  await pressButton(page, t('signIn.continueWith.google'));
  await expect(page.getByText(t('signIn.failed'))).toBeVisible();
  await capture('sign-in-failed');
  await stopDropping();

  const stopStalling = await interceptApi(page, 'POST /auth/session', stallRequest);
  await pressButton(page, t('common.retry'));
  await capture('sign-in-in-progress');
  await phone.reopen();
  await stopStalling();

  await phone.signIn(account);
  await account.api.delete(`/dev/users/${account.userId}/sessions`);
  await phone.reopen();
  await expect(page.getByText(t('signIn.notices.sessionExpired'))).toBeVisible();
  await capture('sign-in-session-expired');
});
