import {HOUR_MS, MINUTE_MS} from '../../protocol/durations';
import type {Interval} from '../../src/lib/time/intervals';
import type {SampleEntry} from '../health/HealthEntry';
import {createEntry} from './createEntry';
import type {DayPlan} from './DayPlan';
import {splitInterval} from './splitInterval';

const SAMPLING_INTERVAL_MS = 10 * MINUTE_MS;
const WALK_START_TIMES = ['08:10', '12:40'];
const STEP_LENGTH_METERS = 0.74;
const ENERGY_PER_STEP_KCAL = 0.045;

/** `HKCategoryValueAppleStandHour.stood` */
const STOOD_VALUE = 0;

function simulateMovement(plan: DayPlan, interval: Interval): SampleEntry[] {
  const isWalk = WALK_START_TIMES.some(
    time => plan.getTimeMs(time) === interval.startMs,
  );
  const stepCount = isWalk
    ? plan.generateInteger(900, 1200)
    : plan.generateInteger(5, 60 + (plan.dayNumber % 5) * 15);
  const energyKcal = 1 + stepCount * ENERGY_PER_STEP_KCAL;

  // The iPhone counts the same steps, except while it lies on a desk.
  const phoneStepCount = Math.round(stepCount * plan.generateNumber(0.7, 0.98));

  const entries = [
    createEntry('stepCount', stepCount, interval),
    {
      ...createEntry('stepCount', phoneStepCount, interval),
      sourceName: 'iPhone',
    },
    createEntry(
      'distanceWalkingRunning',
      stepCount * STEP_LENGTH_METERS,
      interval,
    ),
    createEntry('activeEnergyBurned', energyKcal, interval),
  ];
  if (isWalk) {
    entries.push(
      createEntry('appleExerciseTime', plan.generateInteger(7, 10), interval),
      createEntry('flightsClimbed', plan.generateInteger(1, 5), interval),
      createEntry('timeInDaylight', 10, interval),
    );
  }
  return entries;
}

/** Everyday movement. It closes the stand ring by 20:00, and never the exercise ring. */
export function simulateActivity(plan: DayPlan): SampleEntry[] {
  const activeHours = {
    startMs: plan.getTimeMs('07:20'),
    endMs: plan.getTimeMs('22:20'),
  };

  return [
    ...splitInterval(activeHours, SAMPLING_INTERVAL_MS).flatMap(interval =>
      simulateMovement(plan, interval),
    ),
    ...splitInterval(activeHours, HOUR_MS).flatMap(hour => [
      createEntry('appleStandHour', STOOD_VALUE, hour),
      createEntry('appleStandTime', plan.generateInteger(3, 12), hour),
    ]),
    ...splitInterval(plan.day, HOUR_MS).map(hour =>
      createEntry('basalEnergyBurned', plan.generateNumber(58, 64), hour),
    ),
  ];
}
