import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {useTheme} from '../contexts/ThemeProvider';
import type {ColorName} from '../themes/palettes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon in a theme color. */
export function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const {palette} = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
