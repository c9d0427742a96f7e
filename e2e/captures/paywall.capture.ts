import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { dropRequest, interceptApi } from '../support/apiFaults';
import { expect, test } from '../support/captureFixtures';
import { openCv } from '../support/cvList';
import { getButton } from '../support/editor';
import { openPreview } from '../support/exportSteps';

function getBuyButton(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('paywall.buy.yearly', { price: '' }) });
}

test('Paywall at Share', async ({ page, phone, account, t, capture }) => {
  async function openPaywall(billingScenario) {
    await phone.setFakeOptions({ billingScenario });
    await getButton(page, t('preview.share')).click();
  }
  const closeButton = getButton(page, t('common.close'));
  await account.seedCv('twelve-jobs-en', { templateId: 'luxe' });
  await phone.signIn(account);
  await openPreview(page, t);

  await openPaywall('success');
  await capture('paywall');

  for (const billingScenario of ['cancelled', 'failed', 'stalled'] as const) {
    await phone.setFakeOptions({ billingScenario });
    await getBuyButton(page, t).click();
    await capture(`paywall-purchase-${billingScenario}`);
  }
  await closeButton.click();

  for (const [name, billingScenario] of Object.entries({
    loading: 'stalled',
    'plans-failed': 'storeError',
    'no-store': 'noStore',
  })) {
    await openPaywall(billingScenario);
    await capture(`paywall-${name}`);
    await closeButton.click();
  }

  await openPaywall('expired');
  await getButton(page, t('paywall.restore')).click();
  await expect(page.getByText(t('paywall.outcomes.expired'))).toBeVisible();
  await capture('paywall-expired');

  await phone.goOffline();
  await capture('paywall-offline');
});

test('Paywall from Settings', async ({ page, phone, account, t, capture }) => {
  await phone.signIn(account);
  await getButton(page, t('settings.title')).click();
  await getButton(page, t('common.goPro')).click();
  await capture('paywall-upgrade');

  const endInterception = await interceptApi(page, 'POST /entitlement/purchases', dropRequest);
  await getBuyButton(page, t).click();
  await expect(getButton(page, t('paywall.activate'))).toBeVisible();
  await capture('paywall-unconfirmed');

  await endInterception();
  await getButton(page, t('paywall.activate')).click();
  await expect(page.getByRole('heading', { name: t('paywall.success.title') })).toBeVisible();
  await capture('paywall-success');
});

test('Paywall for a spent allowance', async ({ page, phone, account, t, capture }) => {
  await account.seedCv('one-page-tr', { title: 'Main' });
  await account.setUsage({ assistantUsed: 10 });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await getButton(page, t('editor.assistant')).click();
  await page.getByPlaceholder(t('assistant.placeholder')).fill('Add Figma to my skills');
  await getButton(page, t('assistant.send')).click();
  await expect(page.getByText(t('paywall.reasons.assistant.title'))).toBeVisible();
  await capture('paywall-assistant');
});
