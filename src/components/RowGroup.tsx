import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {CardSegment} from './CardSegment';

/** A card with a separator between its children. */
export function RowGroup({children}: PropsWithChildren) {
  const rows = Children.toArray(children);

  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
