import type {TFunction} from 'i18next';

/** The separator is translated, because a middle dot resembles the Arabic-Indic zero. */
export function joinPhrases(t: TFunction, phrases: readonly string[]): string {
  return phrases.join(t('common:phraseSeparator'));
}
