import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../contexts/ThemeProvider';
import {BACKGROUND_GRADIENTS} from '../themes/palettes';
import {GradientFill} from './GradientFill';

const GRADIENT_END = {x: 0.2, y: 1.15};

/** The root of every screen. It keeps content below the status bar. */
export function Screen({
  hasGradient = false,
  children,
}: PropsWithChildren<{hasGradient?: boolean}>) {
  const {colorScheme} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      {hasGradient && (
        <GradientFill
          stops={BACKGROUND_GRADIENTS[colorScheme]}
          end={GRADIENT_END}
        />
      )}
      <View style={{height: insets.top}} />
      {children}
    </View>
  );
}
