import {localizeModule} from './support/nativeModules';

import {nativeLocale} from '../../src/native/nativeLocale';

it('returns the language tags in order of preference', () => {
  localizeModule.getLocales.mockReturnValue([
    {languageCode: 'nb', languageTag: 'nb-NO'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ]);

  expect(nativeLocale.getLanguageTags()).toEqual(['nb-NO', 'en-GB']);
});

it('reports a 12-hour clock', () => {
  localizeModule.uses24HourClock.mockReturnValue(false);

  expect(nativeLocale.uses24HourClock()).toBe(false);
});
