import {getDataType, type TypeId} from '../../protocol/catalog';
import {CATEGORY_COLORS} from '../../protocol/dataColors';
import {CATALOG_ICONS} from './catalogIcons';
import {IconTile} from './IconTile';

export function TypeIconTile({typeId}: {typeId: TypeId}) {
  const {icon, category} = getDataType(typeId);

  return (
    <IconTile icon={CATALOG_ICONS[icon]} color={CATEGORY_COLORS[category]} />
  );
}
