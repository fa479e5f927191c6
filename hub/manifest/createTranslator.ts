import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {Translate} from '../lib/text/Translate';
import {LANGUAGES, type Language} from '../protocol/languages';

interface TextTree {
  [key: string]: string | TextTree;
}

function getLocalePath(language: Language): string {
  return path.join(__dirname, '../locales', `${language}.json`);
}

/** The languages that have a file in `locales/`. */
export const TRANSLATED_LANGUAGES = LANGUAGES.filter(language =>
  existsSync(getLocalePath(language)),
);

function flattenTexts(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, node]): [string, string][] =>
    typeof node === 'string'
      ? [[prefix + key, node]]
      : flattenTexts(node, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by their dotted keys; none if it has no file. */
export function readTexts(language: Language): Record<string, string> {
  if (!TRANSLATED_LANGUAGES.includes(language)) {
    return {};
  }

  const json = readFileSync(getLocalePath(language), 'utf8');
  return Object.fromEntries(flattenTexts(JSON.parse(json) as TextTree));
}

/** Does outside Homey what `homey.__` does on it, including the fallback to English. */
export function createTranslator(language: Language): Translate {
  const texts = {...readTexts('en'), ...readTexts(language)};

  return (key, tags = {}) =>
    (texts[key] ?? key).replace(
      /__(\w+?)__/g,
      (placeholder, name: string) => tags[name] ?? placeholder,
    );
}
