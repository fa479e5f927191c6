import {getLocales, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../lib/services/AppServices';

export const nativeLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
