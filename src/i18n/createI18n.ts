import {createInstance, type i18n} from 'i18next';

import {getLanguageTag, type Language} from '../../protocol/languages';
import {loadResources} from './loadResources';

/**
 * Creates an initialized instance that holds `language` and English.
 * @param localeTag The regional variant of `language` that formats numbers, such as `de-CH`.
 */
export function createI18n(language: Language, localeTag: string): i18n {
  const instance = createInstance();

  void instance.init({
    lng: localeTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {
      en: loadResources('en'),
      [getLanguageTag(language)]: loadResources(language),
    },
    initAsync: false,
    // React Native does not interpret text as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
