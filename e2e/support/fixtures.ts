import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/generated';
import { createI18n } from '../../src/i18n';
import { Account } from './account';
import { Phone } from './phone';

export interface PhoneOptions {
  /** The phone's system language. */
  language: Language;
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  account: Account;
  phone: Phone;
  /** Another phone, with storage of its own. */
  createPhone(): Promise<Phone>;
  /** Translates into `language`. */
  t: TFunction;
  preparePage(page: Page): Promise<Page>;
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  language: ['en', { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  locale: ({ language }, use) => use(language === 'tr' ? 'tr-TR' : 'en-US'),
  t: ({ language }, use) => use(createI18n(language).t),

  async preparePage({ safeAreaInsets }, use) {
    const pageErrors: string[] = [];
    await use(async page => {
      page.on('pageerror', error => pageErrors.push(error.stack || error.message));
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      return page;
    });
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  async page({ page, preparePage }, use) {
    await use(await preparePage(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  phone: ({ page }, use) => use(new Phone(page)),

  async createPhone({ browser, preparePage }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new Phone(await preparePage(await context.newPage()));
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  async account({ language }, use) {
    const account = await Account.create();
    // Sign-in applies the account's language, and the API session has created it in English.
    await account.api.patch('/account', { data: { uiLanguage: language } });
    await use(account);
    await account.api.dispose();
  },
});

export { expect };
