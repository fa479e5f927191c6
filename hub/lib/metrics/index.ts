import {DATA_TYPES, type TypeId} from '../../protocol/catalog';
import {createTypeMetric, type Metric} from './Metric';
import {RING_METRICS} from './ringMetrics';
import {SLEEP_METRICS} from './sleepMetrics';
import {WORKOUT_METRICS} from './workoutMetrics';

const STRUCTURED_TYPE_METRICS: Partial<Record<TypeId, readonly Metric[]>> = {
  activityRings: RING_METRICS,
  sleep: SLEEP_METRICS,
  workout: WORKOUT_METRICS,
};

const METRICS_BY_TYPE_ID: ReadonlyMap<TypeId, readonly Metric[]> = new Map(
  DATA_TYPES.map(({typeId}) => [
    typeId,
    STRUCTURED_TYPE_METRICS[typeId] ?? [createTypeMetric(typeId)],
  ]),
);

/** Every metric, in the catalog's order. */
export const METRICS: readonly Metric[] = [
  ...METRICS_BY_TYPE_ID.values(),
].flat();

const METRICS_BY_ID: ReadonlyMap<string, Metric> = new Map(
  METRICS.map(metric => [metric.id, metric]),
);

export function getTypeMetrics(typeId: TypeId): readonly Metric[] {
  return METRICS_BY_TYPE_ID.get(typeId) ?? [];
}

export function getMetric(metricId: string): Metric {
  const metric = METRICS_BY_ID.get(metricId);
  if (!metric) {
    throw new Error(`METRICS has no entry with id "${metricId}"`);
  }
  return metric;
}

/** Avoids the prefix `measure_`, for which Homey adds threshold cards that ignore a value's age. */
export function getCapabilityId(metric: Metric): string {
  return `health_${metric.id}`;
}
