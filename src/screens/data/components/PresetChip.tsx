import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {PRESET_TYPE_IDS, type PresetId} from '../../../lib/catalog/presets';
import {formatTypeList} from '../../../lib/format/formatTypeList';
import {enableTypes} from '../../../store/thunks/typeSelection';

const PRESET_ICONS = {wakeUp: Sunrise, fitness: Flame, heartAlerts: HeartPulse};

export function PresetChip({presetId}: {presetId: PresetId}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const typeIds = PRESET_TYPE_IDS[presetId];
  const isApplied = useAppSelector(state =>
    typeIds.every(typeId => typeId in state.selections),
  );

  return (
    <Chip
      variant="shortcut"
      icon={isApplied ? CircleCheck : PRESET_ICONS[presetId]}
      label={t(`data:presets.${presetId}`)}
      accessibilityHint={t('data:presetHint', {
        types: formatTypeList(locale, typeIds),
      })}
      isSelected={isApplied}
      onPress={() => void dispatch(enableTypes(typeIds))}
    />
  );
}
