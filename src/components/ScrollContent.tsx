import type {Ref} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {ScrollFrame} from './ScrollFrame';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards. */
export function ScrollContent({
  children,
  ...scrollViewProps
}: ScrollContentProps) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollFrame>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
        <View className="gap-2.5" style={{paddingBottom}}>
          {children}
        </View>
      </ScrollView>
    </ScrollFrame>
  );
}
