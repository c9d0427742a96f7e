import type { Route } from '@playwright/test';
import { LIMITS } from '../../src/generated';
import { dropRequest, interceptApi, stallRequest } from '../support/apiFaults';
import { expect, test } from '../support/captureFixtures';
import { getCvCard, pressButton, runCvAction, saveHeadline, swipeCvCard } from '../support/cvList';

const LONG_TITLE = 'Uluslararası başvurular için güncellenmiş ayrıntılı özgeçmiş';

test('CV list without CVs', async ({ page, phone, account, capture, t }) => {
  let handleList: (route: Route) => unknown = stallRequest;
  const stopIntercepting = await interceptApi(page, 'GET /cvs', route => handleList(route));
  await phone.signIn(account);
  await capture('cv-list-loading');

  handleList = dropRequest;
  await phone.reopen();
  await expect(page.getByText(t('cvList.loadFailed.title'))).toBeVisible();
  await capture('cv-list-failed');
  await phone.goOffline();
  await capture('cv-list-offline-unloaded');
  await stopIntercepting();

  await phone.goOnline();
  await expect(page.getByText(t('cvList.empty.title'))).toBeVisible();
  await capture('cv-list-empty');

  await pressButton(page, t('cvList.newCv'));
  await capture('new-cv');
  await pressButton(page, t('cvList.newCvSheet.create'));
  await phone.goOffline();
  await capture('new-cv-offline-invalid');
});

test('CV list with CVs', async ({ page, phone, account, capture, t }) => {
  await account.seedCv('name-only-tr', { title: LONG_TITLE, templateId: 'developer' });
  await account.seedCv('one-page-tr', { title: 'Türkiye başvuruları', templateId: 'nordic' });
  await account.seedCv('twelve-jobs-en', { title: 'Leadership roles', templateId: 'luxe' });
  await account.seedCv('twelve-jobs-en', { title: 'Main', templateId: 'modern' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();
  await capture('cv-list');

  await swipeCvCard(page, 'Leadership roles');
  await capture('cv-list-swiped');
  await pressButton(page, t('common.delete'));
  await capture('cv-list-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('cvList.actions.more', { title: LONG_TITLE }));
  await capture('cv-list-menu');
  await phone.reopen();

  await phone.goOffline();
  await saveHeadline(page, t, LONG_TITLE, 'Tasarımcı');
  await expect(page.getByText(t('editor.saved'), { exact: true })).toBeHidden();
  await capture('cv-list-offline');
});

test('CV list with a refused save', async ({ page, phone, account, capture, t }) => {
  await account.seedCv('one-page-tr', { title: 'Main' });
  await phone.signIn(account);
  await interceptApi(page, 'PUT /cvs/*', async route => {
    const postData = { ...route.request().postDataJSON(), email: 'invalid' };
    await route.fulfill({ response: await route.fetch({ postData }) });
  });
  await runCvAction(page, t, 'Main', t('cvList.actions.duplicate'));
  await expect(page.getByRole('button', { name: t('cvList.refused.action') })).toBeVisible();
  await expect(page.getByText(t('cvList.duplicated'))).toBeHidden();
  await capture('cv-list-refused');
});

test('CV list at its limit', async ({ page, phone, account, capture, t }) => {
  for (let cvNumber = 1; cvNumber <= LIMITS.cvCount; cvNumber++) {
    await account.seedCv('one-page-tr', { title: `CV ${cvNumber}` });
  }
  await phone.signIn(account);
  await expect(getCvCard(page, `CV ${LIMITS.cvCount}`)).toBeVisible();
  await pressButton(page, t('cvList.newCv'));
  await expect(page.getByText(t('cvList.limit.message'))).toBeVisible();
  await capture('cv-list-limit');
});
