import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/captureFixtures';
import { openCv } from '../support/cvList';
import { getButton } from '../support/editor';
import { openPreview } from '../support/exportSteps';

const PDF_WORKER_PATTERN = '**/pdf.worker*.mjs';

test('Preview', async ({ page, phone, account, t, capture }) => {
  await account.seedCv('twelve-jobs-en', { templateId: 'prestige' });
  await phone.setFakeOptions({ canSaveFile: false });
  await phone.signIn(account);
  await openPreview(page, t);
  await capture('preview-premium');
});

test('Preview with Save to Files', async ({ page, phone, account, t, capture }) => {
  await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await openPreview(page, t);
  await capture('preview');

  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('The share sheet failed');
    };
  });
  await getButton(page, t('preview.share')).click();
  await expect(page.getByText(t('preview.exportFailed.share'))).toBeVisible();
  await capture('preview-share-failed');
});

test('Preview loading', async ({ page, phone, account, t, capture }) => {
  await account.seedCv('twelve-jobs-en', { templateId: 'nordic' });
  await phone.signIn(account);
  await page.context().route(PDF_WORKER_PATTERN, () => {});
  await openCv(page, 'Main');
  await getButton(page, t('editor.preview')).click();
  await capture('preview-loading');
});

test('Preview failed', async ({ page, phone, account, t, capture }) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await page.evaluate(() => {
    URL.createObjectURL = () => 'blob:missing';
  });
  await openCv(page, 'Main');
  await getButton(page, t('editor.preview')).click();
  await expect(page.getByText(t('preview.renderFailed.title'))).toBeVisible();
  await capture('preview-failed');
});

const ISSUES = {
  'missing-name': { fullName: '' },
  'missing-photo': { photoKey: randomUUID(), templateId: 'luxe' },
  characters: { headline: 'Engineer at 東京商事 🚀' },
} as const;

for (const [name, fields] of Object.entries(ISSUES)) {
  test(`Preview with the issue ${name}`, async ({ page, phone, account, t, capture }) => {
    await account.seedCv('twelve-jobs-en', fields);
    await phone.signIn(account);
    await openPreview(page, t);
    await capture(`preview-${name}`);

    await getButton(page, t('preview.share')).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture(`preview-${name}-dialog`);
  });
}
