import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer, createProblem } from '../../support/fakeServer';
import { openCv, pressButton, renderApp } from '../../support/renderApp';

export const ROUTE = 'POST /assistant';

export function createSkillReply(name: string) {
  return {
    operations: [{ type: 'add', section: 'skills', source: 'user_text', values: { name } }],
  };
}

export function createSummaryReply(summary: string) {
  return {
    operations: [{ type: 'set', section: 'summary', source: 'user_text', values: { summary } }],
  };
}

/** Opens the panel over a saved CV. The server answers with `replies` in order and charges each. */
export async function openAssistant({ replies = [], cv = {}, account = {} } = {}) {
  const server = createFakeServer();
  const pendingReplies = [...replies];
  server.setAccount(account);
  server.addRoute(ROUTE, () => {
    const { usage } = server.getAccount();
    if (usage.assistantUsed >= usage.assistantLimit) {
      return createProblem(429, 'allowance_exhausted', { resetsAt: usage.resetsAt });
    }
    usage.assistantUsed += 1;
    return { status: 200, body: { ...pendingReplies.shift(), usage } };
  });
  const app = await renderApp({ server, cvs: [cv] });
  await openCv('Main');
  await pressButton('Assistant');
  return app;
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export async function sendMessage(text: string) {
  fireEvent.changeText(getComposer(), text);
  await pressButton('Send');
}

export function getLastRequestBody(server) {
  return server.listRequests(ROUTE).at(-1).body;
}
