import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';

import type {AppServices} from '../lib/services/AppServices';
import type {SyncQueue} from '../lib/sync/SyncQueue';
import type {RootState} from './rootReducer';

export interface Persistence {
  /** Loads the stored state and starts persisting. After a rejection nothing is written, and it can be called again. */
  rehydrateState(): Promise<void>;
  /** Writes pending changes. A failure is reported in `session.hasStorageWriteFailed`. */
  flushState(): Promise<void>;
}

export interface ThunkDependencies {
  services: AppServices;
  syncQueue: SyncQueue;
  persistence: Persistence;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
