import {createSlice, original} from '@reduxjs/toolkit';

import type {SyncAttempt} from '../../lib/sync/SyncAttempt';
import {disconnected, syncFinished} from '../actions';

export const MAX_ATTEMPT_COUNT = 200;

/** The sync log, newest first. */
const initialState: SyncAttempt[] = [];

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(syncFinished, (state, action) => {
        // Reading the draft would create a proxy for every entry.
        const attempts = original(state);
        return [action.payload.attempt, ...attempts].slice(
          0,
          MAX_ATTEMPT_COUNT,
        );
      })
      .addCase(disconnected, () => initialState);
  },
});
