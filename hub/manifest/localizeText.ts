import {Localizer} from '../lib/text/Localizer';
import type {TextKey} from '../lib/text/Translate';
import {LANGUAGES} from '../protocol/languages';
import {createTranslator} from './createTranslator';

const LOCALIZERS = LANGUAGES.map(language => ({
  language,
  localizer: new Localizer(language, createTranslator(language)),
}));

/** Returns a manifest translation object: the result of `createText` for each language. */
export function localizeText<Text>(
  createText: (localizer: Localizer) => Text,
): Record<string, Text> {
  return Object.fromEntries(
    LOCALIZERS.map(({language, localizer}) => [
      language,
      createText(localizer),
    ]),
  );
}

export function localizeKey(key: TextKey): Record<string, string> {
  return localizeText(localizer => localizer.translate(key));
}
