import {createSelector} from '@reduxjs/toolkit';

import {DATA_TYPES} from '../../protocol/catalog';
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
