import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {TONES, type Tone} from '../themes/tones';
import {Icon} from './Icon';

export interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
}

interface StatusIconProps extends StatusAppearance {
  isLarge?: boolean;
}

export function StatusIcon({icon, tone, isLarge = false}: StatusIconProps) {
  const {color, fillClassName} = TONES[tone];

  return (
    <View
      className={`items-center justify-center rounded-full ${fillClassName} ${isLarge ? 'size-16' : 'size-[38px]'}`}>
      <Icon icon={icon} color={color} size={isLarge ? 30 : 19} />
    </View>
  );
}
