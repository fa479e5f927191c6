import type {ResourceLanguage} from 'i18next';

import type {Language} from '../../protocol/languages';
import {ARABIC_RESOURCES} from './locales/ar';
import {DANISH_RESOURCES} from './locales/da';
import {GERMAN_RESOURCES} from './locales/de';
import {ENGLISH_RESOURCES} from './locales/en';
import {SPANISH_RESOURCES} from './locales/es';
import {FRENCH_RESOURCES} from './locales/fr';
import {ITALIAN_RESOURCES} from './locales/it';
import {KOREAN_RESOURCES} from './locales/ko';
import {DUTCH_RESOURCES} from './locales/nl';
import {NORWEGIAN_RESOURCES} from './locales/no';
import {POLISH_RESOURCES} from './locales/pl';
import {RUSSIAN_RESOURCES} from './locales/ru';
import {SWEDISH_RESOURCES} from './locales/sv';

// Each import is read only inside a function, so Metro evaluates a language on its first use.
const RESOURCE_LOADERS: Record<Language, () => ResourceLanguage> = {
  en: () => ENGLISH_RESOURCES,
  nl: () => DUTCH_RESOURCES,
  de: () => GERMAN_RESOURCES,
  fr: () => FRENCH_RESOURCES,
  it: () => ITALIAN_RESOURCES,
  sv: () => SWEDISH_RESOURCES,
  no: () => NORWEGIAN_RESOURCES,
  es: () => SPANISH_RESOURCES,
  da: () => DANISH_RESOURCES,
  ru: () => RUSSIAN_RESOURCES,
  pl: () => POLISH_RESOURCES,
  ko: () => KOREAN_RESOURCES,
  ar: () => ARABIC_RESOURCES,
};

/** Returns the namespaces of `language`. */
export function loadResources(language: Language): ResourceLanguage {
  return RESOURCE_LOADERS[language]();
}
