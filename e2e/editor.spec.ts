import { randomUUID } from 'node:crypto';
import { answerDialog, createCv, getCvCard, openCv } from './support/cvList';
import { dragTo } from './support/dragTo';
import { addPhoto, expandSection, getButton, getField, pickDate } from './support/editor';
import { expect, test } from './support/fixtures';
import { readPdfPages } from './support/pdf';

const START_YEAR = new Date().getFullYear() - 3;

test('a CV that is typed by hand reaches the shared PDF', async ({ page, phone, account, t }) => {
  await phone.signIn(account);
  await createCv(page, t, { title: 'Main' });
  await getField(page, 'Full name').fill('  Gül Şen ');
  await expandSection(page, 'Experience');
  await getButton(page, 'Add experience').click();
  await getField(page, 'Role').fill('Analyst');
  await getField(page, 'Company').fill('Mavi Kargo');
  await pickDate(page, 'Start', START_YEAR, 'Year only');
  await page.getByRole('switch', { name: 'I work here now' }).click();
  await getButton(page, 'Add highlight').click();
  await getField(page, 'Highlight 1').pressSequentially('Cut delays');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Highlight 2')).toBeFocused();
  await page.keyboard.type('Built reports');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();

  const file = await phone.receiveFile(() => getButton(page, t('preview.share')).click());

  const [{ text }] = await readPdfPages(file.bytes);
  expect(text).toMatch(
    new RegExp(
      `^Gül Şen.*Analyst.*Mavi Kargo.*${START_YEAR} – Present.*Cut delays.*Built reports`,
      's',
    ),
  );
});

test('Check 6, Unsaved changes are kept out of storage: a manual edit is gone after a force-quit', async ({
  page,
  phone,
  account,
}) => {
  await account.seedCv({ title: 'Main', fullName: 'Saved Name' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'Personal');
  await getField(page, 'Full name').fill('Unsaved Name');

  await phone.reopen();

  await openCv(page, 'Main');
  await expect(getButton(page, /^Personal, Saved Name/)).toBeVisible();
});

test('dragging a row reorders the saved section', async ({ page, phone, account }) => {
  const { experience } = await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'Experience');
  const handles = page.getByTestId('drag-handle');

  await dragTo(page, handles.first(), handles.last());
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await account.listCvs())[0].experience)
    .toEqual([experience[1], experience[2], experience[0]]);
});

test('a long section, whose rows first show plain, can be reordered', async ({
  page,
  phone,
  account,
}) => {
  const references = Array.from({ length: 20 }, (_, index) => ({
    id: randomUUID(),
    name: `Person ${index}`,
    position: null,
    contact: null,
  }));
  await account.seedCv({ fullName: 'Gül Şen', references });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'References');
  const handles = page.getByTestId('drag-handle');

  await dragTo(page, handles.nth(3), handles.nth(2));
  await getButton(page, 'Save').click();

  await expect.poll(async () => (await account.listCvs())[0].references[2].name).toBe('Person 3');
});

test('holding and dragging a skill reorders the saved skills', async ({ page, phone, account }) => {
  const { skills } = await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, 'Skills');

  await dragTo(page, getButton(page, 'Figma'), getButton(page, skills[0].name));
  await getButton(page, 'Save').click();

  await expect.poll(async () => (await account.listCvs())[0].skills[0].name).toBe('Figma');
});

test('a cropped photo is on the server after Save', async ({ page, phone, account, t }) => {
  const { id } = await account.seedCv({ title: 'Main' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await addPhoto(phone, t);

  await getButton(page, 'Save').click();

  await expect(async () => {
    const [{ photoKey }] = await account.listCvs();
    await expect(await account.api.get(`/cvs/${id}/photo`, { params: { photoKey } })).toBeOK();
  }).toPass();
});

test('discarding a new CV leaves the list empty', async ({ page, phone, account, t }) => {
  await phone.signIn(account);
  await createCv(page, t, { title: 'Main' });
  await getButton(page, 'Back').click();

  await answerDialog(page, 'Discard');

  await expect(page.getByText('No CVs yet')).toBeVisible();
});

test('a changed title and language show on the list after Save', async ({
  page,
  phone,
  account,
}) => {
  await account.seedCv({ title: 'Main' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await getButton(page, 'Main').click();
  await getField(page, 'Title').fill('Başvuru');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, 'Back').click();

  await expect(getCvCard(page, 'Başvuru')).toContainText('Türkçe');
});
