import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {TypeId} from '../../../protocol/catalog';
import type {BackgroundRefreshStatus} from '../../lib/services/AppServices';
import {disconnected} from '../actions';

export type LaunchStatus = 'idle' | 'loading' | 'ready' | 'failed';
export type PermissionRequestStatus = 'idle' | 'pending' | 'failed';

interface HealthSupport {
  isHealthAvailable: boolean;
  /** The types that this iOS version has, in catalog order. */
  supportedTypeIds: TypeId[];
}

/** The state of this process, which is never persisted. */
interface SessionState extends HealthSupport {
  launchStatus: LaunchStatus;
  isSyncing: boolean;
  permissionRequestStatus: PermissionRequestStatus;
  backgroundRefreshStatus: BackgroundRefreshStatus;
  /** The last write to storage failed, usually because the phone is full. */
  hasStorageWriteFailed: boolean;
}

const initialState: SessionState = {
  launchStatus: 'idle',
  isHealthAvailable: true,
  supportedTypeIds: [],
  isSyncing: false,
  permissionRequestStatus: 'idle',
  backgroundRefreshStatus: 'available',
  hasStorageWriteFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.launchStatus = action.payload;
    },
    healthSupportDetected(state, action: PayloadAction<HealthSupport>) {
      state.isHealthAvailable = action.payload.isHealthAvailable;
      state.supportedTypeIds = action.payload.supportedTypeIds;
    },
    syncingChanged(state, action: PayloadAction<boolean>) {
      state.isSyncing = action.payload;
    },
    permissionRequestStatusChanged(
      state,
      action: PayloadAction<PermissionRequestStatus>,
    ) {
      state.permissionRequestStatus = action.payload;
    },
    backgroundRefreshStatusChanged(
      state,
      action: PayloadAction<BackgroundRefreshStatus>,
    ) {
      state.backgroundRefreshStatus = action.payload;
    },
    storageWriteSettled(state, action: PayloadAction<{hasFailed: boolean}>) {
      state.hasStorageWriteFailed = action.payload.hasFailed;
    },
  },
  extraReducers: builder => {
    builder.addCase(disconnected, state => {
      state.permissionRequestStatus = 'idle';
    });
  },
});

export const {
  launchStatusChanged,
  healthSupportDetected,
  syncingChanged,
  permissionRequestStatusChanged,
  backgroundRefreshStatusChanged,
  storageWriteSettled,
} = sessionSlice.actions;
