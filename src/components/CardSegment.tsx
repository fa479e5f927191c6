import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, for lists whose rows have no common parent view. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<SegmentPosition>) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <View className="h-px bg-separator" />}
      {children}
    </View>
  );
}
