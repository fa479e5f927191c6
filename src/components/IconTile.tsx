import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

/** 13% opacity. */
const TILE_ALPHA_HEX = '21';

interface IconTileProps {
  icon: LucideIcon;
  /** `#RRGGBB` */
  color: string;
}

export function IconTile({icon: Glyph, color}: IconTileProps) {
  return (
    <View
      aria-hidden
      className="size-[38px] items-center justify-center rounded-chip"
      style={{backgroundColor: color + TILE_ALPHA_HEX}}>
      <Glyph color={color} size={20} />
    </View>
  );
}
