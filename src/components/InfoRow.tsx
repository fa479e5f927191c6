import type {LucideIcon} from 'lucide-react-native';

import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

interface InfoRowProps {
  icon: LucideIcon;
  /** `#RRGGBB` */
  color: string;
  title: string;
  text: string;
}

/** A row that explains something in a short paragraph. */
export function InfoRow({icon, color, title, text}: InfoRowProps) {
  return (
    <ListRow
      isTopAligned
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      caption={text}
    />
  );
}
