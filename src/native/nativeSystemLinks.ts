import {Linking} from 'react-native';
import type {SystemLinks} from '../lib/services/AppServices';

/** iOS has no supported link to the permission page within Health. */
const HEALTH_APP_URL = 'x-apple-health://';

export const nativeSystemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),

  async openHealthApp() {
    await Linking.openURL(HEALTH_APP_URL);
  },
};
