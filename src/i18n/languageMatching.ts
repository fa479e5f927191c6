import {
  getLanguageTag,
  isLanguage,
  type Language,
} from '../../protocol/languages';

const NORWEGIAN_CODES = ['nb', 'nn'];

function parseLanguage(languageTag: string): Language | undefined {
  const [code = ''] = languageTag.toLowerCase().split('-');
  if (NORWEGIAN_CODES.includes(code)) {
    return 'no';
  }
  return isLanguage(code) ? code : undefined;
}

/** Returns the first supported language of `deviceTags`, or English. */
export function matchLanguage(deviceTags: readonly string[]): Language {
  return deviceTags.map(parseLanguage).find(Boolean) ?? 'en';
}

/** Returns the tag that formats dates and numbers: `language` in the device's region for it, if there is one. */
export function getLocaleTag(
  language: Language,
  deviceTags: readonly string[],
): string {
  const deviceTag = deviceTags.find(tag => parseLanguage(tag) === language);
  const subtags = deviceTag?.split('-').slice(1) ?? [];

  return [getLanguageTag(language), ...subtags].join('-');
}
