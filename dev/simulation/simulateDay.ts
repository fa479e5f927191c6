import type {LocalDay} from '../../src/lib/time/localTime';
import type {SampleEntry} from '../health/HealthEntry';
import {DayPlan} from './DayPlan';
import {simulateActivity} from './simulateActivity';
import {simulateHeartRate} from './simulateHeartRate';
import {simulateRoutine} from './simulateRoutine';
import {simulateRun} from './simulateRun';
import {simulateSleep} from './simulateSleep';

/** Returns the samples that are saved on `day`. The same date always gives the same samples. */
export function simulateDay(day: LocalDay): SampleEntry[] {
  const plan = new DayPlan(day);

  return [
    ...simulateSleep(plan),
    ...simulateHeartRate(plan),
    ...simulateActivity(plan),
    ...simulateRoutine(plan),
    ...(plan.run ? simulateRun(plan.run) : []),
  ];
}
