import {DATA_TYPES} from '../../../protocol/catalog';
import type {AppThunk} from '../AppThunk';
import {
  healthSupportDetected,
  launchStatusChanged,
} from '../slices/sessionSlice';

function detectHealthSupport(): AppThunk {
  return async (dispatch, _getState, {services: {healthSource}}) => {
    const isHealthAvailable = await healthSource.isAvailable();
    const identifiers = DATA_TYPES.map(
      dataType => dataType.healthKitIdentifier,
    );
    const supportedIdentifiers = new Set(
      isHealthAvailable
        ? await healthSource.getSupportedIdentifiers(identifiers)
        : [],
    );

    const supportedTypeIds = DATA_TYPES.filter(dataType =>
      supportedIdentifiers.has(dataType.healthKitIdentifier),
    ).map(dataType => dataType.typeId);
    dispatch(healthSupportDetected({isHealthAvailable, supportedTypeIds}));
  };
}

/** Keychain items survive an uninstall, so a fresh install can find an earlier install's URL. */
function deleteOrphanedSyncUrl(): AppThunk {
  return async (_dispatch, getState, {services}) => {
    const {connectionState, isSetupComplete} = getState().config;
    if (connectionState !== 'notSet' || isSetupComplete) {
      return;
    }

    // Nothing reads the URL before Connect replaces it, so the launch can continue.
    await services.keychain.deleteSyncUrl().catch((error: unknown) => {
      console.warn('Failed to delete an orphaned keychain item', error);
    });
  };
}

/** Moves `launchStatus` to `ready` or `failed`. A failure erases nothing; dispatch it again to retry. */
export function loadApp(): AppThunk {
  return async (dispatch, getState, {persistence}) => {
    const {launchStatus} = getState().session;
    if (launchStatus === 'loading' || launchStatus === 'ready') {
      return;
    }
    dispatch(launchStatusChanged('loading'));

    try {
      await dispatch(detectHealthSupport());
      await persistence.rehydrateState();
    } catch {
      // The error is not logged, because a parser's message can quote stored health values.
      dispatch(launchStatusChanged('failed'));
      return;
    }

    await dispatch(deleteOrphanedSyncUrl());
    dispatch(launchStatusChanged('ready'));
  };
}
