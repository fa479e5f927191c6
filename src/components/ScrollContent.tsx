import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {ScrollFrame} from './ScrollFrame';

/** A scrolling column of cards. */
export function ScrollContent({children}: PropsWithChildren) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollFrame>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-2.5" style={{paddingBottom}}>
          {children}
        </View>
      </ScrollView>
    </ScrollFrame>
  );
}
