import type englishTexts from '../../locales/en.json';

type KeyPath<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key
    : `${Key}.${KeyPath<Texts[Key]>}`;
}[keyof Texts & string];

export type Texts = typeof englishTexts;

/** The dotted path of a text in `locales/<language>.json`. */
export type TextKey = KeyPath<Texts>;

/** Returns the text in Homey's language, with each `__name__` replaced by `tags[name]`. */
export type Translate = (key: TextKey, tags?: Record<string, string>) => string;
