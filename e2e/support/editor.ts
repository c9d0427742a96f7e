import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Phone } from './phone';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Expands the Editor's card whose label is `label`, and scrolls it to the top. */
export async function expandSection(page: Page, label: string) {
  const header = page.getByRole('button', { name: new RegExp(`^${label},`), expanded: false });
  const card = await header.locator('..').elementHandle();
  await header.click();
  await card.waitForElementState('stable');
  await card.evaluate(element => element.scrollIntoView());
}

/** Opens the date field `fieldLabel` and picks `year`, then the month or "Year only". */
export async function pickDate(page: Page, fieldLabel: string, year: number, choice: string) {
  await getButton(page, new RegExp(`^${fieldLabel},`)).click();
  await getButton(page, String(year)).click();
  await getButton(page, choice).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Picks and crops a sample photo in the open Personal card, and waits until the draft has it. */
export async function addPhoto(phone: Phone, t: TFunction) {
  await phone.pickPhoto(() => getButton(phone.page, t('editor.photo.add')).click());
  await expect(getButton(phone.page, t('editor.photo.remove'))).toBeVisible();
}
