import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {TONES, type Tone} from '../themes/tones';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  isSmall?: boolean;
}

export function Badge({label, tone, icon, isSmall = false}: BadgeProps) {
  const {color, fillClassName} = TONES[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full ${fillClassName} ${isSmall ? 'px-2 py-0.5' : 'px-2.5 py-1'}`}>
      {icon && <Icon icon={icon} color={color} size={14} strokeWidth={3} />}
      <AppText
        variant={isSmall ? 'micro' : 'caption'}
        weight="medium"
        color={color}
        className="shrink">
        {label}
      </AppText>
    </View>
  );
}
