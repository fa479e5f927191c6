import dayjs from 'dayjs';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../protocol/durations';
import {
  SLEEP_STAGES,
  type SleepStage,
  type SleepSummary,
} from '../../../protocol/payload';
import {
  clipIntervals,
  clusterIntervals,
  getUnionDurationMs,
  hasOverlap,
  type Interval,
} from '../time/intervals';
import {formatLocalDate, formatLocalTimestamp} from '../time/localTime';
import type {SleepSample} from './SleepSample';

/** A shorter interruption does not end a night. */
const CLUSTER_GAP_MS = 60 * MINUTE_MS;

/** Sleep that ends after noon and is shorter than this is a nap. */
const NAP_LIMIT_MS = 3 * HOUR_MS;

/** Where sources disagree about an instant, the first of these stages wins. */
const STAGES_BY_PRIORITY: readonly SleepStage[] = [
  'deep',
  'rem',
  'core',
  'unspecified',
];

interface Night extends Interval {
  date: string;
  asleepMs: number;
}

function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

/** Real health stores contain samples without a duration and samples that last for days. */
function hasValidDuration({startMs, endMs}: SleepSample): boolean {
  return endMs > startMs && endMs - startMs <= DAY_MS;
}

function filterByStage(
  samples: readonly SleepSample[],
  stages: readonly SleepSample['stage'][],
): SleepSample[] {
  return samples.filter(sample => stages.includes(sample.stage));
}

/** Returns the time that `asleepIntervals` cover and `awakeIntervals` do not. */
function getAsleepMs(
  asleepIntervals: readonly Interval[],
  awakeIntervals: readonly Interval[],
): number {
  return (
    getUnionDurationMs([...asleepIntervals, ...awakeIntervals]) -
    getUnionDurationMs(awakeIntervals)
  );
}

function isNap(endMs: number, asleepMs: number): boolean {
  return (
    asleepMs < NAP_LIMIT_MS &&
    dayjs(endMs).startOf('day').hour(12).isBefore(endMs)
  );
}

/** Of the last date on which a night ends, returns the one with the most sleep; the later one wins a tie. */
function findMainNight(
  samples: readonly SleepSample[],
  beforeDate?: string,
): Night | null {
  const clusters = clusterIntervals(
    filterByStage(samples, SLEEP_STAGES),
    CLUSTER_GAP_MS,
  );
  const awakeSamples = filterByStage(samples, ['awake']);
  let mainNight: Night | null = null;

  for (const {startMs, endMs, intervals} of clusters.reverse()) {
    const date = formatLocalDate(endMs);
    if (beforeDate !== undefined && date >= beforeDate) {
      continue;
    }
    if (mainNight && date !== mainNight.date) {
      break;
    }

    const asleepMs = getAsleepMs(
      intervals,
      clipIntervals(awakeSamples, {startMs, endMs}),
    );
    if (asleepMs > (mainNight?.asleepMs ?? 0) && !isNap(endMs, asleepMs)) {
      mainNight = {startMs, endMs, date, asleepMs};
    }
  }
  return mainNight;
}

/**
 * Each stage gets the time that it adds to the stages of higher priority. Rounding the running
 * total, and not each stage, makes the stages sum exactly to the rounded time asleep.
 */
function computeStageMinutes(
  nightSamples: readonly SleepSample[],
  awakeIntervals: readonly Interval[],
): SleepSummary['stages'] {
  const stageMinutes = {core: 0, deep: 0, rem: 0, unspecified: 0};
  let previousTotalMinutes = 0;

  for (const [index, stage] of STAGES_BY_PRIORITY.entries()) {
    const countedSamples = filterByStage(
      nightSamples,
      STAGES_BY_PRIORITY.slice(0, index + 1),
    );
    const totalMinutes = roundToMinutes(
      getAsleepMs(countedSamples, awakeIntervals),
    );

    stageMinutes[stage] = totalMinutes - previousTotalMinutes;
    previousTotalMinutes = totalMinutes;
  }
  return stageMinutes;
}

/**
 * Summarizes the most recent main night, with days in the phone's time zone.
 * @param samples Sleep samples of all sources, in any order. They may overlap.
 * @param beforeDate If given, only nights that end before this `YYYY-MM-DD` count.
 * @returns null if the samples hold no sleep other than naps.
 */
export function computeSleepSummary(
  samples: readonly SleepSample[],
  beforeDate?: string,
): SleepSummary | null {
  const validSamples = samples.filter(hasValidDuration);
  const night = findMainNight(validSamples, beforeDate);
  if (!night) {
    return null;
  }

  const nightSamples = validSamples.filter(sample => hasOverlap(sample, night));
  const awakeIntervals = clipIntervals(
    filterByStage(nightSamples, ['awake']),
    night,
  );
  const inBedIntervals = clusterIntervals(
    filterByStage(validSamples, ['inBed']),
    CLUSTER_GAP_MS,
  )
    .filter(cluster => hasOverlap(cluster, night))
    .flatMap(cluster => cluster.intervals);
  const bedtimeMs = Math.min(
    night.startMs,
    inBedIntervals[0]?.startMs ?? Infinity,
  );

  return {
    nightDate: night.date,
    asleepMinutes: roundToMinutes(night.asleepMs),
    inBedMinutes: roundToMinutes(getUnionDurationMs(inBedIntervals)),
    awakeMinutes: roundToMinutes(getUnionDurationMs(awakeIntervals)),
    bedtime: formatLocalTimestamp(bedtimeMs),
    wakeTime: formatLocalTimestamp(night.endMs),
    stages: computeStageMinutes(nightSamples, awakeIntervals),
  };
}
