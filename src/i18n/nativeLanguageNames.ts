import type {Language} from '../../protocol/languages';

/** Never translated, so that users find their language whichever one is active. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  sv: 'Svenska',
  no: 'Norsk',
  es: 'Español',
  da: 'Dansk',
  ru: 'Русский',
  pl: 'Polski',
  ko: '한국어',
  ar: 'العربية',
};
