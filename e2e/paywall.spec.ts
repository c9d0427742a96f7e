import type { Page } from '@playwright/test';
import { createFakePurchase } from '../dev/billing/createFakeBilling';
import type { Account } from './support/account';
import { dropRequest, interceptApi } from './support/apiFaults';
import { getButton } from './support/editor';
import { getTemplate, openPreview, receivePdf } from './support/exportSteps';
import { expect, test } from './support/fixtures';

const BUY_YEARLY = /^Buy yearly/;
const DAY_MS = 24 * 60 * 60 * 1000;

function getPaywallHeading(page: Page) {
  return page.getByRole('heading', { name: 'Share in every design' });
}

async function getTier(account: Account) {
  const response = await account.api.get('/account');
  return (await response.json()).entitlement.tier;
}

test.beforeEach(async ({ account }) => {
  await account.seedCv('twelve-jobs-en', { templateId: 'luxe' });
});

test.describe('a free user on Luxe', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    await phone.signIn(account);
    await openPreview(page, t);
  });

  test('Check 9, Premium export gate: Preview works and Share opens the Paywall', async ({
    page,
  }) => {
    const downloads = [];
    page.on('download', download => downloads.push(download));
    await expect(page.getByText(/^Luxe · \d pages$/)).toBeVisible();

    await getButton(page, 'Share PDF').click();

    await expect(getPaywallHeading(page)).toBeVisible();
    await expect(page.getByText('Luxe is one of 8 Pro templates.')).toBeVisible();
    expect(downloads).toEqual([]);
  });

  for (const action of ['Share PDF', 'Save to Files']) {
    test(`buys Pro, and ${action} continues by itself`, async ({ page, phone, account }) => {
      await getButton(page, action).click();

      const { fileName } = await receivePdf(phone, BUY_YEARLY);

      expect(fileName).toBe('Deniz-Whitfield-CV.pdf');
      expect(await getTier(account)).toBe('pro');
    });
  }

  for (const [billingScenario, message] of [
    ['cancelled', "Purchase cancelled. You haven't been charged."],
    ['failed', "The purchase didn't go through. Try again."],
  ] as const) {
    test(`stays free after a ${billingScenario} purchase`, async ({ page, phone, account }) => {
      await phone.setFakeOptions({ billingScenario });
      await getButton(page, 'Share PDF').click();

      await getButton(page, BUY_YEARLY).click();

      await expect(page.getByText(message)).toBeVisible();
      expect(await getTier(account)).toBe('free');
    });
  }

  test('restores an earlier purchase, and Share continues', async ({ page, phone }) => {
    await getButton(page, 'Share PDF').click();

    const { text } = await receivePdf(phone, 'Restore purchase');

    expect(text).toMatch(/Deniz Whitfield/i);
  });

  for (const [billingScenario, message] of [
    ['nothingToRestore', /no purchase to restore/],
    ['expired', /earlier subscription has ended/],
  ] as const) {
    test(`stays free after Restore in the scenario ${billingScenario}`, async ({
      page,
      phone,
      account,
    }) => {
      await phone.setFakeOptions({ billingScenario });
      await getButton(page, 'Share PDF').click();

      await getButton(page, 'Restore purchase').click();

      await expect(page.getByText(message)).toBeVisible();
      expect(await getTier(account)).toBe('free');
    });
  }

  test('gets a purchase that the server missed at the next launch', async ({
    page,
    phone,
    account,
  }) => {
    const endInterception = await interceptApi(page, 'POST /entitlement/purchases', dropRequest);
    await getButton(page, 'Share PDF').click();
    await getButton(page, BUY_YEARLY).click();
    await expect(page.getByText(/^Your payment went through/)).toBeVisible();
    await endInterception();

    await phone.reopen();

    await expect.poll(() => getTier(account)).toBe('pro');
  });

  test('keeps a purchase on a new account after deleting the old one', async ({
    page,
    phone,
    account,
  }) => {
    await getButton(page, 'Share PDF').click();
    await receivePdf(phone, BUY_YEARLY);
    await expect(await account.api.delete('/account')).toBeOK();
    await phone.reopen();
    await phone.signIn(account);

    await getButton(page, 'Settings').click();

    await expect(page.getByText('Pro, yearly')).toBeVisible();
  });

  test('is led to a free template when no store is connected', async ({ page, phone }) => {
    await phone.setFakeOptions({ billingScenario: 'noStore' });
    await getButton(page, 'Share PDF').click();
    await expect(
      page.getByRole('heading', { name: "Subscriptions aren't available" }),
    ).toBeVisible();
    await getButton(page, 'Choose a free template').click();
    await getTemplate(page, 'Nordic').click();
    await getButton(page, 'Preview Nordic').click();

    const { fileName } = await receivePdf(phone, 'Share PDF');

    expect(fileName).toBe('Deniz-Whitfield-CV.pdf');
  });
});

test.describe('a subscriber on Luxe', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    const { purchaseToken } = createFakePurchase('monthly');
    await expect(
      await account.api.post('/entitlement/purchases', { data: { purchaseToken } }),
    ).toBeOK();
    await phone.signIn(account);
    await openPreview(page, t);
  });

  test('shares after an offline launch', async ({ page, phone, t }) => {
    await phone.reopenOffline();
    await openPreview(page, t);

    const { fileName } = await receivePdf(phone, 'Share PDF');

    expect(fileName).toBe('Deniz-Whitfield-CV.pdf');
  });

  test('keeps the template and is gated again after expiry', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await account.grantPro(new Date(Date.now() - DAY_MS));
    await phone.reopen();
    await openPreview(page, t);
    await expect(page.getByText('Free to try. Sharing needs Pro.')).toBeVisible();

    await getButton(page, 'Share PDF').click();

    await expect(page.getByText(/^Luxe is one of 8 Pro templates\.\sPro ended/)).toBeVisible();
  });

  test('is gated offline once the cached entitlement has expired', async ({ page, phone }) => {
    await phone.goOffline();
    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

    await getButton(page, 'Share PDF').click();

    await expect(getPaywallHeading(page)).toBeVisible();
  });
});
