import {getLanguageTag, LANGUAGES} from '../../protocol/languages';
import {loadResources} from '../../src/i18n/loadResources';
import {readMessages, readNamespaces} from './localeFiles';

/** A plural key maps to its last form, `other`. */
const ENGLISH_MESSAGES = new Map(
  readMessages('en').map(message => [message.key, message]),
);

const COUNT_PLACEHOLDER = '{{count, number}}';
const SAMPLE_COUNTS = Array.from({length: 200}, (_, count) => count);

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

describe.each(LANGUAGES)('%s', language => {
  const messages = readMessages(language);
  const pluralRules = new Intl.PluralRules(getLanguageTag(language));

  /** Such a form can spell its number out, as the Arabic dual does. Russian `one` also covers 21. */
  function coversSingleCount(pluralForm) {
    return (
      SAMPLE_COUNTS.filter(count => pluralRules.select(count) === pluralForm)
        .length === 1
    );
  }

  it('is registered with all its files', () => {
    expect(loadResources(language)).toEqual(readNamespaces(language));
  });

  it('has exactly the English keys', () => {
    expect(new Set(messages.map(({key}) => key))).toEqual(
      new Set(ENGLISH_MESSAGES.keys()),
    );
  });

  it('has exactly the plural forms of the language', () => {
    const {pluralCategories} = pluralRules.resolvedOptions();
    const expected = [...ENGLISH_MESSAGES.values()]
      .filter(({pluralForm}) => pluralForm)
      .flatMap(({key}) =>
        pluralCategories.map(pluralForm => `${key}_${pluralForm}`),
      );

    const pluralKeys = messages
      .filter(({pluralForm}) => pluralForm)
      .map(({key, pluralForm}) => `${key}_${pluralForm}`);

    expect(pluralKeys.sort()).toEqual(expected.sort());
  });

  it('has the English placeholders', () => {
    const differingMessages = messages.filter(({key, pluralForm, text}) => {
      const impliedCount = coversSingleCount(pluralForm)
        ? COUNT_PLACEHOLDER
        : '';
      const englishText = ENGLISH_MESSAGES.get(key)?.text ?? '';
      const expected = getPlaceholders(englishText + impliedCount);

      return getPlaceholders(text + impliedCount).join() !== expected.join();
    });

    expect(differingMessages).toEqual([]);
  });

  it('has no empty text', () => {
    expect(messages.filter(({text}) => text.trim() === '')).toEqual([]);
  });
});
