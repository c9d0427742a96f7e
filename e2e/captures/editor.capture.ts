import { CV_LABELS } from '../../src/cv/labels';
import { expect, test } from '../support/captureFixtures';
import { createCv, openCv } from '../support/cvList';
import { addPhoto, expandSection, getButton, getField, pickDate } from '../support/editor';

const CURRENT_YEAR = new Date().getFullYear();

test('Editor with a new CV', async ({ page, phone, account, capture, t }) => {
  await phone.signIn(account);
  await createCv(page, t, { title: 'Main' });
  await capture('editor-blank');

  await getField(page, t('common.fields.email')).fill('deniz@');
  await getButton(page, t('editor.save')).click();
  await expect(getField(page, t('common.fields.email'))).toBeFocused();
  await capture('editor-invalid');

  await phone.setFakeOptions({ photoPermission: 'denied' });
  await getButton(page, t('editor.photo.add')).click();
  await getButton(page, t('editor.photo.openSettings')).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await capture('editor-photo-denied');

  await getButton(page, t('common.back')).click();
  await capture('editor-discard');
});

test('Editor with a full CV', async ({ page, phone, account, capture, t, language }) => {
  const { sections } = CV_LABELS[language];
  await account.seedCv(language === 'tr' ? 'one-page-tr' : 'twelve-jobs-en', { title: 'Main' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await capture('editor');

  await expandSection(page, t('common.personalSection'));
  await addPhoto(phone, t);
  await capture('editor-personal');

  await getButton(page, t('editor.save')).click();
  await capture('editor-saved');
  await expect(page.getByText(t('editor.saved'), { exact: true })).toBeHidden();

  for (const section of ['summary', 'experience', 'skills', 'links'] as const) {
    await expandSection(page, sections[section]);
    await capture(`editor-${section}`);
  }

  await getButton(page, /^LinkedIn,/).click();
  await capture('entry-existing');
  await getButton(page, t('common.close')).click();

  await getButton(page, 'Main').click();
  await capture('editor-details');
});

test('Editor with long text', async ({ page, phone, account, capture, language }) => {
  const { title } = await account.seedCv('limits-en');
  await phone.signIn(account);
  await openCv(page, title);
  await capture('editor-long');

  for (const section of ['experience', 'education', 'skills'] as const) {
    await expandSection(page, CV_LABELS[language].sections[section]);
    await capture(`editor-long-${section}`);
  }
});

test('Editor with a failed save', async ({ page, phone, account, capture, t }) => {
  await phone.signIn(account);
  await createCv(page, t, { title: 'Main' });
  await getField(page, t('common.fields.fullName')).fill('Deniz Aksoy');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The storage quota is exceeded');
    };
  });
  await getButton(page, t('editor.save')).click();
  await expect(page.getByText(t('editor.saveFailed.storageFailed'))).toBeVisible();
  await capture('editor-save-failed');
});

test('Experience form', async ({ page, phone, account, capture, t, language }) => {
  const { sections, months } = CV_LABELS[language];
  await account.seedCv({ title: 'Main', fullName: 'Deniz Aksoy' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await expandSection(page, sections.experience);
  await getButton(page, t('editor.add.experience')).click();
  await getButton(page, t('common.done')).click();
  await capture('entry-experience-required');

  await getField(page, t('entry.role')).fill('Engineering Manager');
  await getField(page, t('entry.organization')).fill('Kuzey Bank');
  await getButton(page, new RegExp(`^${t('entry.start')},`)).click();
  await capture('entry-year-picker');
  await getButton(page, String(CURRENT_YEAR - 3)).click();
  await capture('entry-month-picker');
  await getButton(page, months[1]).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pickDate(page, t('entry.end'), CURRENT_YEAR - 4, months[11]);
  await getButton(page, t('entry.addHighlight')).click();
  await getField(page, t('entry.highlight', { number: 1 })).fill(
    '• Rebuilt card payments with a team of 5, cutting completion time by 20%.\n• Raised crash-free sessions to 99.8%.',
  );
  await capture('entry-experience');
});

test('Other entry forms', async ({ page, phone, account, capture, t, language }) => {
  const { sections } = CV_LABELS[language];
  await account.seedCv({ title: 'Main', fullName: 'Deniz Aksoy' });
  await phone.signIn(account);
  await openCv(page, 'Main');

  for (const section of ['education', 'projects', 'languages', 'references', 'links'] as const) {
    await expandSection(page, sections[section]);
    await getButton(page, t(`editor.add.${section}`)).click();
    await capture(`entry-${section}`);
    await getButton(page, t('common.close')).click();
  }

  await expandSection(page, sections.skills);
  await getButton(page, t('editor.add.skills')).click();
  await getField(page, t('entry.skillList')).fill('Swift, Kotlin, Office (Word, Excel), CI/CD');
  await capture('entry-skills');
});
