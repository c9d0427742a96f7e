import { randomUUID } from 'node:crypto';
import { openAssistant, sendMessage } from '../support/assistant';
import { expect, test } from '../support/captureFixtures';
import { openCv } from '../support/cvList';

const SCRIPTS = {
  en: {
    summary: 'I like making apps and working with people.',
    question: 'Add my new job',
    promotion: 'I was promoted to senior',
    removal: 'Remove my last skill',
  },
  tr: {
    summary: 'Uygulama yapmayı ve insanlarla çalışmayı severim.',
    question: 'Yeni işimi ekle',
    promotion: 'Kıdemli pozisyona terfi ettim',
    removal: 'Son becerimi sil',
  },
};

test.beforeEach(async ({ account, phone, page, t, language }) => {
  const skills = [{ id: randomUUID(), name: 'Figma' }];
  await account.seedCv({
    language,
    fullName: 'Deniz Kaya',
    summary: SCRIPTS[language].summary,
    skills,
  });
  await phone.signIn(account);
  await openCv(page, 'Main');
  await openAssistant(page, t);
});

test('assistant conversation', async ({ page, t, language, capture }) => {
  const script = SCRIPTS[language];
  async function completeTurn(text: string) {
    await sendMessage(page, t, text);
    await expect(page.getByRole('button', { name: t('assistant.send') })).toBeVisible();
  }

  await capture('assistant-empty');
  await completeTurn(script.question);
  await completeTurn(t('assistant.examples.job'));
  await completeTurn(t('assistant.examples.summary'));
  await capture('assistant-chat');
  await completeTurn(script.promotion);
  await completeTurn(t('assistant.examples.skills'));
  await completeTurn(script.removal);
  await capture('assistant-diffs');

  await page
    .getByRole('button', { name: t('common.undo'), exact: true })
    .nth(3)
    .click();
  await capture('assistant-undo-dialog');
  await page.getByRole('button', { name: t('assistant.undo.confirm') }).click();
  await capture('assistant-undone');
});

test('assistant failures', async ({ account, phone, page, t, capture }) => {
  const composer = page.getByRole('textbox', { name: t('assistant.message') });

  await sendMessage(page, t, 'fail upstream');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('assistant-error');
  await sendMessage(page, t, 'fail stall');
  await capture('assistant-thinking');
  await page.getByRole('button', { name: t('assistant.stop') }).click();

  await composer.fill(`${t('assistant.examples.job')}. `.repeat(100));
  await capture('assistant-too-long');

  await composer.fill(t('assistant.examples.job'));
  await phone.goOffline();
  await capture('assistant-offline');

  await account.setUsage({ assistantUsed: 10 });
  await phone.goOnline();
  await expect(page.getByText(t('assistant.exhausted'))).toBeVisible();
  await capture('assistant-exhausted');
});

test('assistant long diff', async ({ account, page, t, capture }) => {
  const { usage } = await (await account.api.get('/account')).json();
  const bullet = `${t('assistant.examples.job')}, ${t('assistant.examples.skills')}.`;
  const dates = {
    startMonth: '2019-03',
    isStartYearOnly: false,
    endMonth: null,
    isEndYearOnly: false,
  };
  const job = {
    role: 'Kurumsal İletişim ve Sürdürülebilirlik Programları Koordinatörü',
    organization: 'Doğuş Yıldızı Uluslararası Lojistik',
    city: 'Şanlıurfa',
    ...dates,
    isCurrent: true,
    bullets: [bullet, t('assistant.examples.summary')],
  };
  const operations = [
    {
      type: 'set',
      section: 'personal',
      values: { fullName: 'Deniz Işıkgöz', email: `${'deniz'.repeat(10)}@example.com` },
    },
    { type: 'add', section: 'experience', values: job },
  ].map(operation => ({ ...operation, source: 'user_text' }));
  await page.route('**/assistant', route => route.fulfill({ json: { operations, usage } }));

  await sendMessage(page, t, bullet);

  await expect(page.getByRole('button', { name: t('common.undo'), exact: true })).toBeVisible();
  await capture('assistant-long-diff');
});
