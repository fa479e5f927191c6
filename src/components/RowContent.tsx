import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '../hooks/useLayout';
import {AppText} from './AppText';
import {Caption} from './Caption';

export interface RowContentProps {
  title: string;
  titleWeight?: 'regular' | 'medium';
  badge?: ReactNode;
  /** Text, which can contain `Caption` elements in other colors. */
  caption?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps `leading` beside the title when the caption is a paragraph. */
  isTopAligned?: boolean;
  /** On a narrow screen, moves `trailing` beside the caption, so that the title has the full width. */
  isTrailingWide?: boolean;
}

/** The layout of every list row. Its parent is a horizontal flex container. */
export function RowContent({
  title,
  titleWeight,
  badge,
  caption,
  leading,
  trailing,
  isTopAligned = false,
  isTrailingWide = false,
}: RowContentProps) {
  const {isNarrow, isStacked} = useLayout();
  const isTrailingBelowTitle = isStacked || (isNarrow && isTrailingWide);
  const directionClassName = isStacked ? 'gap-1.5' : 'flex-row gap-3';
  const alignmentClassName =
    isStacked || isTopAligned ? 'items-start' : 'items-center';

  return (
    <View
      className={`min-h-[52px] flex-1 py-3 ${directionClassName} ${alignmentClassName}`}>
      {leading}
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText weight={titleWeight}>{title}</AppText>
          {badge}
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {caption ? <Caption>{caption}</Caption> : null}
          {trailing && isTrailingBelowTitle ? (
            <View
              className={isStacked ? 'w-full items-start' : 'max-w-full grow'}>
              {trailing}
            </View>
          ) : null}
        </View>
      </View>
      {trailing && !isTrailingBelowTitle ? (
        <View className="max-w-[55%]">{trailing}</View>
      ) : null}
    </View>
  );
}
