import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { endSession } from '../auth/sessionThunks';
import { addBatchClockListener } from '../cooling/clock/batchClockThunks';
import { addClosedDraftListener } from '../cooling/coolingThunks';
import { addReminderListeners } from '../notification/reminderListeners';
import type { Services } from '../services/Services';
import { addPreferencesListener } from '../settings/preferencesStorage';
import { runSync } from '../sync/runSync';
import { addReconnectListener, addSyncListeners } from '../sync/syncListeners';
import { createSyncScheduler } from '../sync/syncScheduler';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A store without screens needs no `showFailure`. */
export function createAppStore(
  services: Services,
  showFailure: StoreDependencies['showFailure'] = () => {},
): AppStore {
  const dependencies: StoreDependencies = {
    services,
    showFailure,
    apiClient: createApiClient(services, reason =>
      store.dispatch(endSession(reason)),
    ),
    syncScheduler: createSyncScheduler(signals =>
      store.dispatch(runSync(signals)),
    ),
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({
    extra: dependencies,
    onError: error => services.crashReporter.recordError(error),
  });
  addBatchClockListener(listeners.startListening);
  addClosedDraftListener(listeners.startListening);
  addPreferencesListener(listeners.startListening);
  addReminderListeners(listeners.startListening);
  addSyncListeners(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would walk thousands of cached rows on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  addReconnectListener(listeners.startListening, store.dispatch);
  return store;
}
