import type {Translate} from '../lib/text/Translate';
import ar from '../locales/ar.json';
import da from '../locales/da.json';
import de from '../locales/de.json';
import en from '../locales/en.json';
import es from '../locales/es.json';
import fr from '../locales/fr.json';
import it from '../locales/it.json';
import ko from '../locales/ko.json';
import nl from '../locales/nl.json';
import no from '../locales/no.json';
import pl from '../locales/pl.json';
import ru from '../locales/ru.json';
import sv from '../locales/sv.json';
import type {Language} from '../protocol/languages';

interface TextTree {
  [key: string]: string | TextTree;
}

const LOCALES: Record<Language, TextTree> = {
  en,
  nl,
  de,
  fr,
  it,
  sv,
  no,
  es,
  da,
  ru,
  pl,
  ko,
  ar,
};

function flattenTexts(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, node]): [string, string][] =>
    typeof node === 'string'
      ? [[prefix + key, node]]
      : flattenTexts(node, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by their dotted keys. */
export function readTexts(language: Language): Record<string, string> {
  return Object.fromEntries(flattenTexts(LOCALES[language]));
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
