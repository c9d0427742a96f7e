import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { openCv } from './cvList';
import { getButton } from './editor';
import { readPdfPages } from './pdf';
import type { Phone } from './phone';

/** A premium template's accessible name ends in ", Pro". */
export function getTemplate(page: Page, name: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${name}(, Pro)?$`) });
}

export function getPreviewPages(page: Page): Locator {
  return page.locator('.pdf-view canvas');
}

export async function waitForPreview(page: Page, t: TFunction) {
  await expect(getPreviewPages(page).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('preview.loading') })).toBeHidden();
}

/** From the CV list. */
export async function openPreview(page: Page, t: TFunction, title = 'Main') {
  await openCv(page, title);
  await getButton(page, t('editor.preview')).click();
  await waitForPreview(page, t);
}

/** Presses the button `name` and reads the PDF that the phone is then given. */
export async function receivePdf(phone: Phone, name: string | RegExp) {
  const { fileName, bytes } = await phone.receiveFile(() => getButton(phone.page, name).click());
  const pages = await readPdfPages(bytes);
  return { fileName, bytes, pages, text: pages.map(({ text }) => text).join('\n') };
}
