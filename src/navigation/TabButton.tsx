import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {Animated} from 'react-native';

import {AppText} from '../components/AppText';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../contexts/ThemeProvider';

const ICON_SIZE_PT = 23;
const PRESSED_SCALE = 0.82;

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({options, isSelected, onPress}: TabButtonProps) {
  const {palette, isMotionReduced} = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const color = isSelected ? 'link' : 'muted';

  function animateScale(toValue: number): void {
    if (!isMotionReduced) {
      Animated.spring(scale, {
        toValue,
        speed: 30,
        bounciness: 12,
        useNativeDriver: true,
      }).start();
    }
  }

  return (
    <Touchable
      className="min-h-[60px] min-w-[18%] shrink grow items-center justify-center gap-0.5"
      aria-selected={isSelected}
      // As in a system tab bar, the label stays small and a long press magnifies it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options.title}
      onPress={onPress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}>
      <Animated.View style={{transform: [{scale}]}}>
        {options.tabBarIcon?.({
          focused: isSelected,
          color: palette[color],
          size: ICON_SIZE_PT,
        })}
      </Animated.View>
      <AppText
        variant="micro"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}>
        {options.title}
      </AppText>
    </Touchable>
  );
}
