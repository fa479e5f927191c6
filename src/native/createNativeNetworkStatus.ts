import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type {NetworkStatus} from '../lib/services/AppServices';

/** On iOS an unknown state has `isConnected: false`, although NetInfo's types allow null. */
function isConnected(state: NetInfoState): boolean {
  return state.type === NetInfoStateType.unknown || state.isConnected;
}

export function createNativeNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google URL, and the app contacts nothing but the sync URL.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `fetch` answers from a cache, which is stale after the app has been suspended.
    isConnected: async () => isConnected(await NetInfo.refresh()),

    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}
