import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Language} from '../../../protocol/languages';
import type {ThemePreference} from '../../lib/services/AppServices';
import type {SyncErrorCode} from '../../lib/sync/SyncAttempt';
import {disconnected, syncFinished, syncUrlSaved} from '../actions';

export const INTERVAL_OPTIONS_MINUTES = [5, 10, 15, 20, 30, 60] as const;

export type IntervalMinutes = (typeof INTERVAL_OPTIONS_MINUTES)[number];
export type ConnectionState = 'notSet' | 'connected' | 'error';

export interface SyncConfig {
  intervalMinutes: IntervalMinutes;
  liveEnabled: boolean;
  theme: ThemePreference;
  /** Null follows the device's language. */
  locale: Language | null;
  isSetupComplete: boolean;
  connectionState: ConnectionState;
  lastSuccessAtMs: number | null;
  lastErrorCode: SyncErrorCode | null;
}

const initialState: SyncConfig = {
  intervalMinutes: 15,
  liveEnabled: true,
  theme: 'system',
  locale: null,
  isSetupComplete: false,
  connectionState: 'notSet',
  lastSuccessAtMs: null,
  lastErrorCode: null,
};

function getConnectionStateAfterFailure(
  previousState: ConnectionState,
  errorCode: SyncErrorCode,
): ConnectionState {
  switch (errorCode) {
    // These are problems of the phone and say nothing about the hub.
    case 'offline':
    case 'keychain':
      return previousState;
    case 'missingUrl':
      return 'notSet';
    default:
      return 'error';
  }
}

export const configSlice = createSlice({
  name: 'config',
  initialState,
  reducers: {
    intervalChanged(state, action: PayloadAction<IntervalMinutes>) {
      state.intervalMinutes = action.payload;
    },
    liveSendingChanged(state, action: PayloadAction<boolean>) {
      state.liveEnabled = action.payload;
    },
    themeChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    localeChanged(state, action: PayloadAction<Language | null>) {
      state.locale = action.payload;
    },
    setupCompleted(state) {
      state.isSetupComplete = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(syncUrlSaved, state => {
        state.connectionState = 'connected';
        state.lastErrorCode = null;
      })
      .addCase(syncFinished, (state, {payload: {attempt}}) => {
        if (attempt.result === 'ok') {
          state.connectionState = 'connected';
          state.lastSuccessAtMs = attempt.finishedAtMs;
          state.lastErrorCode = null;
        } else if (attempt.result === 'failed') {
          state.connectionState = getConnectionStateAfterFailure(
            state.connectionState,
            attempt.errorCode,
          );
          state.lastErrorCode = attempt.errorCode;
        }
      })
      .addCase(disconnected, () => initialState);
  },
});

export const {
  intervalChanged,
  liveSendingChanged,
  themeChanged,
  localeChanged,
  setupCompleted,
} = configSlice.actions;
