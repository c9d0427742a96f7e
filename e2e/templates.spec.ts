import { openCv } from './support/cvList';
import { getButton } from './support/editor';
import { getTemplate, openPreview, waitForPreview } from './support/exportSteps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, account }) => {
  await account.seedCv('twelve-jobs-en', { templateId: 'accent' });
  await phone.signIn(account);
});

test("the Picker draws the user's CV in all 13 templates", async ({ page }) => {
  await openCv(page, 'Main');

  await getButton(page, 'Template').click();

  const cells = page.getByRole('radiogroup', { name: 'Template', exact: true }).getByRole('radio');
  await expect(cells.filter({ hasText: /Whitfield/i })).toHaveCount(13);
});

test('the Picker opens scrolled to the current template', async ({ page }) => {
  await openCv(page, 'Main');

  await getButton(page, 'Template').click();

  await expect(getTemplate(page, 'Accent')).toBeInViewport({ ratio: 0.99 });
});

test('the preview follows each template, in a single viewer', async ({ page, t }) => {
  await openPreview(page, t);

  for (const name of ['Luxe', 'Nordic', 'Developer']) {
    await getButton(page, 'Change template').click();
    await getTemplate(page, name).click();
    await getButton(page, `Preview ${name}`).click();
    await waitForPreview(page, t);

    await expect(page.getByText(new RegExp(`^${name} · \\d pages$`))).toBeVisible();
    await expect(page.locator('.pdf-view')).toHaveCount(1);
  }
});

test('a chosen template is stored by Save', async ({ page, account }) => {
  await openCv(page, 'Main');
  await getButton(page, 'Template').click();
  await getTemplate(page, 'Horizon').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Save/).click();

  await expect.poll(async () => (await account.listCvs())[0].templateId).toBe('horizon');
});
