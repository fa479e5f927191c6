import type {WorkoutValue} from '../../protocol/payload';
import {createTypeMetric, type Metric} from './Metric';

function createWorkoutMetric(
  partName: keyof WorkoutValue['details'],
  display: Pick<Metric, 'unitLabelId' | 'decimals' | 'icon'>,
): Metric {
  return {
    ...createTypeMetric('workout'),
    ...display,
    id: `workout_${partName}`,
    valueKind: 'number',
    getTitle: localizer => localizer.translate(`metrics.workout.${partName}`),
    readValue: record =>
      record.type === 'workout' ? (record.details[partName] ?? null) : null,
  };
}

export const WORKOUT_METRICS: readonly Metric[] = [
  {
    ...createTypeMetric('workout'),
    getTitle: localizer => localizer.translate('metrics.workout.activity'),
  },
  createWorkoutMetric('durationMinutes', {
    unitLabelId: 'minutes',
    decimals: 0,
    icon: 'timer',
  }),
  createWorkoutMetric('energyKcal', {
    unitLabelId: 'kilocalories',
    decimals: 0,
    icon: 'flame',
  }),
  createWorkoutMetric('distanceKm', {
    unitLabelId: 'kilometers',
    decimals: 2,
    icon: 'route',
  }),
];
