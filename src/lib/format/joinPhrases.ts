export const PHRASE_SEPARATOR = ' · ';

/** Joins with a separator that suits every language. Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.join(PHRASE_SEPARATOR);
}
