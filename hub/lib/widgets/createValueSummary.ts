import type {QuantityPart} from '../../protocol/quantities';
import {formatMetricValue} from '../metrics/formatMetricValue';
import type {Metric} from '../metrics/Metric';
import {formatReadingAge} from './formatReadingAge';
import type {WidgetContext} from './WidgetContext';

/** Returns the current value of `metric` with its age, or a dash if there is none. */
export function createValueSummary(
  metric: Metric,
  {snapshot, localizer}: WidgetContext,
): {quantities: QuantityPart[]; caption: string} {
  const reading = snapshot.getReading(metric);
  if (!reading) {
    return {
      quantities: [{amount: '–', unit: ''}],
      caption: localizer.translate('widgets.notRecorded'),
    };
  }

  return {
    quantities: formatMetricValue(metric, reading.value, localizer),
    caption: formatReadingAge(metric, reading, localizer),
  };
}
