import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';

/** A scrolling column of cards. */
export function ScrollContent({children}: PropsWithChildren) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-2.5 px-3" style={{paddingBottom}}>
        {children}
      </View>
    </ScrollView>
  );
}
