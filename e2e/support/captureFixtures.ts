import path from 'node:path';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test as phoneTest, type PhoneOptions } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../captures');

/** The axe rules that also hold on a phone: contrast, and a name for every control. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

/** Draws a clock and a home indicator, so that content under the system bars shows as a fault. */
function getSystemBarStyle({ top, bottom }: PhoneOptions['safeAreaInsets']): string {
  return `
    body::before, body::after { position: fixed; z-index: 9999; mix-blend-mode: difference; }
    body::before {
      content: '${top > 0 ? '9:41' : ''}'; top: 0; left: ${Math.round(top * 0.85)}px; color: #fff;
      font: 600 ${top > 30 ? 16 : 12}px/${top + 2}px -apple-system;
    }
    body::after {
      content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px;
      height: ${bottom > 0 ? 5 : 0}px; border-radius: 3px; background: #fff;
    }`;
}

/** Waits until the DOM stops changing. An endless animation, such as a spinner, times out. */
async function waitUntilIdle(page: Page) {
  await page.evaluate(async () => {
    const deadline = performance.now() + 2500;
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (hasChanged && performance.now() < deadline) {
      hasChanged = false;
      await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 250));
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    rules =>
      window.axe.run(
        { exclude: ['[aria-hidden="true"]'] },
        { runOnly: rules, resultTypes: ['violations'] },
      ),
    ACCESSIBILITY_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.any[0]?.message} ${node.html.replace(/ class="[^"]*"/g, '')}`),
  );
}

export const test = phoneTest.extend<{ capture(name: string): Promise<void> }>({
  capture: ({ page, safeAreaInsets }, use, { project }) =>
    use(async name => {
      await waitUntilIdle(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, `${project.name}.png`),
        style: getSystemBarStyle(safeAreaInsets),
      });
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
    }),
});

export { expect };
