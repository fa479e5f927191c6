import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const GAP_PT = 16;

/** Returns the padding that lets the end of a list scroll clear of the tab bar or the home indicator. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);

  return (tabBarHeight ?? insets.bottom) + GAP_PT;
}
