import type {AppServices} from '../lib/services/AppServices';
import {createAppStore, type AppStore} from './createAppStore';
import {handleAppStateChange} from './thunks/handleAppStateChange';
import {handleHealthDelivery} from './thunks/handleHealthDelivery';
import {loadApp} from './thunks/loadApp';
import {startBackgroundTriggers} from './triggers/startBackgroundTriggers';
import {startForegroundTriggers} from './triggers/startForegroundTriggers';
import {watchState} from './triggers/watchState';

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
}

/** Loads the stored state and starts syncing. It needs no component, since a background launch mounts none. */
export function startApp(services: AppServices): AppRuntime {
  const store = createAppStore(services);

  watchState(
    store,
    state => state.session.launchStatus === 'ready',
    isReady => {
      if (isReady) {
        startBackgroundTriggers(store, services);
        startForegroundTriggers(store, services);
        void store.dispatch(handleAppStateChange());
      }
    },
  );
  services.appState.subscribe(
    () => void store.dispatch(handleAppStateChange()),
  );

  // A delivery stays pending until there is a subscriber, so none arrives during the first load.
  void store.dispatch(loadApp()).then(() => {
    services.healthSource.subscribeToDeliveries(() =>
      store.dispatch(handleHealthDelivery()),
    );
  });

  return {store, services};
}
