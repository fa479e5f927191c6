import type {ResourceLanguage} from 'i18next';

import type {Language} from '../../protocol/languages';
import {ENGLISH_RESOURCES} from './locales/en';

// Each import is read only inside a function, so Metro evaluates a language on its first use.
const RESOURCE_LOADERS: Partial<Record<Language, () => ResourceLanguage>> = {
  en: () => ENGLISH_RESOURCES,
};

/** Returns the namespaces of `language`; none if it has no translation. */
export function loadResources(language: Language): ResourceLanguage {
  return RESOURCE_LOADERS[language]?.() ?? {};
}
