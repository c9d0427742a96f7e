import { expect, type Locator, type Page } from '@playwright/test';

/** A sortable list takes no drag until it has measured its cells and positioned them absolutely. */
async function waitUntilSortable(item: Locator, otherItem: Locator) {
  const otherElement = await otherItem.elementHandle();
  function getCellPositions() {
    return item.evaluate((element, other) => {
      const positions = [];
      for (let node = element; !node.contains(other); node = node.parentElement) {
        positions.push(getComputedStyle(node).position);
      }
      return positions;
    }, otherElement);
  }
  await expect.poll(getCellPositions).toContain('absolute');
}

/** Holds `source` until it lifts, moves it until `target` gives way, and drops it. */
export async function dragTo(page: Page, source: Locator, target: Locator) {
  await waitUntilSortable(source, target);
  // Hovering waits until an element has stopped moving, which a raw mouse gesture does not.
  await target.hover();
  await source.hover();
  const sourceBox = await source.boundingBox();
  const targetBox = await target.boundingBox();

  await page.mouse.down();
  await expect
    .poll(async () => (await source.boundingBox()).width)
    .toBeGreaterThan(sourceBox.width);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: 20,
  });
  await expect.poll(() => target.boundingBox()).not.toEqual(targetBox);
  await page.mouse.up();
}
