import type {Localizer, Quantity} from '../text/Localizer';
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
): Quantity[] {
  if (typeof value === 'string') {
    return [{amount: formatTextValue(metric, value, localizer), unit: ''}];
  }
  if (metric.typeId === 'sleep') {
    return localizer.formatDuration(value);
  }

  return [
    {
      amount: localizer.formatNumber(value, metric.decimals),
      unit: localizer.labels.getUnitLabel(metric.unitLabelId, value),
    },
  ];
}
