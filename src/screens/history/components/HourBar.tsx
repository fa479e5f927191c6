import {View} from 'react-native';

import type {ResultCounts} from '../../../lib/history/countAttemptsByHour';
import {CHART_SERIES} from './chartSeries';

interface HourBarProps {
  counts: ResultCounts;
  /** The number of attempts that fills the chart's height. */
  peakCount: number;
}

export function HourBar({counts, peakCount}: HourBarProps) {
  const attemptCount = counts.ok + counts.failed + counts.skipped;
  if (attemptCount === 0) {
    return <View className="h-[3px] flex-1 rounded-full bg-separator" />;
  }

  return (
    <View
      className="min-h-1 flex-1 flex-col-reverse gap-0.5"
      style={{height: `${(100 * attemptCount) / peakCount}%`}}>
      {CHART_SERIES.filter(({result}) => counts[result] > 0).map(
        ({result, fillClassName}) => (
          <View
            key={result}
            className={`min-h-[3px] rounded-[3px] ${fillClassName}`}
            style={{flexGrow: counts[result]}}
          />
        ),
      )}
    </View>
  );
}
