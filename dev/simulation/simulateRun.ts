import {MINUTE_MS} from '../../protocol/durations';
import type {Interval} from '../../src/lib/time/intervals';
import type {SampleEntry} from '../health/HealthEntry';
import {createEntry} from './createEntry';

/** `HKWorkoutActivityType.running` */
const RUNNING_ACTIVITY = 37;

const SPEED_METERS_PER_SECOND = 2.85;
const STEPS_PER_MINUTE = 164;
const ENERGY_PER_MINUTE_KCAL = 9.6;

/** A running workout, and what it adds to the day's totals. */
export function simulateRun(run: Interval): SampleEntry[] {
  const minutes = (run.endMs - run.startMs) / MINUTE_MS;
  const workout = {
    durationSeconds: minutes * 60,
    energyKcal: minutes * ENERGY_PER_MINUTE_KCAL,
    distanceMeters: minutes * 60 * SPEED_METERS_PER_SECOND,
  };

  return [
    {...createEntry('workout', RUNNING_ACTIVITY, run), workout},
    createEntry('stepCount', minutes * STEPS_PER_MINUTE, run),
    createEntry('distanceWalkingRunning', workout.distanceMeters, run),
    createEntry('activeEnergyBurned', workout.energyKcal, run),
    createEntry('appleExerciseTime', minutes, run),
    createEntry('runningSpeed', SPEED_METERS_PER_SECOND, run),
  ];
}
