import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const LOCALES_DIRECTORY = path.join(SOURCE_DIRECTORY, 'i18n/locales');

/** Returns the contents of the language's JSON files by namespace. */
export function readNamespaces(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter(name =>
    name.endsWith('.json'),
  );

  return Object.fromEntries(
    fileNames.map(name => [
      path.basename(name, '.json'),
      JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    ]),
  );
}

function flattenMessages(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) => {
    if (typeof value !== 'string') {
      return flattenMessages(value, `${prefix}${name}.`);
    }

    const [key, pluralForm] = `${prefix}${name}`.split('_');
    return {key, pluralForm, text: value};
  });
}

/** Returns `{key, pluralForm, text}` for each text. `key` has its namespace and no plural suffix. */
export function readMessages(language) {
  return Object.entries(readNamespaces(language)).flatMap(([namespace, node]) =>
    flattenMessages(node, `${namespace}:`),
  );
}
