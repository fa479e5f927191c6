import {createCatalogLabels} from '../../protocol/createCatalogLabels';
import {
  formatCompactDuration,
  formatDuration,
  formatNumber,
  joinQuantityParts,
} from '../../protocol/quantities';
import {formatRingProgress} from '../../src/lib/format/formatRingProgress';
import {createLocale} from './createLocale';

it.each([
  {localeTag: 'en-GB', expected: '12,418.055'},
  {localeTag: 'de-DE', expected: '12.418,055'},
  {localeTag: 'ar-EG', expected: '١٢٬٤١٨٫٠٥٥'},
])('writes a number in $localeTag', ({localeTag, expected}) => {
  expect(formatNumber(createLocale({localeTag}), 12418.055)).toBe(expected);
});

it.each([
  {minutes: 0, expected: '0 min'},
  {minutes: 2.5, expected: '2.5 min'},
  {minutes: 59.7, expected: '1 h'},
  {minutes: 462, expected: '7 h 42 min'},
  {minutes: 480, expected: '8 h'},
])('writes $minutes minutes as $expected', ({minutes, expected}) => {
  expect(joinQuantityParts(formatDuration(createLocale(), minutes))).toBe(
    expected,
  );
});

it.each([
  {localeTag: 'en-GB', expected: '1:05'},
  {localeTag: 'ar-EG', expected: '١:٠٥'},
])(
  'pads a compact duration with the zero of $localeTag',
  ({localeTag, expected}) => {
    expect(formatCompactDuration(createLocale({localeTag}), 65)).toBe(expected);
  },
);

it('attaches Korean units to their numbers', () => {
  const locale = {localeTag: 'ko', labels: createCatalogLabels('ko')};

  expect(joinQuantityParts(formatDuration(locale, 462))).toBe('7시간 42분');
});

it("writes a ring's progress in the ring's own unit", () => {
  expect(
    formatRingProgress(createLocale(), {value: 4, goal: 12, unit: 'hr'}),
  ).toBe('4/12 h');
});

it('writes no fraction for a paused ring', () => {
  expect(
    formatRingProgress(createLocale(), {value: 120, goal: 0, unit: 'kcal'}),
  ).toBe('No goal');
});
