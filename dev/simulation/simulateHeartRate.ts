import {MINUTE_MS} from '../../protocol/durations';
import {containsInstant} from '../../src/lib/time/intervals';
import type {SampleEntry} from '../health/HealthEntry';
import {createEntry} from './createEntry';
import type {DayPlan} from './DayPlan';
import {splitInterval} from './splitInterval';

const SAMPLING_INTERVAL_MS = 5 * MINUTE_MS;

function generateHeartRate(plan: DayPlan, timeMs: number): number {
  if (plan.run && containsInstant(plan.run, timeMs)) {
    return plan.generateInteger(138, 164);
  }

  const isAsleep =
    timeMs < plan.night.endMs || timeMs > plan.getTimeMs('23:00');
  return isAsleep ? plan.generateInteger(49, 58) : plan.generateInteger(62, 88);
}

export function simulateHeartRate(plan: DayPlan): SampleEntry[] {
  return splitInterval(plan.day, SAMPLING_INTERVAL_MS).map(({startMs}) =>
    createEntry('heartRate', generateHeartRate(plan, startMs), startMs),
  );
}
