import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/generated';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { getButton } from './editor';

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

export async function pressButton(page: Page, name: string) {
  await getButton(page, name).click();
}

/** Presses a button of the confirmation dialog. */
export async function answerDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Drags a card to the left, which reveals its actions. */
export async function swipeCvCard(page: Page, title: string) {
  const card = getCvCard(page, title);
  // Waits for the frames in which a new card is measured.
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Chooses `action` in the menu of a card. */
export async function runCvAction(page: Page, t: TFunction, title: string, action: string) {
  await pressButton(page, t('cvList.actions.more', { title }));
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: action }).click();
}

/** Types into the open editor's headline field, without saving. */
export async function typeHeadline(page: Page, t: TFunction, headline: string) {
  const field = page.getByRole('textbox', { name: t('common.fields.headline') });
  const section = page.getByRole('button', { name: t('common.personalSection') });
  if ((await section.getAttribute('aria-expanded')) === 'false') {
    await section.click();
  }
  await field.fill(headline);
}

/** Opens a CV from the list, saves a new headline and returns to the list. */
export async function saveHeadline(page: Page, t: TFunction, title: string, headline: string) {
  await openCv(page, title);
  await typeHeadline(page, t, headline);
  await pressButton(page, t('editor.save'));
  await pressButton(page, t('common.back'));
  await expect(page.getByRole('heading', { name: t('cvList.title') })).toBeVisible();
}
