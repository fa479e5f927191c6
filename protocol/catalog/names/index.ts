import type {Language} from '../../languages';
import type {CatalogNames} from '../CatalogNames';
import {ARABIC_NAMES} from './ar';
import {DANISH_NAMES} from './da';
import {GERMAN_NAMES} from './de';
import {ENGLISH_NAMES} from './en';
import {SPANISH_NAMES} from './es';
import {FRENCH_NAMES} from './fr';
import {ITALIAN_NAMES} from './it';
import {KOREAN_NAMES} from './ko';
import {DUTCH_NAMES} from './nl';
import {NORWEGIAN_NAMES} from './no';
import {POLISH_NAMES} from './pl';
import {RUSSIAN_NAMES} from './ru';
import {SWEDISH_NAMES} from './sv';

// Each import is read only inside a function, so Metro evaluates a language on its first use.
const NAME_LOADERS: Record<Language, () => CatalogNames> = {
  en: () => ENGLISH_NAMES,
  nl: () => DUTCH_NAMES,
  de: () => GERMAN_NAMES,
  fr: () => FRENCH_NAMES,
  it: () => ITALIAN_NAMES,
  sv: () => SWEDISH_NAMES,
  no: () => NORWEGIAN_NAMES,
  es: () => SPANISH_NAMES,
  da: () => DANISH_NAMES,
  ru: () => RUSSIAN_NAMES,
  pl: () => POLISH_NAMES,
  ko: () => KOREAN_NAMES,
  ar: () => ARABIC_NAMES,
};

export function loadCatalogNames(language: Language): CatalogNames {
  return NAME_LOADERS[language]();
}
