import {
  answerDialog,
  getCvCard,
  openCv,
  pressButton,
  runCvAction,
  saveHeadline,
  typeHeadline,
} from './support/cvList';
import { expect, test } from './support/syncFixtures';

test('an offline save waits through a restart and syncs later', async ({
  page,
  phone,
  account,
  cv,
  t,
}) => {
  await phone.goOffline();
  await saveHeadline(page, t, cv.title, 'Mine');
  await phone.reopen();
  await expect(getCvCard(page, 'Main')).toContainText('Waiting to sync');

  await phone.goOnline();

  await expect.poll(() => account.listCvs()).toMatchObject([{ headline: 'Mine' }]);
  await expect(getCvCard(page, 'Main')).not.toContainText(/sync/i);
});

test.describe('a conflict found while saving', () => {
  test.beforeEach(async ({ page, account, cv, t }) => {
    await openCv(page, 'Main');
    await account.saveCv({ ...cv, headline: 'Theirs' });
    await typeHeadline(page, t, 'Mine');
    await pressButton(page, 'Save');
  });

  test('"Keep mine" replaces the version on the server', async ({ page, account }) => {
    await pressButton(page, 'Keep mine');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect.poll(() => account.listCvs()).toMatchObject([{ headline: 'Mine' }]);
  });

  test('"Reload" replaces the version in the editor', async ({ page }) => {
    await pressButton(page, 'Reload');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: /^Personal/ })).toContainText('Theirs');
  });

  test('after "Decide later" the card reopens the sheet', async ({ page }) => {
    await pressButton(page, 'Decide later');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Back');

    await pressButton(page, 'Choose what to keep');

    await expect(page.getByRole('dialog', { name: 'Edited on another phone' })).toBeVisible();
  });

  test('after "Decide later" the next save asks again', async ({ page, t }) => {
    await pressButton(page, 'Decide later');
    await expect(page.getByRole('dialog')).toBeHidden();
    await typeHeadline(page, t, 'Mine again');

    await pressButton(page, 'Save');

    await expect(page.getByRole('dialog', { name: 'Edited on another phone' })).toBeVisible();
  });
});

test('two conflicts found in the background are asked one by one, even after a double tap', async ({
  page,
  phone,
  account,
  cv,
  t,
}) => {
  const otherCv = await account.seedCv({ title: 'Other' });
  await phone.reopen();
  await expect(getCvCard(page, 'Other')).toBeVisible();
  await phone.goOffline();
  for (const storedCv of [cv, otherCv]) {
    await account.saveCv({ ...storedCv, headline: 'Theirs' });
    await saveHeadline(page, t, storedCv.title, 'Mine');
  }
  await phone.goOnline();
  await expect(page.getByText('Choose what to keep')).toHaveCount(2);
  await expect(page.getByRole('dialog')).toContainText('“Other”');

  await page.getByRole('button', { name: 'Reload' }).dblclick();
  await expect(page.getByRole('dialog')).toContainText('“Main”');
  await pressButton(page, 'Keep mine');

  await expect
    .poll(async () =>
      (await account.listCvs()).map(({ title, headline }) => `${title}: ${headline}`).sort(),
    )
    .toEqual(['Main: Mine', 'Other: Theirs']);
});

test('a CV deleted on another phone can be kept as a new CV', async ({ page, account, cv, t }) => {
  await openCv(page, 'Main');
  await account.api.delete(`/cvs/${cv.id}?version=${cv.version}`);
  await typeHeadline(page, t, 'Mine');
  await pressButton(page, 'Save');

  await pressButton(page, 'Keep as a new CV');

  await expect.poll(() => account.listCvs()).toMatchObject([{ title: 'Main', headline: 'Mine' }]);
});

test('a stale phone asks before it deletes a newer edit', async ({ page, account, cv, t }) => {
  await account.saveCv({ ...cv, title: 'Renamed' });
  await runCvAction(page, t, 'Main', 'Delete');
  await answerDialog(page, 'Delete');

  await pressButton(page, 'Keep the CV');

  await expect(getCvCard(page, 'Renamed')).toBeVisible();
  expect(await account.listCvs()).toHaveLength(1);
});
