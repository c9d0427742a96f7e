import { expect, test } from '../support/captureFixtures';
import {
  answerDialog,
  getCvCard,
  openCv,
  pressButton,
  runCvAction,
  saveHeadline,
  typeHeadline,
} from '../support/cvList';

test('Conflict with an edit', async ({ page, phone, account, capture, t }) => {
  const cv = await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
  await phone.goOffline();
  await account.saveCv({ ...cv, templateId: 'executive', skills: [] });
  await saveHeadline(page, t, 'Main', 'Head of Product');
  await expect(page.getByText(t('editor.saved'), { exact: true })).toBeHidden();
  await phone.goOnline();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('conflict-edited');

  await pressButton(page, t('conflict.later'));
  await capture('conflict-card');

  await openCv(page, 'Main');
  await typeHeadline(page, t, 'Director of Product');
  await pressButton(page, t('editor.save'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('conflict-over-editor');
});

test('Conflict with a deletion', async ({ page, phone, account, capture, t }) => {
  const cv = await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
  await phone.goOffline();
  await account.api.delete(`/cvs/${cv.id}?version=${cv.version}`);
  await saveHeadline(page, t, 'Main', 'Head of Product');
  await expect(page.getByText(t('editor.saved'), { exact: true })).toBeHidden();
  await phone.goOnline();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('conflict-deleted');
});

test('Deletion of a newer edit', async ({ page, phone, account, capture, t }) => {
  const cv = await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
  await account.saveCv({ ...cv, summary: null });
  await runCvAction(page, t, 'Main', t('common.delete'));
  await answerDialog(page, t('common.delete'));
  await expect(
    page.getByRole('dialog', { name: t('conflict.editedBeforeDeletion.title') }),
  ).toBeVisible();
  await expect(page.getByText(t('cvList.deleted'), { exact: true })).toBeHidden();
  await capture('conflict-newer-edit');
});
