import {vars} from 'nativewind';
import {
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {StatusBar, View} from 'react-native';

import {useAppSelector} from '../hooks/storeHooks';
import {useReduceMotion} from '../hooks/useReduceMotion';
import type {ColorScheme} from '../lib/services/AppServices';
import {PALETTES, type Palette} from '../themes/palettes';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

interface Theme {
  colorScheme: ColorScheme;
  /** For props that take a color. Views and text use classes. */
  palette: Palette;
  isMotionReduced: boolean;
}

const COLOR_VARIABLES = {
  light: vars(PALETTES.light),
  dark: vars(PALETTES.dark),
};

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export {useTheme};

function useActiveColorScheme(): ColorScheme {
  const {appearance} = useServices();
  const preference = useAppSelector(state => state.config.theme);
  const systemColorScheme = useSyncExternalStore(
    useCallback(listener => appearance.subscribe(listener), [appearance]),
    () => appearance.getColorScheme(),
  );

  // iOS applies the preference only to existing windows, and a background launch has none.
  useEffect(() => {
    appearance.setThemePreference(preference);
  }, [appearance, preference]);

  return preference === 'system' ? systemColorScheme : preference;
}

export function ThemeProvider({children}: PropsWithChildren) {
  const colorScheme = useActiveColorScheme();
  const isMotionReduced = useReduceMotion();
  const theme = useMemo(
    () => ({colorScheme, palette: PALETTES[colorScheme], isMotionReduced}),
    [colorScheme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}
