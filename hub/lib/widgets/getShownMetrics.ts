import {getMetric, METRICS} from '../metrics';
import type {Metric} from '../metrics/Metric';
import type {WidgetContext} from './WidgetContext';

const PREFERRED_METRICS = [
  'heartRate',
  'stepCount',
  'sleep',
  'activeEnergyBurned',
  'workout',
].map(getMetric);

/** Returns the user's choice or, without one, each shared type's main metric. */
export function getShownMetrics({
  snapshot,
  selectedMetrics,
}: WidgetContext): readonly Metric[] {
  if (selectedMetrics.length > 0) {
    return selectedMetrics;
  }

  return [...new Set([...PREFERRED_METRICS, ...METRICS])].filter(
    metric => metric.id === metric.typeId && snapshot.isShared(metric),
  );
}
