import { readSampleCv } from './support/account';
import { openCv } from './support/cvList';
import { addPhoto, expandSection, getButton, getField } from './support/editor';
import {
  getPreviewPages,
  getTemplate,
  openPreview,
  receivePdf,
  waitForPreview,
} from './support/exportSteps';
import { expect, test } from './support/fixtures';

const A4_POINTS = { width: 595, height: 842 };

/** Line wrapping moves spaces, so text is compared without them. */
function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test('Check 10, Page breaks: twelve jobs give A4 pages of real text, each job whole on one page', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await openPreview(page, t);

  const { pages } = await receivePdf(phone, 'Share PDF');

  expect(pages.length).toBeGreaterThan(1);
  for (const { width, height } of pages) {
    expect({ width: Math.round(width), height: Math.round(height) }).toEqual(A4_POINTS);
  }
  const pageTexts = pages.map(({ text }) => removeWhitespace(text));
  const wholeJobs = readSampleCv('twelve-jobs-en').experience.filter(job => {
    const parts = [job.role, job.organization, ...job.bullets].map(removeWhitespace);
    return pageTexts.some(text => parts.every(part => text.includes(part)));
  });
  expect(wholeJobs).toHaveLength(12);
});

test.describe('with the interface in Turkish', () => {
  test.use({ language: 'tr' });

  test('Check 11, CV language: an English CV is exported with English labels', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await account.seedCv('twelve-jobs-en');
    await phone.signIn(account);
    await openPreview(page, t);

    const { text } = await receivePdf(phone, "PDF'yi paylaş");

    for (const label of ['SUMMARY', 'EXPERIENCE', 'EDUCATION', 'SKILLS', 'Present']) {
      expect(text).toContain(label);
    }
    expect(text).not.toMatch(/ÖZET|DENEYİM|EĞİTİM|BECERİLER|Halen/);
  });
});

test('Preview shows as many pages as it says, and as the shared file has', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await openPreview(page, t);

  const { pages } = await receivePdf(phone, 'Share PDF');

  await expect(page.getByText(`Classic · ${pages.length} pages`)).toBeVisible();
  await expect(getPreviewPages(page)).toHaveCount(pages.length);
});

for (const action of ['Share PDF', 'Save to Files']) {
  test(`${action} names the file after the person, in ASCII`, async ({
    page,
    phone,
    account,
    t,
  }) => {
    const { title } = await account.seedCv('one-page-tr', { fullName: 'Gül Şen' });
    await phone.signIn(account);
    await openPreview(page, t, title);

    const { fileName } = await receivePdf(phone, action);

    expect(fileName).toBe('Gul-Sen-CV.pdf');
  });
}

test('a share right after a change of headline and template has both changes', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.seedCv('twelve-jobs-en', { templateId: 'modern' });
  await phone.signIn(account);
  await openPreview(page, t);
  await getButton(page, 'Back').click();
  await expandSection(page, 'Personal');
  await getField(page, /^Headline/).fill('Chief Beekeeper');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Change template').click();
  await getTemplate(page, 'Classic').click();
  await getButton(page, 'Preview Classic').click();

  const { text } = await receivePdf(phone, 'Share PDF');

  expect(text).toContain('Chief Beekeeper');
  // Classic sets its headings in capitals; Modern does not.
  expect(text).toContain('EXPERIENCE');
});

test('an unsaved photo is in the shared PDF', async ({ page, phone, account, t }) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'Personal');
  await addPhoto(phone, t);
  await getButton(page, 'Preview').click();
  await waitForPreview(page, t);

  const { bytes } = await receivePdf(phone, 'Share PDF');

  expect(bytes.includes('/DCTDecode')).toBe(true);
});

test('a saved CV is previewed and shared after an offline launch', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await openCv(page, 'Main');
  await phone.reopenOffline();
  await openPreview(page, t);

  const { text } = await receivePdf(phone, 'Share PDF');

  expect(text).toContain('Deniz Whitfield');
});

test('Share without a name leads to the name field, each time', async ({
  page,
  phone,
  account,
}) => {
  await account.seedCv('twelve-jobs-en', { fullName: '' });
  await phone.signIn(account);
  await openCv(page, 'Main');

  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    await getButton(page, 'Preview').click();
    await getButton(page, 'Share PDF').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Add name' }).click();

    await expect(getField(page, 'Full name')).toBeFocused();
  }
});

test('Share with an invalid email leads to the email field', async ({ page, phone, account }) => {
  await account.seedCv('twelve-jobs-en');
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'Personal');
  await getField(page, /^Email/).fill('deniz@');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Share PDF').click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Fix it' }).click();

  await expect(getField(page, /^Email/)).toBeFocused();
});

test('characters that no font has are listed, and the rest is shared', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.seedCv({ fullName: 'Мария Əliyeva', summary: 'Launch 🚀 at 東京商事' });
  await phone.signIn(account);
  await openPreview(page, t);
  await getButton(page, 'Share PDF').click();
  await expect(page.getByRole('alertdialog')).toContainText('🚀 東 京 商 事');

  const { text } = await receivePdf(phone, 'Continue without them');

  expect(text).toContain('Мария Əliyeva');
});
