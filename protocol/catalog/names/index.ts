import type {Language} from '../../languages';
import type {CatalogNames} from '../CatalogNames';
import {ENGLISH_NAMES} from './en';

// Each import is read only inside a function, so Metro evaluates a language on its first use.
const NAME_LOADERS: Partial<Record<Language, () => CatalogNames>> = {
  en: () => ENGLISH_NAMES,
};

export function loadCatalogNames(language: Language): CatalogNames {
  return NAME_LOADERS[language]?.() ?? ENGLISH_NAMES;
}
