import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useLocale} from '../../../contexts/LocaleProvider';
import {useLayout} from '../../../hooks/useLayout';
import {formatHour} from '../../../lib/format/dates';
import type {HourBucket} from '../../../lib/history/countAttemptsByHour';

export function HourAxis({buckets}: {buckets: readonly HourBucket[]}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const hoursPerLabel = useLayout().isNarrow ? 8 : 6;
  const labeledBuckets = buckets.filter(
    (_, index) => index % hoursPerLabel === 0,
  );

  return (
    <View className="flex-row">
      {labeledBuckets.map(({startMs}, index) => (
        <View
          key={startMs}
          className="flex-1 flex-row flex-wrap justify-between gap-x-1">
          <AppText variant="micro" color="muted">
            {formatHour(locale, startMs)}
          </AppText>
          {index === labeledBuckets.length - 1 && (
            <AppText variant="micro" color="muted" align="end" className="grow">
              {t('history:chart.now')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
