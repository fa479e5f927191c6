import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SLEEP_STAGE_COLORS} from '../../../../protocol/dataColors';
import {SLEEP_STAGES, type SleepSummary} from '../../../../protocol/payload';
import {
  formatCompactDuration,
  formatDuration,
  joinQuantityParts,
} from '../../../../protocol/quantities';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useToday} from '../../../contexts/TimeProvider';
import {formatTime} from '../../../lib/format/dates';
import {describeValue} from '../../../lib/format/describeValue';
import {LegendRow} from './LegendRow';
import {SummaryCard} from './SummaryCard';

interface SleepCardProps {
  sleep: SleepSummary;
  /** The card is wide enough for durations with their units. */
  isWide: boolean;
}

export function SleepCard({sleep, isWide}: SleepCardProps) {
  const {t} = useTranslation();
  const locale = useLocale();
  const today = useToday();

  const {title, quantity, caption: night} = describeValue(locale, sleep, today);
  const isLastNight = sleep.nightDate === today;
  const timeRange = [sleep.bedtime, sleep.wakeTime]
    .map(timestamp => formatTime(locale, Date.parse(timestamp)))
    .join(' – ');
  const stages = SLEEP_STAGES.filter(stage => sleep.stages[stage] > 0);
  const formatMinutes = (minutes: number) =>
    isWide
      ? joinQuantityParts(formatDuration(locale, minutes))
      : formatCompactDuration(locale, minutes);

  return (
    <SummaryCard
      category="sleep"
      title={isLastNight ? night : title}
      quantity={quantity}
      caption={isLastNight ? timeRange : `${night}\n${timeRange}`}>
      <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {stages.map(stage => (
          <View
            key={stage}
            style={{
              flexGrow: sleep.stages[stage],
              backgroundColor: SLEEP_STAGE_COLORS[stage],
            }}
          />
        ))}
      </View>
      <View>
        {stages.map(stage => (
          <LegendRow
            key={stage}
            color={SLEEP_STAGE_COLORS[stage]}
            label={locale.labels.getSleepStageName(stage)}
            value={formatMinutes(sleep.stages[stage])}
          />
        ))}
        {sleep.awakeMinutes > 0 && (
          <LegendRow
            label={t('home:sleep.awake')}
            value={formatMinutes(sleep.awakeMinutes)}
          />
        )}
        <LegendRow
          label={t('home:sleep.inBed')}
          value={
            sleep.inBedMinutes > 0
              ? formatMinutes(sleep.inBedMinutes)
              : t('home:sleep.notRecorded')
          }
        />
      </View>
    </SummaryCard>
  );
}
