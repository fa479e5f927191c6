/** The languages of both apps, by Homey's codes. iOS calls Norwegian `nb`. */
export const LANGUAGES = [
  'en',
  'nl',
  'de',
  'fr',
  'it',
  'sv',
  'no',
  'es',
  'da',
  'ru',
  'pl',
  'ko',
  'ar',
] as const;

export type Language = (typeof LANGUAGES)[number];

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the BCP 47 tag that `Intl` and iOS use for `language`. */
export function getLanguageTag(language: Language): string {
  return language === 'no' ? 'nb' : language;
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
