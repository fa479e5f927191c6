import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useRef} from 'react';

import {useBottomInset} from '../hooks/useBottomInset';
import {ListCell} from './ListCell';
import {ScrollFrame} from './ScrollFrame';

/** By default FlashList follows a row that moves, which scrolls the header away when rows are reordered. */
const FIXED_SCROLL_POSITION = {disabled: true};

// Rows off screen render again when the data changes, so these two bound the cost of a search keystroke.
const DRAW_DISTANCE_PT = 200;
const MAX_POOLED_ROW_COUNT = 4;

function getRowKind(row: {kind: string}): string {
  return row.kind;
}

/** A virtualized list that fills a screen. Views are recycled among rows of the same `kind`. */
export function ScreenList<Row extends {kind: string}>(
  props: FlashListProps<Row>,
) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const paddingBottom = useBottomInset();
  useScrollToTop(listRef);

  return (
    <ScrollFrame>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        contentContainerStyle={{paddingBottom}}
        drawDistance={DRAW_DISTANCE_PT}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        getItemType={getRowKind}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        {...props}
      />
    </ScrollFrame>
  );
}
