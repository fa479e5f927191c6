import {DATA_TYPES} from '../../protocol/catalog';
import {normalizeSearchText} from '../../protocol/normalizeSearchText';
import {createTypeSearch} from '../../src/lib/catalog/createTypeSearch';
import {sortTypesByName} from '../../src/lib/catalog/sortTypesByName';
import {formatTypeList} from '../../src/lib/format/formatTypeList';
import {createLocale} from './createLocale';

describe('search', () => {
  const searchTypes = createTypeSearch(
    createLocale(),
    DATA_TYPES.map(({typeId}) => typeId),
  );

  it.each([
    {query: '  CAFFÉINE ', expected: ['dietaryCaffeine']},
    {query: 'vo2', expected: ['vo2Max']},
    {query: 'rate resting', expected: ['restingHeartRate']},
    {query: 'six minute', expected: ['sixMinuteWalkTestDistance']},
    {query: 'mindfulness', expected: ['mindfulSession', 'moodChanges']},
    {query: '.*', expected: []},
  ])('for $query finds $expected', ({query, expected}) => {
    expect(searchTypes(query)).toEqual(expected);
  });

  it('ranks the start of a name, then the rest of a name, then the category', () => {
    const searchThreeTypes = createTypeSearch(createLocale(), [
      'vo2Max',
      'restingHeartRate',
      'heartRate',
    ]);

    expect(searchThreeTypes('heart')).toEqual([
      'heartRate',
      'restingHeartRate',
      'vo2Max',
    ]);
  });

  it.each([
    {name: 'Körpergröße', query: 'korpergrosse'},
    {name: 'Søvn', query: 'sovn'},
    {name: 'Masa ciała', query: 'ciala'},
    {name: 'Temps d’exercice', query: "d'exercice"},
    {name: 'Объём лёгких', query: 'ЛЕГКИХ'},
    {name: 'أكسجين الدم', query: 'اكسجين'},
    {name: '심박수', query: '심바'},
  ])('matches $name with $query', ({name, query}) => {
    expect(normalizeSearchText(name)).toContain(normalizeSearchText(query));
  });
});

it.each([
  {localeTag: 'de', expected: ['sleep', 'dietaryZinc']},
  {localeTag: 'sv', expected: ['dietaryZinc', 'sleep']},
])('sorts Ö and Z by the alphabet of $localeTag', ({localeTag, expected}) => {
  const labels = {getTypeName: typeId => (typeId === 'sleep' ? 'Ö' : 'Z')};

  expect(
    sortTypesByName(createLocale({localeTag, labels}), [
      'dietaryZinc',
      'sleep',
    ]),
  ).toEqual(expected);
});

it('lists six type names and counts the rest', () => {
  const typeIds = [
    'sleep',
    'stepCount',
    'bodyMass',
    'height',
    'acne',
    'fever',
    'chills',
    'nausea',
  ];

  expect(formatTypeList(createLocale(), typeIds)).toBe(
    'Sleep · Steps · Weight · Height · Acne · Fever and 2 more',
  );
});
