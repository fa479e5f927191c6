import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import type {TextColor} from './AppText';
import {Caption} from './Caption';
import {Icon} from './Icon';

interface NoteProps {
  text: string;
  icon?: LucideIcon;
  color?: TextColor;
  /** Drops the inset that aligns a note between cards with their titles. */
  isInCard?: boolean;
}

export function Note({
  text,
  icon = Info,
  color = 'muted',
  isInCard = false,
}: NoteProps) {
  return (
    <View
      className={`max-w-full flex-row ${isInCard ? 'gap-1.5' : 'gap-2 px-3'}`}>
      <Icon icon={icon} color={color} size={16} textVariant="caption" />
      <Caption color={color} className="shrink">
        {text}
      </Caption>
    </View>
  );
}
