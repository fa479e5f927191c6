import {joinQuantityParts} from '../../protocol/quantities';
import {formatMetricValue} from '../metrics/formatMetricValue';
import type {Metric, MetricValue} from '../metrics/Metric';
import type {Localizer} from '../text/Localizer';

export const VALUE_TOKEN_TYPES = {
  name: 'string',
  value: 'number',
  unit: 'string',
  text: 'string',
} as const;

/** For a metric that is not a number, `value` is 0 and `text` holds its name or time. */
export function createValueTokens(
  metric: Metric,
  value: MetricValue,
  localizer: Localizer,
): Record<keyof typeof VALUE_TOKEN_TYPES, string | number> {
  const amount = typeof value === 'number' ? value : 0;

  return {
    name: metric.getTitle(localizer),
    value: amount,
    unit: localizer.labels.getUnitLabel(metric.unitLabelId, amount),
    text: joinQuantityParts(formatMetricValue(metric, value, localizer)),
  };
}
