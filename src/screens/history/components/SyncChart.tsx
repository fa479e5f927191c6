import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatNumber} from '../../../../protocol/quantities';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {QuantityText} from '../../../components/QuantityText';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useNowMs} from '../../../contexts/TimeProvider';
import {countAttemptsByHour} from '../../../lib/history/countAttemptsByHour';
import type {SyncAttempt} from '../../../lib/sync/SyncAttempt';
import {CHART_SERIES} from './chartSeries';
import {HourAxis} from './HourAxis';
import {HourBar} from './HourBar';

/** Keeps a single sync from filling the chart's height. */
const MINIMUM_PEAK_COUNT = 4;

export function SyncChart({attempts}: {attempts: readonly SyncAttempt[]}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const {buckets, totals, peakCount} = countAttemptsByHour(attempts, nowMs);
  const deliveredCount = {
    amount: formatNumber(locale, totals.ok),
    unit: t('history:chart.deliveredUnit', {count: totals.ok}),
  };

  return (
    <Card
      accessible
      role="img"
      aria-label={t('history:chart.description', totals)}
      className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <QuantityText parts={[deliveredCount]} />
        <Caption>{t('history:chart.period')}</Caption>
      </View>
      <View className="h-16 flex-row items-end gap-[3px]">
        {buckets.map(bucket => (
          <HourBar
            key={bucket.startMs}
            counts={bucket}
            peakCount={Math.max(peakCount, MINIMUM_PEAK_COUNT)}
          />
        ))}
      </View>
      <HourAxis buckets={buckets} />
      <View className="flex-row flex-wrap gap-x-4 border-t border-separator pt-2.5">
        {CHART_SERIES.map(({result, fillClassName}) => (
          <View key={result} className="flex-row items-center gap-1.5">
            <View className={`size-2 rounded-full ${fillClassName}`} />
            <Caption>{t(`history:result.${result}`)}</Caption>
            <Caption color="content" weight="medium">
              {formatNumber(locale, totals[result])}
            </Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}
