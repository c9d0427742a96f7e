import { createFakeFileStore } from '../../../dev/fakes/createFakeFileStore';
import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createFakeSecretStore } from '../../../dev/fakes/createFakeSecretStore';
import { createStore } from '../../../src/store/createStore';
import { startApp } from '../../../src/store/startApp';
import { DEFAULT_SUBJECT } from '../../support/fakeServer';
import { createNetworkError, registerHandler } from '../../support/fakeServerTransport';
import { createFakeNetwork, createFakeServices } from '../../support/fakeServices';

const WRITE_METHODS = ['setItem', 'removeMany', 'writeFile', 'removePath', 'writeSecret'];

/**
 * The real store, whose requests, responses and storage writes wait in `events` until the schedule
 * picks them. An event is `{ kind, phone, complete, fail }`.
 */
export function createSimulatedPhone(server, events: Set<object>) {
  const files = new Map();
  const storage = {
    files: createFakeFileStore(files),
    keyValueStore: createFakeKeyValueStore(),
    secretStore: createFakeSecretStore(),
  };
  const phone = {
    files,
    network: createFakeNetwork(),
    /** A user waits for one save, deletion or choice before starting the next. */
    isUserWaiting: false,
    dispatch: action => phone.store.dispatch(action),
    select: (selector, ...parameters) => selector(phone.store.getState(), ...parameters),
    hasPendingWrite: () =>
      [...events].some(event => event.phone === phone && event.kind === 'write'),
    restart,
  };
  let currentProcess = null;

  /** Nothing that a killed process was waiting for ever reaches it. */
  function createProcessPromise(process, executor) {
    return new Promise((resolve, reject) =>
      executor(
        value => process === currentProcess && resolve(value),
        error => process === currentProcess && reject(error),
      ),
    );
  }

  function delayWrite(process, write) {
    return createProcessPromise(process, (resolve, reject) =>
      events.add({
        kind: 'write',
        phone,
        complete: () => write().then(resolve),
        fail: () => reject(new Error('The disk is full')),
      }),
    );
  }

  function delayWrites(process, service) {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      WRITE_METHODS.includes(name)
        ? (...parameters) => delayWrite(process, () => method(...parameters))
        : method,
    ]);
    return Object.fromEntries(methods);
  }

  /** A request can still reach the server after its timeout, or after its sender was killed. */
  function delayRequest(process, request) {
    return createProcessPromise(process, (resolve, reject) => {
      function fail() {
        reject(createNetworkError());
      }
      async function complete() {
        const response = await server.handleRequest(request);
        events.add({ kind: 'response', phone, complete: () => resolve(response), fail });
      }
      events.add({ kind: 'request', phone, complete, fail });
    });
  }

  /** Kills the process, with its unfinished writes, and launches the app again. */
  function restart() {
    currentProcess?.stop();
    [...events]
      .filter(event => event.phone === phone && event.kind === 'write')
      .forEach(event => events.delete(event));
    const process = {};
    currentProcess = process;
    phone.isUserWaiting = false;
    phone.services = createFakeServices({
      apiBaseUrl: registerHandler(request =>
        process === currentProcess ? delayRequest(process, request) : new Promise(() => {}),
      ),
      authorizer: { authorize: async () => ({ status: 'authorized', idToken: DEFAULT_SUBJECT }) },
      network: phone.network,
      files: delayWrites(process, storage.files),
      keyValueStore: delayWrites(process, storage.keyValueStore),
      secretStore: delayWrites(process, storage.secretStore),
    });
    phone.store = createStore(phone.services);
    process.stop = phone.dispatch(startApp());
  }

  restart();
  return phone;
}
