import {loadCatalogNames} from '../../protocol/catalog/names';
import {ENGLISH_NAMES} from '../../protocol/catalog/names/en';
import {createCatalogLabels} from '../../protocol/createCatalogLabels';
import {getLanguageTag, LANGUAGES} from '../../protocol/languages';

const COUNTED_UNIT_IDS = Object.keys(ENGLISH_NAMES.units).filter(
  id => typeof ENGLISH_NAMES.units[id] !== 'string',
);

function listKeys(names) {
  return Object.entries(names).flatMap(([section, texts]) =>
    Object.keys(texts).map(key => `${section}.${key}`),
  );
}

describe.each(LANGUAGES)('the catalog names in %s', language => {
  const names = loadCatalogNames(language);

  it('have exactly the English keys', () => {
    expect(listKeys(names)).toEqual(listKeys(ENGLISH_NAMES));
  });

  it('have every plural form of each counted unit', () => {
    const {pluralCategories} = new Intl.PluralRules(
      getLanguageTag(language),
    ).resolvedOptions();

    const incompleteUnitIds = COUNTED_UNIT_IDS.filter(id =>
      pluralCategories.some(category => !names.units[id][category]),
    );

    expect(incompleteUnitIds).toEqual([]);
  });

  it('give each type a different name', () => {
    const typeNames = Object.values(names.types);

    expect([...new Set(typeNames)]).toEqual(typeNames);
  });
});

describe('catalog labels', () => {
  it.each([
    {language: 'en', amount: 1, expected: 'step'},
    {language: 'ru', amount: 21, expected: 'шаг'},
    {language: 'pl', amount: 22, expected: 'kroki'},
    {language: 'pl', amount: 25, expected: 'kroków'},
    {language: 'ar', amount: 3, expected: 'خطوات'},
  ])(
    'name $amount steps in $language as $expected',
    ({language, amount, expected}) => {
      expect(createCatalogLabels(language).getUnitLabel('steps', amount)).toBe(
        expected,
      );
    },
  );

  it('never show the identifier of an unknown workout activity', () => {
    expect(createCatalogLabels('en').getValueName('workout', 'padel')).toBe(
      'Other workout',
    );
  });
});
