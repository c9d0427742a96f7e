import { test } from '../support/captureFixtures';
import { openCv } from '../support/cvList';
import { getButton } from '../support/editor';
import { getTemplate } from '../support/exportSteps';

test('Template Picker', async ({ page, phone, account, language, t, capture }) => {
  const sampleName = language === 'tr' ? 'one-page-tr' : 'twelve-jobs-en';
  await account.seedCv(sampleName, { title: 'Main', templateId: 'modern' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await getButton(page, t('editor.template')).click();
  await capture('picker');

  await page.getByRole('radio', { name: t('templatePicker.filters.pro'), exact: true }).click();
  await getTemplate(page, 'Creative').click();
  await capture('picker-pro');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('editor.template')).click();
  await capture('picker-reopened');
});

test('Template Picker with a nearly empty draft', async ({
  page,
  phone,
  account,
  language,
  t,
  capture,
}) => {
  await account.seedCv({ language, fullName: 'Işıl Gül Şen' });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await getButton(page, t('editor.template')).click();
  await capture('picker-sample-content');
});
