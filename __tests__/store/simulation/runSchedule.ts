import { draftClosed } from '../../../src/store/draftSlice';
import { createFakeServer } from '../../support/fakeServer';
import { createCv } from '../cvSteps';
import { createRandom } from './random';
import { createSimulatedPhone } from './simulatedPhone';
import { createSimulatedUser } from './simulatedUser';

const STEP_COUNT = 500;
const SETTLING_ROUND_COUNT = 12;

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Runs one random schedule, then lets everything settle without faults. Needs fake timers. */
export async function runSchedule(seed: number, { editingPhoneCount }) {
  const random = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(random.nextFloat);
  const server = createFakeServer();
  server.seedCv(createCv());
  const events = new Set();
  const phones = [createSimulatedPhone(server, events), createSimulatedPhone(server, events)];
  const user = createSimulatedUser(random);

  function settleEvent(outcome, kinds) {
    const event = random.pickItem([...events].filter(({ kind }) => kinds.includes(kind)));
    events.delete(event);
    event?.[outcome]();
  }

  async function completeAllEvents() {
    await flushPromises();
    while (events.size > 0) {
      settleEvent('complete', ['request', 'response', 'write']);
      await flushPromises();
    }
  }

  function performUserAction(phone) {
    return phones.indexOf(phone) < editingPhoneCount
      ? user.performRandomAction(phone)
      : user.performRequiredAction(phone);
  }

  const steps = [
    [120, performUserAction],
    [160, () => settleEvent('complete', ['write'])],
    [220, () => settleEvent('complete', ['request', 'response'])],
    [8, () => settleEvent('fail', ['request'])],
    [12, () => settleEvent('fail', ['response'])],
    [4, () => settleEvent('fail', ['write'])],
    [5, phone => phone.restart()],
    [14, phone => phone.services.device.enterForeground()],
    [8, phone => phone.network.setOnline(random.nextFloat() < 0.7)],
    // Long enough for a request to time out and for a retry to start.
    [5, () => jest.advanceTimersByTime(16_000)],
    [2, () => server.expireAccessTokens()],
    [1, () => server.expireSessions()],
  ];

  async function settle() {
    for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
      for (const phone of phones) {
        phone.network.setOnline(true);
        await completeAllEvents();
        phone.dispatch(draftClosed());
        user.performRequiredAction(phone);
        phone.services.device.enterForeground();
      }
    }
    await completeAllEvents();
  }

  await settle();
  for (let step = 0; step < STEP_COUNT; step += 1) {
    random.pickWeighted(steps)(random.pickItem(phones));
    await flushPromises();
  }
  await settle();

  // What the phones show afterwards must come from their storage, with no help from the server.
  for (const phone of phones) {
    phone.network.setOnline(false);
    phone.restart();
  }
  await completeAllEvents();
  return { server, phones, user };
}
