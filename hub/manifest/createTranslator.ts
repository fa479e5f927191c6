import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Translate} from '../lib/text/Translate';
import type {Language} from '../protocol/languages';

interface TextTree {
  [key: string]: string | TextTree;
}

function flattenTexts(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, node]): [string, string][] =>
    typeof node === 'string'
      ? [[prefix + key, node]]
      : flattenTexts(node, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by their dotted keys. */
export function readTexts(language: Language): Record<string, string> {
  const localePath = path.join(__dirname, '../locales', `${language}.json`);
  const json = readFileSync(localePath, 'utf8');

  return Object.fromEntries(flattenTexts(JSON.parse(json) as TextTree));
}

/** Does outside Homey what `homey.__` does on it. */
export function createTranslator(language: Language): Translate {
  const texts = readTexts(language);

  return (key, tags = {}) =>
    (texts[key] ?? key).replace(
      /__(\w+?)__/g,
      (placeholder, name: string) => tags[name] ?? placeholder,
    );
}
