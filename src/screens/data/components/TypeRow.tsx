import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getDataType, type TypeId} from '../../../../protocol/catalog';
import {Badge} from '../../../components/Badge';
import {Caption} from '../../../components/Caption';
import {
  CardSegment,
  type SegmentPosition,
} from '../../../components/CardSegment';
import {RowContent} from '../../../components/RowContent';
import {Toggle} from '../../../components/Toggle';
import {Touchable} from '../../../components/Touchable';
import {TypeIconTile} from '../../../components/TypeIconTile';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {useLayout} from '../../../hooks/useLayout';
import {disableTypes, enableTypes} from '../../../store/thunks/typeSelection';
import {useTypeStatus} from '../useTypeStatus';

interface TypeRowProps extends SegmentPosition {
  typeId: TypeId;
  /** A search result has no category header, so it shows its own icon and category. */
  isSearchResult: boolean;
}

export const TypeRow = memo(function TypeRow({
  typeId,
  isSearchResult,
  ...position
}: TypeRowProps) {
  const {t} = useTranslation();
  const {labels} = useLocale();
  const {isNarrow} = useLayout();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => typeId in state.selections);
  const status = useTypeStatus(typeId);

  const {category, live} = getDataType(typeId);
  const categoryName = isSearchResult && labels.getCategoryName(category);
  const contentProps = {
    title: labels.getTypeName(typeId),
    leading: isSearchResult && !isNarrow && <TypeIconTile typeId={typeId} />,
    badge: live && <Badge isSmall tone="success" label={t('data:live')} />,
  };

  function setEnabled(isOn: boolean): void {
    void dispatch(isOn ? enableTypes([typeId]) : disableTypes([typeId]));
  }

  return (
    <CardSegment {...position}>
      <View className="flex-row items-center gap-3">
        {status?.remedy ? (
          <Touchable
            role="link"
            className="flex-1 flex-row"
            onPress={status.remedy.onPress}>
            <RowContent
              {...contentProps}
              caption={
                <>
                  <Caption color="warning">{status.text}</Caption>
                  {t('common:phraseSeparator')}
                  <Caption color="link" weight="medium">
                    {status.remedy.label}
                  </Caption>
                </>
              }
            />
          </Touchable>
        ) : (
          <View accessible className="flex-1 flex-row">
            <RowContent
              {...contentProps}
              caption={status?.text ?? categoryName}
            />
          </View>
        )}
        {/* The key keeps a recycled switch from animating out of another type's state. */}
        <Toggle
          key={typeId}
          label={contentProps.title}
          isOn={isEnabled}
          onChange={setEnabled}
        />
      </View>
    </CardSegment>
  );
});
