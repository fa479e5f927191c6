import {Appearance} from 'react-native';
import type {AppearanceSource} from '../lib/services/AppServices';

export const nativeAppearance: AppearanceSource = {
  getColorScheme: () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',

  setThemePreference: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
