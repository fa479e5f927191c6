import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category} from '../../../../protocol/catalog';
import {CATEGORY_COLORS} from '../../../../protocol/dataColors';
import {CardSegment} from '../../../components/CardSegment';
import {CATEGORY_ICONS} from '../../../components/catalogIcons';
import {IconTile} from '../../../components/IconTile';
import {RowContent} from '../../../components/RowContent';
import {Touchable} from '../../../components/Touchable';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useLayout} from '../../../hooks/useLayout';
import type {CategoryGroup} from '../../../lib/catalog/editorRows';
import {CategoryActions} from './CategoryActions';
import {DisclosureChevron} from './DisclosureChevron';

interface CategoryHeaderProps {
  group: CategoryGroup;
  isExpanded: boolean;
  onToggle: (category: Category) => void;
}

export const CategoryHeader = memo(function CategoryHeader({
  group,
  isExpanded,
  onToggle,
}: CategoryHeaderProps) {
  const {t} = useTranslation();
  const {labels} = useLocale();
  const {isNarrow} = useLayout();
  const {category, typeIds} = group;
  const enabledCount = useAppSelector(
    state => typeIds.filter(typeId => typeId in state.selections).length,
  );

  return (
    <View className="pt-2.5">
      <CardSegment isFirst isLast={!isExpanded}>
        <View className="flex-row items-start">
          {/* The actions wrap below the name if they leave it less than its basis. */}
          <View className="flex-1 flex-row flex-wrap items-center">
            <Touchable
              className={`grow flex-row ${isNarrow ? 'basis-full' : 'basis-44'}`}
              aria-expanded={isExpanded}
              onPress={() => onToggle(category)}>
              <RowContent
                leading={
                  <IconTile
                    icon={CATEGORY_ICONS[category]}
                    color={CATEGORY_COLORS[category]}
                  />
                }
                title={labels.getCategoryName(category)}
                titleWeight="medium"
                caption={t('data:category.shared', {
                  enabled: enabledCount,
                  total: typeIds.length,
                })}
              />
            </Touchable>
            {isExpanded && (
              <CategoryActions group={group} enabledCount={enabledCount} />
            )}
          </View>
          <Touchable
            aria-hidden
            accessible={false}
            className="-me-3 h-16 w-11 items-center justify-center"
            onPress={() => onToggle(category)}>
            {/* The key keeps a recycled row from animating out of another category's state. */}
            <DisclosureChevron key={category} isExpanded={isExpanded} />
          </Touchable>
        </View>
      </CardSegment>
    </View>
  );
});
