import type {DataType} from '../../../../protocol/catalog';
import {WORKOUT_ACTIVITIES} from '../../../../protocol/catalog/workoutActivities';
import {HOUR_MS} from '../../../../protocol/durations';
import type {WorkoutValue} from '../../../../protocol/payload';
import type {HealthSample} from '../HealthSource';
import type {ReadContext, SampleChanges} from '../ReadContext';
import {querySamplesInInterval} from '../sampleQueries';
import type {TypeValues} from '../TypeReading';
import {formatInterval, roundToDecimals} from './valueFields';

const FULL_READ_WINDOW_MS = 48 * HOUR_MS;

function createWorkoutValue(
  dataType: DataType,
  sample: HealthSample,
): WorkoutValue {
  if (!sample.workout) {
    throw new Error(
      `The workout sample with startMs ${sample.startMs} has no totals`,
    );
  }
  const {durationSeconds, energyKcal, distanceMeters} = sample.workout;

  // Some sources store 0 for a total that they did not measure.
  const details: WorkoutValue['details'] = {
    durationMinutes: roundToDecimals(durationSeconds / 60, 1),
  };
  if (energyKcal) {
    details.energyKcal = Math.round(energyKcal);
  }
  if (distanceMeters) {
    details.distanceKm = roundToDecimals(distanceMeters / 1000, 2);
  }

  return {
    type: 'workout',
    value: WORKOUT_ACTIVITIES[sample.value] ?? 'other',
    unit: dataType.unit,
    ...formatInterval(sample),
    details,
  };
}

/**
 * Returns each new workout. The last value is always the store's latest workout, which is how the
 * hub learns its current one after a deletion or a back-dated entry.
 */
export async function readWorkouts(
  {healthSource, nowMs, today}: ReadContext,
  dataType: DataType,
  {addedSamples, latestSample, isFullRead}: SampleChanges,
): Promise<TypeValues> {
  const recentSamples = isFullRead
    ? await querySamplesInInterval(healthSource, dataType, {
        startMs: nowMs - FULL_READ_WINDOW_MS,
        endMs: today.endMs,
      })
    : [];

  const latestValue = createWorkoutValue(dataType, latestSample);
  const values = [...addedSamples, ...recentSamples]
    .filter(sample => sample.startMs < today.endMs)
    .sort((first, second) => first.endMs - second.endMs)
    .map(sample => createWorkoutValue(dataType, sample));

  // The queries can return the same workout.
  const earlierValuesByJson = new Map(
    values.map(value => [JSON.stringify(value), value]),
  );
  earlierValuesByJson.delete(JSON.stringify(latestValue));

  return {values: [...earlierValuesByJson.values(), latestValue]};
}
