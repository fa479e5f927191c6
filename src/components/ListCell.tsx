import {useFlashListContext} from '@shopify/flash-list';
import type {ComponentProps} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

interface ListCellProps extends ComponentProps<typeof View> {
  index: number;
}

/**
 * The container of a FlashList row. A layout event can arrive after the list has shrunk, and
 * FlashList 2.3 throws if its `index` is past the end, so such an event is dropped.
 */
export function ListCell({index, onLayout, ...viewProps}: ListCellProps) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
