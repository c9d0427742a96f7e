import { randomUUID } from 'node:crypto';
import { closeAssistant, openAssistant, sendMessage } from './support/assistant';
import { openCv } from './support/cvList';
import { getButton } from './support/editor';
import { expect, test } from './support/fixtures';

const JOB_MESSAGE = 'Joined a retailer as iOS developer in 2024';
const EMPTY_EXPERIENCE = 'Experience, Jobs and internships';

test.beforeEach(async ({ account, phone, page, t }) => {
  await account.seedCv({
    fullName: 'Dana Reyes',
    summary: 'I like making apps and working with people.',
  });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await openAssistant(page, t);
});

test('Check 3, Assistant adds a job: one current job from 2024, in an unsaved draft', async ({
  account,
  page,
  t,
}) => {
  await sendMessage(page, t, JOB_MESSAGE);
  await expect(page.getByText('Retailer · 2024 – Present').filter({ visible: true })).toBeVisible();
  await closeAssistant(page, t);
  await expect(page.getByLabel('Main, unsaved changes')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await account.listCvs())[0].experience)
    .toMatchObject([
      { role: 'iOS Developer', startMonth: '2024-01', isStartYearOnly: true, isCurrent: true },
    ]);
});

test('Check 4, Assistant asks instead of guessing: the CV is unchanged', async ({ page, t }) => {
  await sendMessage(page, t, 'Add my new job');

  await expect(
    page.getByText('What is the role and the company, and when did you start?'),
  ).toBeVisible();
  await closeAssistant(page, t);
  await expect(getButton(page, EMPTY_EXPERIENCE)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('Check 5, Undo: the chip removes the added job', async ({ page, t }) => {
  await sendMessage(page, t, JOB_MESSAGE);

  await getButton(page, 'Undo').click();

  await closeAssistant(page, t);
  await expect(getButton(page, EMPTY_EXPERIENCE)).toBeVisible();
});

test('Check 6, Unsaved changes are kept out of storage: the job is absent after a force-quit', async ({
  phone,
  page,
  t,
}) => {
  await sendMessage(page, t, JOB_MESSAGE);
  await expect(page.getByText('Added')).toBeVisible();

  await phone.reopen();

  await openCv(page, 'Main');
  await expect(getButton(page, EMPTY_EXPERIENCE)).toBeVisible();
});

test('Check 8, Free-tier allowance: the Paywall opens and the model is not called', async ({
  account,
  page,
  t,
}) => {
  const text = randomUUID();
  await account.setUsage({ assistantUsed: 10 });

  await sendMessage(page, t, text);

  await expect(
    page.getByRole('heading', { name: t('paywall.reasons.assistant.title') }),
  ).toBeVisible();
  const modelRequests = await account.api.get('/dev/model/requests', { params: { text } });
  expect(await modelRequests.json()).toEqual({ count: 0 });
});

test('sends the held message after a purchase on the Paywall', async ({ account, page, t }) => {
  await account.setUsage({ assistantUsed: 10 });
  await sendMessage(page, t, JOB_MESSAGE);

  await page.getByRole('button', { name: /^Buy yearly/ }).click();

  await expect(page.getByText('189 of 200 messages left today')).toBeVisible();
});

test('turns a reply that invents skills into a question', async ({ page, t }) => {
  await sendMessage(page, t, 'The ad wants Go and Rust, make me fit');

  await expect(page.getByText('I only add skills that you say you have.')).toBeVisible();
});

test('gets the use back when the user stops a slow reply', async ({ account, page, t }) => {
  async function getUsedCount() {
    return (await (await account.api.get('/account')).json()).usage.assistantUsed;
  }
  await sendMessage(page, t, 'fail stall');
  await expect.poll(getUsedCount).toBe(1);

  await getButton(page, 'Stop').click();

  await expect.poll(getUsedCount).toBe(0);
});

for (const language of ['en', 'tr']) {
  test.describe(`in language ${language}`, () => {
    test.use({ language });

    test('applies each example prompt', async ({ page, t }) => {
      for (const [index, example] of ['job', 'summary', 'skills'].entries()) {
        await sendMessage(page, t, t(`assistant.examples.${example}`));

        await expect(getButton(page, t('common.undo'))).toHaveCount(index + 1);
      }
    });
  });
}
