import type { Account } from './support/account';
import {
  answerDialog,
  createCv,
  getCvCard,
  pressButton,
  runCvAction,
  saveHeadline,
  swipeCvCard,
} from './support/cvList';
import { expect, test } from './support/fixtures';

async function listTitles(account: Account): Promise<string[]> {
  return (await account.listCvs()).map(({ title }) => title).sort();
}

test('Check 1, Empty list: a fresh account sees "No CVs yet" and a create button', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);

  await phone.reopen();

  await expect(page.getByRole('heading', { name: 'No CVs yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New CV' })).toBeVisible();
});

test('Check 2, Create CV: an English CV titled "Main" opens in the editor and is listed after Save', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.signIn(account);

  await createCv(page, t, { title: 'Main', language: 'en' });
  await expect(page.getByRole('heading', { name: 'Main' })).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await pressButton(page, 'Back');

  await expect(getCvCard(page, 'Main')).toContainText('English');
  await expect.poll(() => account.listCvs()).toMatchObject([{ title: 'Main', language: 'en' }]);
});

test('a New CV sheet closed by accident reopens with the typed title', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await pressButton(page, 'New CV');
  await page.getByRole('textbox', { name: 'Title' }).fill('Design roles');
  await page.mouse.click(100, 100);
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'New CV');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Design roles');
});

test.describe('with two CVs', () => {
  test.beforeEach(async ({ phone, account }) => {
    await account.seedCv({ title: 'Old' });
    await account.seedCv('one-page-tr', { title: 'Main' });
    await phone.signIn(account);
  });

  test('a swipe and a confirmation delete a CV', async ({ page, account }) => {
    await swipeCvCard(page, 'Old');
    await pressButton(page, 'Delete');

    await answerDialog(page, 'Delete');

    await expect(getCvCard(page, 'Old')).toBeHidden();
    await expect.poll(() => listTitles(account)).toEqual(['Main']);
  });

  test('swiping a card closes the one that was open', async ({ page }) => {
    const closedBox = await getCvCard(page, 'Old').boundingBox();
    await swipeCvCard(page, 'Old');
    await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

    await swipeCvCard(page, 'Main');

    await expect.poll(() => getCvCard(page, 'Old').boundingBox()).toEqual(closedBox);
    await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
  });

  test('the menu duplicates a CV with all its content', async ({ page, account, t }) => {
    await runCvAction(page, t, 'Main', 'Duplicate');

    await expect(getCvCard(page, 'Main (copy)')).toBeVisible();
    await expect.poll(() => listTitles(account)).toEqual(['Main', 'Main (copy)', 'Old']);
    const [first, second] = (await account.listCvs()).filter(({ title }) => title !== 'Old');
    expect(first.experience).toEqual(second.experience);
  });
});

test('a CV saved from far down the list is in view at its top', async ({
  page,
  phone,
  account,
  t,
}) => {
  for (let number = 1; number <= 8; number++) {
    await account.seedCv({ title: `CV ${number}` });
  }
  await phone.signIn(account);

  await saveHeadline(page, t, 'CV 1', 'Edited');

  await expect(getCvCard(page, 'CV 1')).toBeInViewport({ ratio: 1 });
});

test('a list of 100 CVs scrolls to its last card', async ({ page, phone, account }) => {
  for (let number = 1; number <= 100; number++) {
    await account.seedCv('twelve-jobs-en', { title: `CV ${number}` });
  }
  await phone.signIn(account);
  await getCvCard(page, 'CV 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getCvCard(page, 'CV 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
