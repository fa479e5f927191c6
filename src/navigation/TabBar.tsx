import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';

import {GradientFill} from '../components/GradientFill';
import {useTheme} from '../contexts/ThemeProvider';
import {FLOATING_SHADOW} from '../themes/floatingShadow';
import {TabButton} from './TabButton';

const MINIMUM_OFFSET_PT = 10;
/** The bottom inset is taller than the home indicator needs. */
const INSET_OVERLAP_PT = 6;
const FADE_HEIGHT_PT = 80;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const {palette} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottom = Math.max(insets.bottom - INSET_OVERLAP_PT, MINIMUM_OFFSET_PT);

  function openTab(route: Route<string>): void {
    // The list of the tab that is already open scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{height: bottom + FADE_HEIGHT_PT}}>
        <GradientFill
          end={{x: 0, y: 1}}
          stops={[
            {offset: 0, color: palette.background, opacity: 0},
            {offset: 0.7, color: palette.background},
          ]}
        />
      </View>
      <View
        accessibilityRole="tabbar"
        // Fabric would otherwise mount the buttons as siblings of this view, and VoiceOver would find no tabs in it.
        collapsable={false}
        className="absolute inset-x-3 flex-row rounded-[40px] border border-separator bg-surface px-2"
        style={{bottom, ...FLOATING_SHADOW}}
        onLayout={event =>
          reportHeight?.(bottom + event.nativeEvent.layout.height)
        }>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </>
  );
}
