import {isEmptyTotal, type Metric} from '../metrics/Metric';
import type {Reading} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';

export function formatReadingAge(
  metric: Metric,
  reading: Reading,
  localizer: Localizer,
): string {
  return isEmptyTotal(metric, reading.value)
    ? localizer.translate('widgets.today')
    : localizer.formatAge(reading.ageMs);
}
