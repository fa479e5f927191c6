import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

/** Gives a list its gutters, and keeps the corners of a card round while it scrolls out of view. */
export function ScrollFrame({children}: PropsWithChildren) {
  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-card">{children}</View>
  );
}
