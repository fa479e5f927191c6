import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TypeId} from '../../../protocol/catalog';
import {
  disconnected,
  syncFinished,
  typesDisabled,
  typesEnabled,
} from '../actions';

/** HealthKit does not reveal a denial, so `noData` means that there is no data or no access. */
export type PermissionState = 'unknown' | 'requested' | 'noData';

/** A type is enabled if it has an entry. */
type SelectionsState = Partial<Record<TypeId, PermissionState>>;

const initialState: SelectionsState = {};

export const selectionsSlice = createSlice({
  name: 'selections',
  initialState,
  reducers: {
    permissionsAnswered(state, action: PayloadAction<readonly TypeId[]>) {
      for (const typeId of action.payload) {
        // The type can have been disabled or read while the sheet was open.
        if (state[typeId] === 'unknown') {
          state[typeId] = 'requested';
        }
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(typesEnabled, (state, action) => {
        for (const typeId of action.payload.typeIds) {
          state[typeId] ??= 'unknown';
        }
      })
      .addCase(typesDisabled, (state, action) => {
        for (const typeId of action.payload) {
          delete state[typeId];
        }
      })
      .addCase(syncFinished, (state, {payload: {attempt, delivery}}) => {
        for (const {typeId, hasData} of delivery?.readings ?? []) {
          state[typeId] = hasData ? 'requested' : 'noData';
        }
        for (const {typeId, errorCode} of attempt.readFailures) {
          if (errorCode === 'neverRequested') {
            state[typeId] = 'unknown';
          }
        }
      })
      .addCase(disconnected, () => initialState);
  },
});

export const {permissionsAnswered} = selectionsSlice.actions;
