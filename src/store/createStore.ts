import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../adapters/services';
import { createApiClient } from '../api/apiClient';
import { writeSession } from '../storage/sessionStorage';
import { createAccountState } from './accountSlice';
import { startListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { endSession } from './sessionThunks';
import { runSync } from './sync/runSync';
import { createSyncScheduler } from './sync/syncScheduler';
import { createTaskQueue } from './taskQueue';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = ReturnType<typeof createStore>;

/** The store does nothing by itself until `startApp` is dispatched. */
export function createStore(services: Services) {
  const storageQueue = createTaskQueue();
  const context: ThunkContext = {
    services,
    storageQueue,
    accountQueue: createTaskQueue(),
    syncScheduler: createSyncScheduler(options => store.dispatch(runSync(options))),
    api: createApiClient({
      baseUrl: services.apiBaseUrl,
      saveSession: session => storageQueue.enqueue(() => writeSession(services, session)),
      onSessionEnded: (reason, session) => store.dispatch(endSession(reason, session)),
    }),
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  startListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      account: createAccountState({
        uiLanguage: services.device.getPreferredLanguage(),
        appearance: 'system',
      }),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk every CV and undo step on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  return store;
}
