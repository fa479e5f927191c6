import {MINUTE_MS} from '../../protocol/durations';
import {
  SLEEP_SAMPLE_STAGES,
  type SleepSample,
} from '../../src/lib/sleep/SleepSample';
import type {SampleEntry} from '../health/HealthEntry';
import {createEntry} from './createEntry';
import type {DayPlan} from './DayPlan';

const SLEEP_CYCLE = [
  {stage: 'core', minimumMinutes: 25, maximumMinutes: 40},
  {stage: 'deep', minimumMinutes: 8, maximumMinutes: 24},
  {stage: 'core', minimumMinutes: 15, maximumMinutes: 30},
  {stage: 'rem', minimumMinutes: 14, maximumMinutes: 32},
  {stage: 'awake', minimumMinutes: 1, maximumMinutes: 6},
] as const;

/** The Watch's stages and the iPhone's time in bed, all saved on waking. */
export function simulateSleep(plan: DayPlan): SampleEntry[] {
  const {night} = plan;
  const inBedMs = night.startMs - plan.generateInteger(6, 20) * MINUTE_MS;
  const samples: SleepSample[] = [
    {stage: 'inBed', startMs: inBedMs, endMs: night.endMs},
  ];

  let startMs = night.startMs;
  while (startMs < night.endMs) {
    for (const {stage, minimumMinutes, maximumMinutes} of SLEEP_CYCLE) {
      const minutes = plan.generateInteger(minimumMinutes, maximumMinutes);
      const endMs = Math.min(startMs + minutes * MINUTE_MS, night.endMs);
      samples.push({stage, startMs, endMs});
      startMs = endMs;
    }
  }

  return samples
    .filter(sample => sample.endMs > sample.startMs)
    .map(sample => ({
      ...createEntry(
        'sleep',
        SLEEP_SAMPLE_STAGES.indexOf(sample.stage),
        sample,
      ),
      savedAtMs: night.endMs,
      sourceName: sample.stage === 'inBed' ? 'iPhone' : 'Watch',
    }));
}
