import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Holds a screen's main button above the home indicator. */
export function ScreenFooter({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <View className="gap-2 px-5 py-2.5" style={{marginBottom: insets.bottom}}>
      {children}
    </View>
  );
}
