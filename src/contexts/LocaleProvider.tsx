import {
  useCallback,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';

import {createCatalogLabels} from '../../protocol/createCatalogLabels';
import {getTextDirection, type Language} from '../../protocol/languages';
import {useAppSelector} from '../hooks/storeHooks';
import {createI18n} from '../i18n/createI18n';
import {getLocaleTag, matchLanguage} from '../i18n/languageMatching';
import type {DisplayLocale} from '../lib/format/DisplayLocale';
import type {DeviceLocale} from '../lib/services/AppServices';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

interface AppLocale extends DisplayLocale {
  direction: 'ltr' | 'rtl';
  /** The language that applies while the user has chosen none. */
  systemLanguage: Language;
}

const [LocaleContext, useLocale] =
  createRequiredContext<AppLocale>('LocaleContext');
export {useLocale};

/** The user changes these settings outside the app, so they are read again on return. */
function useDeviceSetting<Value extends string | boolean>(
  readSetting: (deviceLocale: DeviceLocale) => Value,
): Value {
  const {appState, locale} = useServices();

  return useSyncExternalStore(
    useCallback(listener => appState.subscribe(listener), [appState]),
    () => readSetting(locale),
  );
}

export function LocaleProvider({children}: PropsWithChildren) {
  const systemLanguage = useDeviceSetting(device =>
    matchLanguage(device.getLanguageTags()),
  );
  const language =
    useAppSelector(state => state.config.locale) ?? systemLanguage;
  const localeTag = useDeviceSetting(device =>
    getLocaleTag(language, device.getLanguageTags()),
  );
  const is24HourClock = useDeviceSetting(device => device.uses24HourClock());

  const i18n = useMemo(
    () => createI18n(language, localeTag),
    [language, localeTag],
  );
  const locale = useMemo(
    (): AppLocale => ({
      localeTag,
      is24HourClock,
      systemLanguage,
      direction: getTextDirection(language),
      labels: createCatalogLabels(language),
      t: i18n.t,
    }),
    [i18n, is24HourClock, language, localeTag, systemLanguage],
  );

  // `I18nManager` is fixed at launch, whereas the `direction` style applies at once.
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>
        <View className="flex-1" style={{direction: locale.direction}}>
          {children}
        </View>
      </LocaleContext>
    </I18nextProvider>
  );
}
