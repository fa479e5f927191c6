import type {DataType} from '../../../../protocol/catalog';
import {HOUR_MS} from '../../../../protocol/durations';
import {computeSleepSummary} from '../../sleep/computeSleepSummary';
import {SLEEP_SAMPLE_STAGES} from '../../sleep/SleepSample';
import type {ReadContext, SampleChanges} from '../ReadContext';
import {querySamplesInInterval} from '../sampleQueries';
import type {TypeValues} from '../TypeReading';

const QUERY_WINDOW_MS = 72 * HOUR_MS;

/** The query window may have cut off the start of an older night. */
const MAX_SUMMARY_AGE_MS = 48 * HOUR_MS;

export async function readSleep(
  {healthSource, nowMs, today}: ReadContext,
  dataType: DataType,
  {hasDeletions}: SampleChanges,
): Promise<TypeValues> {
  const samples = await querySamplesInInterval(healthSource, dataType, {
    startMs: nowMs - QUERY_WINDOW_MS,
    endMs: today.endMs,
  });
  const sleepSamples = samples.flatMap(({value, startMs, endMs}) => {
    const stage = SLEEP_SAMPLE_STAGES[value];
    return stage ? [{stage, startMs, endMs}] : [];
  });

  const sleep = computeSleepSummary(sleepSamples);
  if (!sleep || nowMs - Date.parse(sleep.wakeTime) > MAX_SUMMARY_AGE_MS) {
    return {values: [], isCurrentValueRemoved: hasDeletions};
  }
  return {values: [], sleep};
}
