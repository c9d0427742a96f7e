import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Waits until `locator` has stopped moving, which a raw mouse gesture does not do by itself. */
async function getCentre(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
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

/** Holds `source` until it lifts, then drops it on `target`. */
export async function dragTo(page: Page, source: Locator, target: Locator) {
  const end = await getCentre(target);
  await getCentre(source);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}
