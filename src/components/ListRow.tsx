import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLocale} from '../contexts/LocaleProvider';
import {useLayout} from '../hooks/useLayout';
import {Icon} from './Icon';
import {RowContent, type RowContentProps} from './RowContent';
import {Touchable} from './Touchable';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button that opens another screen. */
  onPress?: () => void;
  /** A switch. It is a sibling of the text, because VoiceOver cannot reach a child of an accessible view. */
  control?: ReactNode;
}

export function ListRow({onPress, control, ...contentProps}: ListRowProps) {
  const {direction} = useLocale();
  const {isStacked} = useLayout();

  if (onPress) {
    return (
      <Touchable className="flex-row items-center gap-2" onPress={onPress}>
        <RowContent {...contentProps} />
        <View className={isStacked ? 'absolute inset-x-0 top-3 items-end' : ''}>
          <Icon icon={direction === 'rtl' ? ChevronLeft : ChevronRight} />
        </View>
      </Touchable>
    );
  }

  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1 flex-row">
        <RowContent {...contentProps} />
      </View>
      {control}
    </View>
  );
}
