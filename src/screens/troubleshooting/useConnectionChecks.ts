import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../../contexts/ServicesContext';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useOnAppActive} from '../../hooks/useOnAppActive';
import {useRequestSignal} from '../../hooks/useRequestSignal';
import type {SyncErrorCode} from '../../lib/sync/SyncAttempt';
import {checkHubConnection} from '../../store/thunks/checkHubConnection';

export type NetworkResult = 'checking' | 'online' | 'offline';
export type HubResult = 'checking' | 'reachable' | SyncErrorCode;

/** Checks the network and pings the hub: on opening, on return to the app, and when the network changes. */
export function useConnectionChecks() {
  const dispatch = useAppDispatch();
  const {networkStatus} = useServices();
  const isFocused = useIsFocused();
  const createRequestSignal = useRequestSignal();
  const [networkResult, setNetworkResult] = useState<NetworkResult>('checking');
  const [hubResult, setHubResult] = useState<HubResult>('checking');

  const runChecks = useCallback(async () => {
    const signal = createRequestSignal();
    setHubResult('checking');
    setNetworkResult(
      (await networkStatus.isConnected()) ? 'online' : 'offline',
    );

    const errorCode = await dispatch(checkHubConnection(signal));
    if (!signal.aborted) {
      setHubResult(errorCode ?? 'reachable');
    }
  }, [createRequestSignal, dispatch, networkStatus]);

  useFocusEffect(useCallback(() => void runChecks(), [runChecks]));

  useOnAppActive(() => {
    if (isFocused) {
      void runChecks();
    }
  });

  useEffect(
    () =>
      networkStatus.subscribe(isConnected => {
        const isOutdated =
          networkResult === (isConnected ? 'offline' : 'online');
        if (isFocused && isOutdated) {
          void runChecks();
        }
      }),
    [isFocused, networkResult, networkStatus, runChecks],
  );

  return {networkResult, hubResult, runChecks};
}
