import { expect, test } from '../support/captureFixtures';
import {
  openDeletionPage,
  openGoogleLogin,
  submitConfirmationWord,
  submitSubject,
} from '../support/webDeletion';

// A browser's own bars cover the safe areas. The page's policy forbids the capture's injected script.
test.use({ safeAreaInsets: { top: 0, bottom: 0 }, bypassCSP: true });

test('the web deletion page', async ({ page, account, language, capture }) => {
  await account.seedCv('twelve-jobs-en');
  await account.grantPro();

  await openDeletionPage(page);
  await capture('web-deletion-sign-in');

  await openGoogleLogin(page);
  await expect(page.getByRole('textbox', { name: 'Subject' })).toBeVisible();
  await capture('test-logins');

  await submitSubject(page, 'no-account');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('web-deletion-no-account');

  await openGoogleLogin(page);
  await submitSubject(page, account.subject);
  await expect(page.getByRole('textbox', { name: /DELETE|SİL/ })).toBeVisible();
  await capture('web-deletion-confirm');

  await submitConfirmationWord(page, 'no');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('web-deletion-wrong-word');

  await submitConfirmationWord(page, language === 'tr' ? 'SİL' : 'DELETE');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await capture('web-deletion-done');
});
