import {appearanceModule} from './support/nativeModules';

import {nativeAppearance} from '../../src/native/nativeAppearance';

it.each([
  {colorScheme: 'dark', expected: 'dark'},
  {colorScheme: 'light', expected: 'light'},
  {colorScheme: null, expected: 'light'},
])(
  'lets a subscriber read the scheme $colorScheme as $expected',
  ({colorScheme, expected}) => {
    const schemes = [];
    nativeAppearance.subscribe(() =>
      schemes.push(nativeAppearance.getColorScheme()),
    );

    appearanceModule.emitColorScheme(colorScheme);

    expect(schemes).toEqual([expected]);
  },
);

it.each([
  {theme: 'dark', expected: 'dark'},
  {theme: 'light', expected: 'light'},
  {theme: 'system', expected: 'unspecified'},
])(
  'applies the preference $theme as the style $expected',
  ({theme, expected}) => {
    nativeAppearance.setThemePreference(theme);

    expect(appearanceModule.setColorScheme).toHaveBeenCalledWith(expected);
  },
);

it('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = nativeAppearance.subscribe(listener);

  unsubscribe();
  appearanceModule.emitColorScheme('dark');

  expect(listener).not.toHaveBeenCalled();
});
