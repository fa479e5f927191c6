import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getDataType,
  isNumericType,
  type TypeId,
} from '../../../../protocol/catalog';
import {Caption} from '../../../components/Caption';
import {
  CardSegment,
  type SegmentPosition,
} from '../../../components/CardSegment';
import {ListRow} from '../../../components/ListRow';
import {QuantityText} from '../../../components/QuantityText';
import {TypeIconTile} from '../../../components/TypeIconTile';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useValueDescription} from '../../../hooks/useValueDescription';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {selectMissingValueReason} from '../../../store/selectors';

function MissingValueRow({typeId}: {typeId: TypeId}) {
  const {t} = useTranslation();
  const {labels} = useLocale();
  const navigation = useAppNavigation();
  const reason = useAppSelector(state =>
    selectMissingValueReason(state, typeId),
  );
  const mayLackAccess = reason === 'noData';

  return (
    <ListRow
      leading={<TypeIconTile typeId={typeId} />}
      title={labels.getTypeName(typeId)}
      caption={
        reason && (
          <Caption color={mayLackAccess ? 'warning' : 'muted'}>
            {t(`data:status.${reason}`)}
          </Caption>
        )
      }
      onPress={
        mayLackAccess ? () => navigation.navigate('Troubleshooting') : undefined
      }
    />
  );
}

interface ValueRowProps extends SegmentPosition {
  typeId: TypeId;
}

export const ValueRow = memo(function ValueRow({
  typeId,
  ...position
}: ValueRowProps) {
  const description = useValueDescription(typeId);
  const isNumber = typeId === 'workout' || isNumericType(getDataType(typeId));

  return (
    <CardSegment {...position}>
      {description ? (
        <ListRow
          leading={<TypeIconTile typeId={typeId} />}
          title={description.title}
          caption={description.caption}
          isTrailingWide
          trailing={
            <QuantityText
              parts={description.quantity}
              variant={isNumber ? 'value' : 'body'}
              align="end"
            />
          }
        />
      ) : (
        <MissingValueRow typeId={typeId} />
      )}
    </CardSegment>
  );
});
