import { createBlankCv } from '../../src/cv/blankCv';
import { selectTurns, turnStarted } from '../../src/store/assistantSlice';
import { answerTurn } from '../../src/store/assistantThunks';
import { openCv, saveDraft } from '../../src/store/cvThunks';
import { selectDraftCv } from '../../src/store/draftSelectors';
import { draftEdited, draftUndone } from '../../src/store/draftSlice';
import { createFakeServer } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';

const ROUTE = 'POST /assistant';
const OPERATIONS = [
  { type: 'set', section: 'summary', source: 'user_text', values: { summary: 'Data analyst.' } },
  { type: 'add', section: 'skills', source: 'user_text', values: { name: 'SQL' } },
];

async function openDraft() {
  const server = createFakeServer();
  server.addRoute(ROUTE, () => ({
    status: 200,
    body: { operations: OPERATIONS, usage: server.getAccount().usage },
  }));
  const { id } = server.seedCv(createBlankCv('Main', 'en'));
  const phone = createPhone(server);
  await phone.signIn();
  phone.store.dispatch(openCv(id));
  return { server, phone, store: phone.store };
}

function runTurn(store, userText = 'I analyse data in SQL') {
  const { id } = store.dispatch(turnStarted({ userText })).payload;
  return store.dispatch(answerTurn(id, new AbortController().signal));
}

it('applies all operations of a turn as one undo step', async () => {
  const { store } = await openDraft();
  await runTurn(store);

  store.dispatch(draftUndone(undefined));

  expect(selectDraftCv(store.getState())).toMatchObject({ summary: null, skills: [] });
});

it('keeps an edit to another field that was made during the request', async () => {
  const { store } = await openDraft();
  const turn = runTurn(store);
  store.dispatch(draftEdited({ cv: { fullName: 'Ada' } }));

  await turn;

  expect(selectDraftCv(store.getState())).toMatchObject({
    fullName: 'Ada',
    summary: 'Data analyst.',
  });
});

it('applies nothing when the same field was edited during the request', async () => {
  const { store } = await openDraft();
  const turn = runTurn(store);
  store.dispatch(draftEdited({ cv: { summary: 'Mine.' } }));

  await turn;

  expect(selectDraftCv(store.getState())).toMatchObject({ summary: 'Mine.', skills: [] });
  expect(selectTurns(store.getState())[0].reply).toEqual({
    kind: 'failed',
    failure: 'draftChanged',
  });
});

it('sends only the last ten turns', async () => {
  const { server, store } = await openDraft();

  for (let turnNumber = 1; turnNumber <= 12; turnNumber++) {
    await runTurn(store, `Message ${turnNumber}`);
  }

  expect(server.listRequests(ROUTE).at(-1).body.messages[0].text).toBe('Message 3');
});

it('writes no chat text to storage, even on Save', async () => {
  const { phone, store } = await openDraft();
  await runTurn(store, 'A private remark');

  await store.dispatch(saveDraft());

  const { keyValueStore } = phone.services;
  const values = await Promise.all(
    (await keyValueStore.getAllKeys()).map(key => keyValueStore.getItem(key)),
  );
  expect(values.join()).toContain('Data analyst.');
  expect(values.join()).not.toContain('A private remark');
});
