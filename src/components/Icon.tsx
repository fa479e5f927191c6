import type {LucideIcon} from 'lucide-react-native';
import {useWindowDimensions, View} from 'react-native';

import {useTheme} from '../contexts/ThemeProvider';
import type {ColorName} from '../themes/palettes';
import {TEXT_STYLES, type TextVariant} from '../themes/textStyles';

const MAX_ICON_SCALE = 1.3;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Centers the icon on the first line of an adjacent paragraph in this variant. */
  textVariant?: TextVariant;
}

/** A decorative icon in a theme color, which grows a little with the text size. */
export function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
  strokeWidth = 2,
  textVariant,
}: IconProps) {
  const {palette} = useTheme();
  const {fontScale} = useWindowDimensions();
  const textStyle = textVariant && TEXT_STYLES[textVariant];
  const height =
    textStyle &&
    textStyle.lineHeightPt * Math.min(fontScale, textStyle.maxScale);

  return (
    <View aria-hidden className="justify-center" style={{height}}>
      <Glyph
        color={palette[color]}
        size={size * Math.min(fontScale, MAX_ICON_SCALE)}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
