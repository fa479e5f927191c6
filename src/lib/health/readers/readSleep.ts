import type {DataType} from '../../../../protocol/catalog';
import {HOUR_MS} from '../../../../protocol/durations';
import type {SleepSummary} from '../../../../protocol/payload';
import {computeSleepSummary} from '../../sleep/computeSleepSummary';
import {SLEEP_SAMPLE_STAGES, type SleepSample} from '../../sleep/SleepSample';
import type {ReadContext, SampleChanges} from '../ReadContext';
import {querySamplesInInterval} from '../sampleQueries';
import type {TypeValues} from '../TypeReading';

/** An older night is sent only if it can have changed. */
const MAX_SUMMARY_AGE_MS = 48 * HOUR_MS;

/** The query starts this long before the earliest wake time, so that it cuts off no night that is sent. */
const MAX_NIGHT_DURATION_MS = 24 * HOUR_MS;

/** Returns the nights before `night` that end at or after `earliestWakeMs`, oldest first. */
function computeEarlierNights(
  samples: SleepSample[],
  night: SleepSummary,
  earliestWakeMs: number,
): SleepSummary[] {
  if (Date.parse(night.bedtime) < earliestWakeMs) {
    return [];
  }

  const previousNight = computeSleepSummary(samples, night.nightDate);
  if (!previousNight || Date.parse(previousNight.wakeTime) < earliestWakeMs) {
    return [];
  }
  return [
    ...computeEarlierNights(samples, previousNight, earliestWakeMs),
    previousNight,
  ];
}

/** Returns the earliest instant of the recent days that `changes` concern; `Infinity` if there is none. */
function findFirstChangeMs(
  {today, recentDays}: ReadContext,
  changes: SampleChanges,
): number {
  const [firstDay = today] = recentDays;

  // A deletion has no date, so it can concern any night that the anchored query covers.
  if (changes.hasDeletions) {
    return Math.max(firstDay.startMs, changes.lowerBoundMs);
  }
  return changes.addedSamples
    .filter(({endMs}) => endMs >= firstDay.startMs)
    .reduce((earliestMs, {endMs}) => Math.min(earliestMs, endMs), Infinity);
}

/** Returns the latest night, and the recent nights before it that can have changed. */
export async function readSleep(
  context: ReadContext,
  dataType: DataType,
  changes: SampleChanges,
): Promise<TypeValues> {
  const {healthSource, nowMs, today} = context;
  const firstChangeMs = findFirstChangeMs(context, changes);
  const earliestWakeMs = Math.min(firstChangeMs, nowMs - MAX_SUMMARY_AGE_MS);

  const samples = await querySamplesInInterval(healthSource, dataType, {
    startMs: earliestWakeMs - MAX_NIGHT_DURATION_MS,
    endMs: today.endMs,
  });
  const sleepSamples = samples.flatMap(({value, startMs, endMs}) => {
    const stage = SLEEP_SAMPLE_STAGES[value];
    return stage ? [{stage, startMs, endMs}] : [];
  });

  const sleep = computeSleepSummary(sleepSamples);
  if (!sleep || Date.parse(sleep.wakeTime) < earliestWakeMs) {
    return {values: [], isCurrentValueRemoved: changes.hasDeletions};
  }

  const earlierNights = computeEarlierNights(
    sleepSamples,
    sleep,
    firstChangeMs,
  );
  return {values: [], sleep, earlierNights};
}
