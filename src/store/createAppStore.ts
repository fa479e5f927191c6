import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistedState,
  type Persistor,
} from 'redux-persist';

import type {AppServices} from '../lib/services/AppServices';
import {SyncQueue} from '../lib/sync/SyncQueue';
import type {Persistence, ThunkDependencies} from './AppThunk';
import {
  readStoredState,
  STATE_FORMAT_VERSION,
  STATE_KEY,
} from './persistence/readStoredState';
import {TrackedStorage} from './persistence/TrackedStorage';
import {rootReducer, type RootState} from './rootReducer';
import {storageWriteSettled} from './slices/sessionSlice';
import {runAndCommitSync} from './thunks/runAndCommitSync';

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export function createAppStore(services: AppServices): AppStore {
  let storedState: PersistedState;
  let persistor: Persistor | undefined;

  const storage = new TrackedStorage(services.storage, hasFailed =>
    store.dispatch(storageWriteSettled({hasFailed})),
  );
  const syncQueue = new SyncQueue((request, signal) =>
    store.dispatch(runAndCommitSync(request, signal)),
  );

  const persistence: Persistence = {
    // redux-persist overwrites the stored state after a failed or slow read, so it starts only
    // once the read has succeeded.
    async rehydrateState() {
      storedState = await readStoredState(storage);
      await new Promise<void>(resolve => {
        persistor = persistStore(store, null, resolve);
      });
    },

    async flushState() {
      await persistor?.flush();
      await storage.retryFailedWrite();
    },
  };

  const reducer = persistReducer(
    {
      key: STATE_KEY,
      version: STATE_FORMAT_VERSION,
      storage,
      blacklist: ['session'],
      timeout: 0,
      getStoredState: async () => storedState,
    },
    rootReducer,
  );

  const store: AppStore = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, syncQueue, persistence}},
        // Both development checks traverse the whole sync log on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return store;
}
