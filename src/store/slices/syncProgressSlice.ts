import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TypeId} from '../../../protocol/catalog';
import {HOUR_MS} from '../../../protocol/durations';
import type {CompleteSync, QueryAnchor} from '../../lib/sync/SyncState';
import {
  disconnected,
  syncFinished,
  syncUrlSaved,
  typesDisabled,
  typesEnabled,
} from '../actions';

/** Without a lower bound, the first anchored query would return the type's whole history. */
const ANCHOR_LOOKBACK_MS = 48 * HOUR_MS;

interface SyncProgressState {
  anchors: Partial<Record<TypeId, QueryAnchor>>;
  postedTypeIds: TypeId[];
  lastCompleteSync: CompleteSync | null;
  /** When iOS last let a sync run while the app was not open. */
  lastBackgroundSyncAtMs: number | null;
}

const initialState: SyncProgressState = {
  anchors: {},
  postedTypeIds: [],
  lastCompleteSync: null,
  lastBackgroundSyncAtMs: null,
};

export const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState,
  reducers: {
    typesPosted(state, action: PayloadAction<TypeId[]>) {
      state.postedTypeIds.push(...action.payload);
    },
    backgroundSyncFinished(state, action: PayloadAction<number>) {
      state.lastBackgroundSyncAtMs = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(typesEnabled, (state, {payload: {typeIds, enabledAtMs}}) => {
        for (const typeId of typeIds) {
          state.anchors[typeId] ??= {
            anchor: null,
            lowerBoundMs: enabledAtMs - ANCHOR_LOOKBACK_MS,
            fullReadDayKey: null,
            updatedAtMs: enabledAtMs,
          };
        }
      })
      .addCase(typesDisabled, (state, action) => {
        for (const typeId of action.payload) {
          delete state.anchors[typeId];
        }
      })
      .addCase(syncUrlSaved, state => {
        // The URL can belong to another hub device, which has no values yet.
        for (const queryAnchor of Object.values(state.anchors)) {
          queryAnchor.fullReadDayKey = null;
        }
        state.lastCompleteSync = null;
      })
      .addCase(syncFinished, (state, {payload: {attempt, delivery}}) => {
        if (!delivery) {
          return;
        }
        const {readings, removedTypeIds, dayKey, isEveryTypeRead} = delivery;

        for (const {typeId, anchor, hasData} of readings) {
          const queryAnchor = state.anchors[typeId];
          if (queryAnchor) {
            queryAnchor.anchor = anchor;
            queryAnchor.fullReadDayKey = hasData ? dayKey : null;
            queryAnchor.updatedAtMs = attempt.finishedAtMs;
          }
        }
        if (removedTypeIds.length > 0) {
          state.postedTypeIds = state.postedTypeIds.filter(
            typeId => !removedTypeIds.includes(typeId),
          );
        }
        if (isEveryTypeRead) {
          state.lastCompleteSync = {startedAtMs: attempt.startedAtMs, dayKey};
        }
      })
      .addCase(disconnected, () => initialState);
  },
});

export const {typesPosted, backgroundSyncFinished} = syncProgressSlice.actions;
