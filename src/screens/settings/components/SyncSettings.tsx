import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatNumber} from '../../../../protocol/quantities';
import {Chip} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {Note} from '../../../components/Note';
import {RowGroup} from '../../../components/RowGroup';
import {Toggle} from '../../../components/Toggle';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {useLayout} from '../../../hooks/useLayout';
import {
  INTERVAL_OPTIONS_MINUTES,
  intervalChanged,
  liveSendingChanged,
} from '../../../store/slices/configSlice';

/** iOS runs a background task no more often than this. */
const BACKGROUND_MINIMUM_MINUTES = 15;

export function SyncSettings() {
  const {t} = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const {isNarrow} = useLayout();
  const intervalMinutes = useAppSelector(state => state.config.intervalMinutes);
  const isLiveEnabled = useAppSelector(state => state.config.liveEnabled);

  return (
    <RowGroup>
      <View className="pb-3.5 pt-1">
        <ListRow
          title={t('settings:interval.title')}
          titleWeight="medium"
          caption={t('settings:interval.text', {minutes: intervalMinutes})}
        />
        <View className="gap-3">
          <View className="flex-row flex-wrap gap-1.5">
            {INTERVAL_OPTIONS_MINUTES.map(minutes => (
              <Chip
                key={minutes}
                className={isNarrow ? 'basis-1/4' : 'basis-11'}
                label={formatNumber(locale, minutes)}
                accessibilityLabel={t('settings:interval.option', {minutes})}
                isSelected={minutes === intervalMinutes}
                onPress={() => dispatch(intervalChanged(minutes))}
              />
            ))}
          </View>
          {intervalMinutes < BACKGROUND_MINIMUM_MINUTES && (
            <Note isInCard text={t('settings:interval.backgroundNote')} />
          )}
        </View>
      </View>
      <ListRow
        title={t('settings:live.title')}
        titleWeight="medium"
        caption={t('settings:live.text')}
        control={
          <Toggle
            label={t('settings:live.title')}
            isOn={isLiveEnabled}
            onChange={isOn => dispatch(liveSendingChanged(isOn))}
          />
        }
      />
    </RowGroup>
  );
}
