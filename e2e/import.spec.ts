import { createCv, openCv } from './support/cvList';
import { pickDate } from './support/editor';
import { expect, test } from './support/fixtures';
import { createTextUpload, createUpload, importFile, SAMPLE_PDF_PATH } from './support/importSteps';

const CV_TEXT =
  'Ada Byron\nada@example.com\nMathematician and writer of the first published program';

async function applyReview(page) {
  await page.getByRole('button', { name: /^Apply \d+ items?$/ }).click();
}

async function saveCv(page, account) {
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect.poll(async () => (await account.listCvs())[0]?.fullName).toBeTruthy();
  return (await account.listCvs())[0];
}

test.describe('from the Editor', () => {
  test.beforeEach(async ({ page, phone, account }) => {
    await account.seedCv({ title: 'Main' });
    await phone.signIn(account);
    await openCv(page, 'Main');
  });

  test('Check 7, Fill from PDF: the review lists the items, and Apply fills the form unsaved', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await importFile(phone, t);

    for (const name of [
      /^Selin Aydın/,
      /^Senior Product Designer, Kuzey Pay/,
      /^Middle East/,
      'Figma',
    ]) {
      await expect(page.getByRole('checkbox', { name })).toBeChecked();
    }
    await applyReview(page);

    await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Selin Aydın');
    await expect(page.getByRole('button', { name: /unsaved changes/ })).toBeVisible();
    expect(await account.listCvs()).toMatchObject([{ fullName: '', experience: [] }]);
  });

  test('one Undo removes everything that Apply added', async ({ page, phone, t }) => {
    await importFile(phone, t);
    await applyReview(page);

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('');
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a job without a start date is included after it gets one', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await importFile(phone, t);
    await page.getByRole('button', { name: /Add a start date to include it/ }).click();
    await pickDate(page, 'Start', 2021, 'Mar');
    await page.getByRole('button', { name: 'Done' }).click();
    await applyReview(page);

    const { experience } = await saveCv(page, account);

    expect(experience).toContainEqual(
      expect.objectContaining({ role: 'Volunteer Tutor', startMonth: '2021-03' }),
    );
  });

  test('a repeated import offers no duplicate', async ({ page, phone, t }) => {
    await importFile(phone, t);
    await applyReview(page);

    await importFile(phone, t);

    await expect(page.getByRole('button', { name: 'Nothing selected' })).toBeDisabled();
    await expect(
      page.getByRole('checkbox', { name: /Kuzey Pay.*Already in this CV/ }),
    ).toBeVisible();
  });

  test("another PDF never gets the sample's data", async ({ page, phone, t }) => {
    await importFile(phone, t, await createTextUpload(CV_TEXT));

    await expect(page.getByRole('checkbox')).toHaveText([/Ada Byron/, /ada@example.com/]);
  });

  const refusals = [
    [
      'a file over 10 MB',
      () => createUpload(Buffer.alloc(10 * 1024 * 1024 + 1)),
      /larger than 10 MB/,
    ],
    ['11 pages', () => createTextUpload(CV_TEXT, 11), /more than 10 pages/],
    ['a PDF without text', () => createTextUpload(''), /scan or a photo/],
    ['a damaged PDF', () => createUpload(Buffer.from('%PDF-1.7\n1 0 obj')), /damaged/],
    ['a file that is not a PDF', () => createUpload(Buffer.from(CV_TEXT)), /isn't a PDF/],
  ] as const;

  for (const [name, createFile, cause] of refusals) {
    test(`the refusal of ${name} names the cause and costs no import`, async ({
      page,
      phone,
      account,
      t,
    }) => {
      await importFile(phone, t, await createFile());

      await expect(page.getByText(cause)).toBeVisible();
      expect((await (await account.api.get('/account')).json()).usage.importUsed).toBe(0);
    });
  }

  test('a spent allowance opens the Paywall, and closing it shows when imports renew', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await account.setUsage({ importUsed: 3 });

    await importFile(phone, t);

    await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('heading', { name: 'No imports left today' })).toBeVisible();
  });
});

test.describe('from the New CV sheet', () => {
  test.beforeEach(({ phone, account }) => phone.signIn(account));

  test('the imported CV can be saved', async ({ page, phone, account, t }) => {
    await phone.chooseFile(
      () => createCv(page, t, { title: 'Main', isFromPdf: true }),
      SAMPLE_PDF_PATH,
    );
    await applyReview(page);

    const cv = await saveCv(page, account);

    expect(cv).toMatchObject({
      fullName: 'Selin Aydın',
      experience: [{ startMonth: '2022-03', isCurrent: true }, { endMonth: '2022-02' }],
      education: [{ endMonth: '2018-01', isEndYearOnly: true }],
    });
  });

  test('cancelling the picker leaves a usable blank draft', async ({ page, account, t }) => {
    const chooserPromise = page.waitForEvent('filechooser');
    await createCv(page, t, { title: 'Main', isFromPdf: true });
    await (await chooserPromise).element().dispatchEvent('cancel');

    await page.getByRole('textbox', { name: 'Full name' }).fill('Ada Byron');

    expect(await saveCv(page, account)).toMatchObject({ title: 'Main', fullName: 'Ada Byron' });
  });
});
