import {createAction} from '@reduxjs/toolkit';

import type {TypeId} from '../../protocol/catalog';
import type {SyncOutcome} from '../lib/sync/runSync';

// Each of these actions changes several slices at once, so they reach storage in one write.

export const typesEnabled = createAction<{
  typeIds: readonly TypeId[];
  enabledAtMs: number;
}>('typesEnabled');

export const typesDisabled = createAction<readonly TypeId[]>('typesDisabled');

export const syncUrlSaved = createAction('syncUrlSaved');

export const syncFinished = createAction<SyncOutcome>('syncFinished');

export const disconnected = createAction('disconnected');
