import { expect, test } from '../support/captureFixtures';
import { pressButton } from '../support/cvList';

test('A screen that fails to render', async ({ page, phone, account, capture, t }) => {
  await phone.signIn(account);
  await pressButton(page, t('settings.title'));
  // The Paywall formats its prices while it renders.
  await page.evaluate(() => {
    Intl.NumberFormat = undefined;
  });
  await pressButton(page, t('common.goPro'));
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('error-boundary');
});
