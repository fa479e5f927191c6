import {createSelector} from '@reduxjs/toolkit';

import {DATA_TYPES, type TypeId} from '../../protocol/catalog';
import type {SleepSummary, SyncValue} from '../../protocol/payload';
import type {SyncState} from '../lib/sync/SyncState';
import type {RootState} from './rootReducer';

const LIVE_TYPES = DATA_TYPES.filter(dataType => dataType.live);

/** The enabled types that this iOS version has, in catalog order. */
export const selectEnabledTypeIds = createSelector(
  [
    (state: RootState) => state.session.supportedTypeIds,
    (state: RootState) => state.selections,
  ],
  (supportedTypeIds, selections) =>
    supportedTypeIds.filter(typeId => typeId in selections),
);

/** The HealthKit identifiers that need an observer. HealthKit refuses one before permission was requested. */
export const selectObservedIdentifiers = createSelector(
  [
    (state: RootState) => state.selections,
    (state: RootState) =>
      state.config.isSetupComplete && state.config.liveEnabled,
  ],
  (selections, isLiveSendingActive) => {
    if (!isLiveSendingActive) {
      return [];
    }
    return LIVE_TYPES.filter(
      ({typeId}) => typeId in selections && selections[typeId] !== 'unknown',
    ).map(dataType => dataType.healthKitIdentifier);
  },
);

/** The interval of automatic syncs; null before setup is complete, when there are none. */
export function selectActiveIntervalMinutes({
  config,
}: RootState): number | null {
  return config.isSetupComplete ? config.intervalMinutes : null;
}

export function selectSyncState(state: RootState): SyncState {
  return {
    enabledTypeIds: selectEnabledTypeIds(state),
    anchors: state.syncProgress.anchors,
    latestValues: state.latestValues.values,
    postedTypeIds: state.syncProgress.postedTypeIds,
    intervalMinutes: state.config.intervalMinutes,
    lastCompleteSync: state.syncProgress.lastCompleteSync,
  };
}

export function selectEnabledTypeCount(state: RootState): number {
  return selectEnabledTypeIds(state).length;
}

/** What the hub last accepted of `typeId`. */
export function selectLatestValue(
  {latestValues}: RootState,
  typeId: TypeId,
): SyncValue | SleepSummary | null {
  return typeId === 'sleep'
    ? latestValues.sleep
    : (latestValues.values[typeId] ?? null);
}

export type MissingValueReason =
  | 'permissionPending'
  | 'permissionMissing'
  | 'noData'
  | 'awaitingSync'
  /** The type has samples, but none within the period that its value covers. */
  | 'noRecentValue';

/** Why a shared type has no value to show; null if it has one, or is not shared yet. */
export function selectMissingValueReason(
  state: RootState,
  typeId: TypeId,
): MissingValueReason | null {
  const permissionState = state.selections[typeId];
  if (!permissionState || !state.config.isSetupComplete) {
    return null;
  }

  if (permissionState === 'unknown') {
    return state.session.permissionRequestStatus === 'pending'
      ? 'permissionPending'
      : 'permissionMissing';
  }
  if (permissionState === 'noData') {
    return 'noData';
  }
  if (selectLatestValue(state, typeId)) {
    return null;
  }
  return state.syncProgress.anchors[typeId]?.fullReadDayKey
    ? 'noRecentValue'
    : 'awaitingSync';
}

/** Why the hub holds no value of any type; null if it holds one. */
export function selectNoValuesReason(
  state: RootState,
): 'noTypes' | 'awaitingSync' | 'noData' | null {
  const typeIds = selectEnabledTypeIds(state);
  if (typeIds.length === 0) {
    return 'noTypes';
  }
  if (typeIds.some(typeId => selectLatestValue(state, typeId))) {
    return null;
  }

  const isAwaitingSync = typeIds.some(
    typeId => selectMissingValueReason(state, typeId) === 'awaitingSync',
  );
  return isAwaitingSync ? 'awaitingSync' : 'noData';
}

/** The enabled types that have no data, no access, or no answer to the permission request. */
export const selectUnreadableTypeIds = createSelector(
  [selectEnabledTypeIds, (state: RootState) => state.selections],
  (typeIds, selections) =>
    typeIds.filter(typeId => selections[typeId] !== 'requested'),
);
