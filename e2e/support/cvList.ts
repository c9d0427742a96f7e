import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/generated';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';

/** A card's accessible name is its title, a comma, and its details. */
export function getCvCard(page: Page, title: string): Locator {
  return page.getByRole('button').and(page.locator(`[aria-label^=${JSON.stringify(`${title},`)}]`));
}

export async function openCv(page: Page, title: string) {
  await getCvCard(page, title).click();
}

interface NewCv {
  title: string;
  language?: Language;
  isFromPdf?: boolean;
}

/** Fills in and submits the New CV sheet. */
export async function createCv(page: Page, t: TFunction, { title, language, isFromPdf }: NewCv) {
  await page.getByRole('button', { name: t('cvList.newCv') }).click();
  const sheet = page.getByRole('dialog', { name: t('cvList.newCv') });
  await sheet.getByRole('textbox', { name: t('common.cvTitle') }).fill(title);
  if (language) {
    await sheet.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  }
  if (isFromPdf) {
    await sheet.getByRole('radio', { name: t('cvList.newCvSheet.fromPdf') }).click();
  }
  await sheet.getByRole('button', { name: t('cvList.newCvSheet.create') }).click();
}
