import { dropRequest, interceptApi } from './support/apiFaults';
import { getCvCard, pressButton } from './support/cvList';
import { expect, test } from './support/fixtures';

test("signs in with Google through the provider's page", async ({ page, phone, account }) => {
  await account.seedCv({ title: 'Main' });

  await phone.signInThroughProvider(account);

  await expect(getCvCard(page, 'Main')).toBeVisible();
});

test("signs in with Apple through the provider's page", async ({ page, phone, account }) => {
  await phone.open();
  const providerPagePromise = page.context().waitForEvent('page');
  await pressButton(page, 'Continue with Apple');
  const providerPage = await providerPagePromise;

  await providerPage.getByRole('textbox', { name: 'Subject' }).fill(account.subject);
  await providerPage.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

  await pressButton(page, 'Settings');
  await expect(page.getByText('Signed in with Apple')).toBeVisible();
});

test("cancelling on the provider's page shows no error", async ({ page, phone, t }) => {
  const providerPage = await phone.openProviderPage();

  await providerPage.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByText(t('signIn.failed'))).toBeHidden();
});

test('a failed token exchange shows the retry banner', async ({ page, phone, account, t }) => {
  await interceptApi(page, 'POST /auth/session', dropRequest);
  const providerPage = await phone.openProviderPage();

  await providerPage.getByRole('textbox', { name: 'Subject' }).fill(account.subject);
  await providerPage.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

  await expect(page.getByRole('alert')).toContainText(t('signIn.failed'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('offline, Sign-in asks for a connection', async ({ page, phone }) => {
  await phone.open();

  await phone.goOffline();

  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
});

test('a signed-in user opens the app offline', async ({ page, phone, account }) => {
  await account.seedCv({ title: 'Main' });
  await phone.signIn(account);
  await expect(getCvCard(page, 'Main')).toBeVisible();

  await phone.reopenOffline();

  await expect(getCvCard(page, 'Main')).toBeVisible();
});
