import {
  createAddOperation,
  createJobOperation,
  createSetOperation,
  createSkillOperations,
  JOB_VALUES,
} from '../../__tests__/support/importFixtures';
import { expect, test } from '../support/captureFixtures';
import { openCv } from '../support/cvList';
import { createTextUpload, createUpload, importFile, openImport } from '../support/importSteps';

const LONG_TEXT =
  'Regional Coordinator for Cross-Border Supplier Audits and Workflow Certification ';
const EXISTING_JOB = { ...JOB_VALUES, id: '5540257e-3860-4c51-99cf-2643a4db4b0a' };

async function waitForHeading(page, name: string) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function scrollReview(page) {
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, page.viewportSize().height * 0.75);
}

test.beforeEach(async ({ page, phone, account }) => {
  await account.seedCv({ title: 'Main', email: 's.aydin@example.org', experience: [EXISTING_JOB] });
  await phone.signIn(account);
  await openCv(page, 'Main');
});

test('review and fix', async ({ page, phone, t, capture }) => {
  await importFile(phone, t);
  await waitForHeading(page, t('pdfImport.review.title'));
  await capture('import-review');
  await scrollReview(page);
  await capture('import-review-middle');
  await scrollReview(page);
  await capture('import-review-end');

  await page.getByRole('button', { name: t('pdfImport.fixes.startMonth') }).click();
  await capture('import-fix');
});

test('review with long text', async ({ page, phone, account, t, capture }) => {
  const { usage } = await (await account.api.get('/account')).json();
  const operations = [
    createSetOperation({ summary: LONG_TEXT.repeat(20) }, [{ field: 'summary', code: 'too_long' }]),
    createJobOperation(),
    createJobOperation({ role: LONG_TEXT, startMonth: null, bullets: Array(9).fill(LONG_TEXT) }, [
      { field: 'startMonth', code: 'required' },
      { field: 'bullets', code: 'too_many' },
    ]),
    ...createSkillOperations(['SQL', 'x'.repeat(40)]),
    createAddOperation('skills', { name: LONG_TEXT }, [{ field: 'name', code: 'too_long' }]),
  ];
  await page.route('**/import', route =>
    route.fulfill({ json: { operations, droppedValueCount: 3, usage } }),
  );

  await importFile(
    phone,
    t,
    createUpload(Buffer.from('%PDF-'), `${'Özgeçmiş_2024_son_'.repeat(4)}.pdf`),
  );
  await waitForHeading(page, t('pdfImport.review.title'));
  await capture('import-review-long');
  await scrollReview(page);
  await capture('import-review-long-end');

  await page
    .getByRole('button', { name: t('pdfImport.fixes.length') })
    .first()
    .click();
  await capture('import-fix-summary');
});

test('behind the picker', async ({ page, t, capture }) => {
  await Promise.all([page.waitForEvent('filechooser'), openImport(page, t)]);
  await capture('import-intro');
});

test('uploading', async ({ page, phone, t, capture }) => {
  await page.route('**/import', () => {});
  await importFile(phone, t);
  await capture('import-uploading');
});

test('reading', async ({ page, phone, t, capture }) => {
  // An intercepted request reports no upload progress, so the response is withheld in the page.
  await page.evaluate(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'onloadend', { set() {} }),
  );
  await importFile(phone, t);
  await waitForHeading(page, t('pdfImport.progress.reading'));
  await capture('import-reading');
});

test('unreadable', async ({ page, phone, t, capture }) => {
  await importFile(phone, t, await createTextUpload(''));
  await waitForHeading(page, t('pdfImport.unreadable.title'));
  await capture('import-unreadable');
});

test('nothing found', async ({ page, phone, t, capture }) => {
  await importFile(
    phone,
    t,
    await createTextUpload('a recipe for lentil soup with onions, carrots and cumin'),
  );
  await waitForHeading(page, t('pdfImport.nothingFound.title'));
  await capture('import-nothing-found');
});

test('allowance reached', async ({ page, phone, account, t, capture }) => {
  await account.setUsage({ importUsed: 3 });
  await Promise.all([page.waitForResponse('**/account'), phone.reopen()]);
  await openCv(page, 'Main');
  await openImport(page, t);
  await waitForHeading(page, t('pdfImport.allowanceReached.title'));
  await capture('import-allowance');
});

test('offline', async ({ page, phone, t, capture }) => {
  await phone.goOffline();
  await openImport(page, t);
  await capture('import-offline');
});

test('server error', async ({ page, phone, t, capture }) => {
  await page.route('**/import', route => route.fulfill({ status: 502 }));
  await importFile(phone, t);
  await waitForHeading(page, t('pdfImport.serverError.title'));
  await capture('import-server-error');
});
