import {
  formatAmount,
  formatDuration,
  type QuantityPart,
} from '../../protocol/quantities';
import type {Localizer} from '../text/Localizer';
import type {Metric, MetricValue} from './Metric';

/** Returns what users read for the value of a `name` or `time` metric. */
export function formatTextValue(
  metric: Metric,
  value: string,
  localizer: Localizer,
): string {
  return metric.valueKind === 'time'
    ? localizer.formatTimestamp(value, 'time')
    : localizer.labels.getValueName(metric.typeId, value);
}

/** Returns one quantity, or hours and minutes for a sleep duration. */
export function formatMetricValue(
  metric: Metric,
  value: MetricValue,
  localizer: Localizer,
): QuantityPart[] {
  if (typeof value === 'string') {
    return [{amount: formatTextValue(metric, value, localizer), unit: ''}];
  }
  if (metric.typeId === 'sleep') {
    return formatDuration(localizer, value);
  }

  return [formatAmount(localizer, value, metric.unitLabelId)];
}
