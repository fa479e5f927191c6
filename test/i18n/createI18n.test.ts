import {createI18n} from '../../src/i18n/createI18n';
import * as registry from '../../src/i18n/loadResources';
import {ENGLISH_RESOURCES} from '../../src/i18n/locales/en';

/** Gives every language but English `resources`. */
function stubTranslations(resources) {
  return jest
    .spyOn(registry, 'loadResources')
    .mockImplementation(language =>
      language === 'en' ? ENGLISH_RESOURCES : resources,
    );
}

it('loads only English and the active language', () => {
  const loadResources = stubTranslations({});

  createI18n('de', 'de-AT');

  expect(loadResources.mock.calls).toEqual([['en'], ['de']]);
});

it('falls back to English, with its plural rules, for a language without files', () => {
  stubTranslations({});

  const {t} = createI18n('ru', 'ru-RU');

  expect(t('common:typesShared', {count: 21})).toBe('21 types shared');
});

it('finds the Norwegian texts under the tag that iOS uses', () => {
  stubTranslations({home: {title: 'Hjem'}});

  expect(createI18n('no', 'nb-NO').t('home:title')).toBe('Hjem');
});

it('selects the plural form by the rules of the language', () => {
  stubTranslations({
    common: {typesShared_few: 'few', typesShared_many: 'many'},
  });

  const {t} = createI18n('pl', 'pl-PL');

  expect([12, 22].map(count => t('common:typesShared', {count}))).toEqual([
    'many',
    'few',
  ]);
});

it('writes interpolated numbers in the digits of the region', () => {
  stubTranslations({common: {approximateInterval: '{{minutes, number}}'}});

  const {t} = createI18n('ar', 'ar-EG');

  expect(t('common:approximateInterval', {minutes: 15})).toBe('١٥');
});
