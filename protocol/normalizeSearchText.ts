/** Latin and Cyrillic accents, and Arabic vowel and hamza marks. */
const COMBINING_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]/g;

/** Letters that Unicode does not decompose, and what people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ة: 'ه',
  ى: 'ي',
  '’': "'",
  '-': ' ',
};

/** Removes the differences that search ignores: case, accents, subscripts and hyphens. */
export function normalizeSearchText(text: string): string {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '');

  return Array.from(
    letters,
    letter => LETTER_REPLACEMENTS[letter] ?? letter,
  ).join('');
}
