import {getLocaleTag, matchLanguage} from '../../src/i18n/languageMatching';

it.each([
  {deviceTags: ['de-AT'], expected: 'de'},
  {deviceTags: ['es-419'], expected: 'es'},
  {deviceTags: ['nb-NO'], expected: 'no'},
  {deviceTags: ['nn-NO'], expected: 'no'},
  {deviceTags: ['no'], expected: 'no'},
  {deviceTags: ['ja-JP', 'ko-KR', 'en-US'], expected: 'ko'},
  {deviceTags: ['zh-Hans-CN'], expected: 'en'},
  {deviceTags: [], expected: 'en'},
])('matches $deviceTags with $expected', ({deviceTags, expected}) => {
  expect(matchLanguage(deviceTags)).toBe(expected);
});

it.each([
  {language: 'de', deviceTags: ['en-CH', 'de-CH'], expected: 'de-CH'},
  {language: 'de', deviceTags: ['en-GB'], expected: 'de'},
  {language: 'no', deviceTags: ['nn-NO'], expected: 'nb-NO'},
])(
  'formats $language as $expected on a device with $deviceTags',
  ({language, deviceTags, expected}) => {
    expect(getLocaleTag(language, deviceTags)).toBe(expected);
  },
);
