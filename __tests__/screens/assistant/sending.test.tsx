import { fireEvent, screen } from '@testing-library/react-native';
import { paywall } from '../../../src/i18n/en/paywall';
import { createProblem } from '../../support/fakeServer';
import { flushPendingWork, pressButton, setOnline } from '../../support/renderApp';
import {
  createSkillReply,
  createSummaryReply,
  getComposer,
  getLastRequestBody,
  openAssistant,
  ROUTE,
  sendMessage,
} from './chatSteps';

const QUESTION = { question: 'When did you start?' };
const PRO_ENTITLEMENT = { tier: 'pro', period: 'monthly', expiresAt: '2099-01-01T00:00:00.000Z' };

it('puts an example in the composer without sending it', async () => {
  const { server } = await openAssistant();

  await pressButton('Make my summary more professional');

  expect(getComposer()).toHaveDisplayValue('Make my summary more professional');
  expect(server.listRequests(ROUTE)).toEqual([]);
});

it('shows the old and the new text of a rewrite', async () => {
  await openAssistant({
    cv: { summary: 'I like data.' },
    replies: [createSummaryReply('Data analyst.')],
  });

  await sendMessage('Improve my summary');

  expect(screen.getByLabelText('Removed: I like data.')).toBeOnTheScreen();
  expect(screen.getByText('Data analyst.')).toBeOnTheScreen();
});

it("gives screen readers an added job's details as one label", async () => {
  const values = {
    role: 'Analyst',
    organization: 'Acme',
    city: 'Leeds',
    startMonth: '2020-03',
    isStartYearOnly: false,
    endMonth: null,
    isEndYearOnly: false,
    isCurrent: true,
    bullets: [],
  };
  const operation = { type: 'add', section: 'experience', source: 'user_text', values };
  await openAssistant({ replies: [{ operations: [operation] }] });

  await sendMessage('Add my job');

  expect(screen.getByLabelText('Acme · Mar 2020 – Present · Leeds')).toBeOnTheScreen();
});

it('lowers the remaining count after a reply', async () => {
  await openAssistant({ replies: [QUESTION] });

  await sendMessage('Add my job');

  expect(screen.getByText('9 of 10 messages left today')).toBeOnTheScreen();
});

it('sends a question along with its answer', async () => {
  const { server } = await openAssistant({ replies: [QUESTION, QUESTION] });
  await sendMessage('Add my job');

  await sendMessage('2024');

  expect(getLastRequestBody(server).messages).toEqual([
    { role: 'user', text: 'Add my job' },
    { role: 'assistant', text: QUESTION.question },
    { role: 'user', text: '2024' },
  ]);
});

it('sends nothing about the photo', async () => {
  const { server } = await openAssistant({ replies: [QUESTION] });

  await sendMessage('Add my job');

  expect(getLastRequestBody(server).cv).not.toHaveProperty('photoKey');
});

it('returns a stopped message to the composer and ignores its reply', async () => {
  const { server } = await openAssistant({ replies: [createSkillReply('Go')] });
  const held = server.holdNext(ROUTE);
  await sendMessage('I know Go');

  await pressButton('Stop');
  held.release();
  await flushPendingWork();

  expect(getComposer()).toHaveDisplayValue('I know Go');
  expect(screen.queryByText('Added')).toBeNull();
});

it('disables Send while offline', async () => {
  const { services } = await openAssistant();
  fireEvent.changeText(getComposer(), 'I know Go');

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps an over-long message whole and disables Send', async () => {
  await openAssistant();

  fireEvent.changeText(getComposer(), 'a'.repeat(4001));

  expect(screen.getByText(/4001 of 4000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it.each([
  ['a lost connection', 'dropRequest', /Couldn't reach the assistant/],
  ['a model failure', createProblem(502, 'model_failed'), /didn't count towards your allowance/],
  ['a model timeout', createProblem(504, 'model_timeout'), /took too long/],
  ['a missing model', createProblem(503, 'model_unavailable'), /isn't available right now/],
  ['a rate limit', createProblem(429, 'rate_limited'), /Too many requests/],
])('keeps the message and names the cause after %s', async (_cause, fault, expectedText) => {
  const { server } = await openAssistant();
  server.failNext(ROUTE, fault);

  await sendMessage('I know Go');

  expect(screen.getByText('I know Go')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('replaces a failed turn with its retry', async () => {
  const { server } = await openAssistant({ replies: [createSkillReply('Go')] });
  server.failNext(ROUTE, 'dropRequest');
  await sendMessage('I know Go');

  await pressButton('Try again');

  expect(screen.getAllByText('I know Go')).toHaveLength(1);
  expect(screen.getByText('Added')).toBeOnTheScreen();
});

it('opens the Paywall without a request when the allowance is known to be spent', async () => {
  const { server } = await openAssistant({ account: { usage: { assistantUsed: 10 } } });

  await sendMessage('I know Go');

  expect(screen.getByRole('heading', { name: paywall.noStore.title })).toBeOnTheScreen();
  expect(server.listRequests(ROUTE)).toEqual([]);
});

it('keeps the message when the server reports a spent allowance', async () => {
  const { server } = await openAssistant();
  server.setAccount({ usage: { assistantUsed: 10 } });
  await sendMessage('I know Go');

  await pressButton('Close');

  expect(getComposer()).toHaveDisplayValue('I know Go');
});

it('tells a subscriber when a spent allowance resets, without a Paywall', async () => {
  const { server } = await openAssistant({ account: { entitlement: PRO_ENTITLEMENT } });
  server.setAccount({ usage: { assistantUsed: 200 } });

  await sendMessage('I know Go');

  expect(screen.getByText(/You've used today's messages. Your allowance resets/)).toBeOnTheScreen();
});
