import {AppState} from 'react-native';
import type {AppStateSource} from '../lib/services/AppServices';

export const nativeAppState: AppStateSource = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
