import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Action} from '../../../components/Action';
import {Caption} from '../../../components/Caption';
import {Touchable} from '../../../components/Touchable';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppDispatch} from '../../../hooks/storeHooks';
import type {CategoryGroup} from '../../../lib/catalog/editorRows';
import {disableTypes, enableTypes} from '../../../store/thunks/typeSelection';

interface PillButtonProps extends Action {
  accessibilityLabel: string;
  isDisabled: boolean;
}

function PillButton({
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
}: PillButtonProps) {
  return (
    <Touchable
      className={`min-h-11 min-w-11 justify-center ${isDisabled ? 'opacity-40' : ''}`}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}>
      <View className="rounded-full bg-tint px-3 py-[7px]">
        <Caption weight="medium" color="link" align="center">
          {label}
        </Caption>
      </View>
    </Touchable>
  );
}

interface CategoryActionsProps {
  group: CategoryGroup;
  enabledCount: number;
}

export function CategoryActions({group, enabledCount}: CategoryActionsProps) {
  const {t} = useTranslation();
  const {labels} = useLocale();
  const dispatch = useAppDispatch();
  const category = labels.getCategoryName(group.category);

  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1.5 py-1">
      <PillButton
        label={t('data:category.all')}
        accessibilityLabel={t('data:category.allLabel', {category})}
        isDisabled={enabledCount === group.typeIds.length}
        onPress={() => void dispatch(enableTypes(group.typeIds))}
      />
      <PillButton
        label={t('data:category.none')}
        accessibilityLabel={t('data:category.noneLabel', {category})}
        isDisabled={enabledCount === 0}
        onPress={() => void dispatch(disableTypes(group.typeIds))}
      />
    </View>
  );
}
