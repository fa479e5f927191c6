import {CATEGORY_COLORS} from '../../protocol/dataColors';
import {getMetric, METRICS} from '../metrics';
import {isEmptyTotal, type Metric} from '../metrics/Metric';
import type {HealthSnapshot, Reading} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';
import type {EmptyContent, Heading} from './WidgetModel';

const PREFERRED_METRICS = [
  'heartRate',
  'stepCount',
  'sleep',
  'activeEnergyBurned',
  'workout',
].map(getMetric);

export interface WidgetContext {
  snapshot: HealthSnapshot;
  localizer: Localizer;
  /** The metrics that the user chose in the widget's settings. */
  selectedMetrics: readonly Metric[];
}

/** Returns the user's choice or, without one, each type's main metric that has a value. */
export function getShownMetrics({
  snapshot,
  selectedMetrics,
}: WidgetContext): readonly Metric[] {
  if (selectedMetrics.length > 0) {
    return selectedMetrics;
  }

  return [...new Set([...PREFERRED_METRICS, ...METRICS])].filter(
    metric => metric.id === metric.typeId && snapshot.getReading(metric),
  );
}

export function createHeading(metric: Metric, localizer: Localizer): Heading {
  return {
    title: metric.getTitle(localizer),
    icon: metric.icon,
    color: CATEGORY_COLORS[metric.category],
  };
}

export function formatReadingAge(
  metric: Metric,
  reading: Reading,
  localizer: Localizer,
): string {
  return isEmptyTotal(metric, reading.value)
    ? localizer.translate('widgets.today')
    : localizer.formatAge(reading.ageMs);
}

/** Names the type to share if the widget is about one `metric`. */
export function createNoDataContent(
  {snapshot, localizer}: WidgetContext,
  metric?: Metric,
): EmptyContent {
  const {translate, labels} = localizer;

  if (snapshot.lastSyncAtMs === null) {
    return {
      kind: 'empty',
      message: translate('widgets.notConnected.message'),
      remedy: translate('widgets.notConnected.remedy'),
    };
  }

  return {
    kind: 'empty',
    message: translate('widgets.noData.message'),
    remedy: metric
      ? translate('widgets.noData.typeRemedy', {
          name: labels.getTypeName(metric.typeId),
        })
      : translate('widgets.noData.remedy'),
  };
}
