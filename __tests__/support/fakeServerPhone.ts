import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createFakeSecretStore } from '../../dev/fakes/createFakeSecretStore';
import { createStore } from '../../src/store/createStore';
import { signIn } from '../../src/store/sessionThunks';
import { startApp } from '../../src/store/startApp';
import { DEFAULT_SUBJECT } from './fakeServer';
import { createFakeServices } from './fakeServices';

const runningPhones = new Set();

afterEach(() => runningPhones.forEach(phone => phone.quit()));

/** The real store over in-memory storage. `entries`, `files` and `secrets` survive a relaunch. */
export function createPhone(server, { subject = DEFAULT_SUBJECT, ...serviceOverrides } = {}) {
  const entries = new Map();
  const files = new Map();
  const secrets = new Map();
  let stopApp = null;

  const phone = {
    /** Who the next sign-in authorizes. */
    subject,
    entries,
    files,
    secrets,
    store: null,
    services: createFakeServices({
      apiBaseUrl: server.baseUrl,
      authorizer: {
        authorize: jest.fn(async () => ({ status: 'authorized', idToken: phone.subject })),
      },
      keyValueStore: createFakeKeyValueStore(entries),
      files: createFakeFileStore(files),
      secretStore: createFakeSecretStore(secrets),
      ...serviceOverrides,
    }),

    dispatch: action => phone.store.dispatch(action),
    select: (selector, ...parameters) => selector(phone.store.getState(), ...parameters),

    /** Waits for the work that the app has started, and starts none. */
    async waitForSync() {
      const { storageQueue, syncScheduler } = phone.dispatch((_, __, context) => context);
      await storageQueue.waitForTasks();
      await syncScheduler.waitForRuns();
      await storageQueue.waitForTasks();
    },

    /** Quits a running app first, so this is also a force-quit and reopen. */
    async launch() {
      phone.quit();
      phone.store = createStore(phone.services);
      stopApp = phone.dispatch(startApp());
      runningPhones.add(phone);
      await phone.waitForSync();
    },

    async signIn(nextSubject = phone.subject) {
      phone.subject = nextSubject;
      if (stopApp === null) {
        await phone.launch();
      }
      const result = await phone.dispatch(signIn('google'));
      await phone.waitForSync();
      return result;
    },

    goOffline: () => phone.services.network.setOnline(false),

    async goOnline() {
      phone.services.network.setOnline(true);
      await phone.waitForSync();
    },

    quit() {
      stopApp?.();
      stopApp = null;
      runningPhones.delete(phone);
    },
  };
  return phone;
}
