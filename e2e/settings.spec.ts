import { answerDialog, getCvCard, pressButton, saveHeadline } from './support/cvList';
import { expect, test } from './support/fixtures';
import { readPhoneStorage } from './support/phoneStorage';

test('language and appearance follow the account to another phone', async ({
  page,
  phone,
  account,
  createPhone,
}) => {
  await phone.signIn(account);
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/account')).json())
    .toMatchObject({ user: { uiLanguage: 'tr', appearance: 'dark' } });

  const otherPhone = await createPhone();
  await otherPhone.signIn(account);

  await pressButton(otherPhone.page, 'Ayarlar');
  await expect(otherPhone.page.getByRole('radio', { name: 'Koyu' })).toBeChecked();
});

test('a subscriber sees the plan, the renewal date and what is left today', async ({
  page,
  phone,
  account,
}) => {
  await account.grantPro(new Date('2999-02-09T12:00'));
  await account.setUsage({ assistantUsed: 58 });
  await phone.signIn(account);

  await pressButton(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Pro, monthly' })).toBeVisible();
  await expect(page.getByText('Renews on 9 February 2999')).toBeVisible();
  await expect(page.getByText('142 of 200 left')).toBeVisible();
});

test("the data download holds other phones' CVs and the account's fields", async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await pressButton(page, 'Settings');
  const { id, experience } = await account.seedCv('one-page-tr');

  const file = await phone.receiveFile(() => pressButton(page, 'Download my data'));

  expect(JSON.parse(file.bytes.toString())).toMatchObject({
    user: { id: account.userId, provider: 'google' },
    cvs: [{ id, experience }],
  });
});

test.describe('with a save that has not synced', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    await account.seedCv({ title: 'Main' });
    await phone.signIn(account);
    await expect(getCvCard(page, 'Main')).toBeVisible();
    await phone.goOffline();
    await saveHeadline(page, t, 'Main', 'Not synced');
    await pressButton(page, 'Settings');
  });

  test('the data download includes it', async ({ page, phone }) => {
    const file = await phone.receiveFile(() => pressButton(page, 'Download my data'));

    expect(JSON.parse(file.bytes.toString()).cvs).toMatchObject([{ headline: 'Not synced' }]);
  });

  test('Sign out warns that it will be lost', async ({ page }) => {
    await pressButton(page, 'Sign out');

    await expect(page.getByRole('alertdialog')).toContainText(
      'Changes to 1 CV are only on this phone',
    );
  });
});

test('Sign out clears the phone and leaves the account intact', async ({
  page,
  phone,
  account,
}) => {
  await account.seedCv({ title: 'Confidential' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Confidential')).toBeVisible();
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await answerDialog(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).not.toContain(account.userId);
  expect(await account.listCvs()).toHaveLength(1);
});
