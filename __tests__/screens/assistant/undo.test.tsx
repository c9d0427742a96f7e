import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork, openCv, pressButton } from '../../support/renderApp';
import {
  createSkillReply,
  getLastRequestBody,
  openAssistant,
  ROUTE,
  sendMessage,
} from './chatSteps';

const SKILL_REPLIES = ['Go', 'SQL', 'Rust'].map(createSkillReply);

async function pressFirstUndoChip() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
  await flushPendingWork();
}

async function applyThreeTurns() {
  await openAssistant({ replies: SKILL_REPLIES });
  for (const text of ['I know Go', 'I know SQL', 'I know Rust']) {
    await sendMessage(text);
  }
}

it('asks before undoing later steps and gives their count', async () => {
  await applyThreeTurns();

  await pressFirstUndoChip();

  expect(screen.getByText(/also undoes 2 later changes/)).toBeOnTheScreen();
});

it('marks the later turns as undone after the confirmation', async () => {
  await applyThreeTurns();
  await pressFirstUndoChip();

  await pressButton('Undo all');

  expect(screen.getAllByRole('button', { name: 'Undone' })).toHaveLength(3);
});

it('undoes nothing when the confirmation is cancelled', async () => {
  await applyThreeTurns();
  await pressFirstUndoChip();

  await pressButton('Cancel');

  expect(screen.queryByRole('button', { name: 'Undone' })).toBeNull();
});

it('leaves an undone turn out of the next request', async () => {
  const { server } = await openAssistant({ replies: SKILL_REPLIES });
  await sendMessage('I know Go');
  await pressButton('Undo');

  await sendMessage('I know SQL');

  expect(getLastRequestBody(server)).toMatchObject({
    cv: { skills: [] },
    messages: [{ role: 'user', text: 'I know SQL' }],
  });
});

it('keeps the chat after Save and disables its chip', async () => {
  await openAssistant({ replies: SKILL_REPLIES });
  await sendMessage('I know Go');
  await pressButton('Close');

  await pressButton('Save');
  await pressButton('Assistant');

  expect(screen.getByText('I know Go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('applies a reply that arrives after the panel has closed, and says so', async () => {
  const { server } = await openAssistant({ replies: SKILL_REPLIES });
  const held = server.holdNext(ROUTE);
  await sendMessage('I know Go');
  await pressButton('Close');

  held.release();

  expect(await screen.findByText('The assistant changed your draft.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skills, Go' })).toBeOnTheScreen();
});

it('drops the chat and a late reply when the draft is closed and opened again', async () => {
  const { server } = await openAssistant({ replies: SKILL_REPLIES });
  const held = server.holdNext(ROUTE);
  await sendMessage('I know Go');
  await pressButton('Close');
  await pressButton('Back');
  await openCv('Main');

  held.release();
  await flushPendingWork();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await pressButton('Assistant');
  expect(screen.queryByText('I know Go')).toBeNull();
});
