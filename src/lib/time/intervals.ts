import {hasOverlap, type Interval} from '../../../protocol/Interval';

export {hasOverlap, type Interval};

/** Consecutive intervals, and the span from the first one's start to the last one's end. */
export interface IntervalCluster extends Interval {
  intervals: Interval[];
}

/** Returns the union of `intervals` as disjoint intervals in time order. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const mergedIntervals: Interval[] = [];

  for (const {startMs, endMs} of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startMs <= lastInterval.endMs) {
      lastInterval.endMs = Math.max(lastInterval.endMs, endMs);
    } else {
      mergedIntervals.push({startMs, endMs});
    }
  }
  return mergedIntervals;
}

/** Groups the union of `intervals` in time order. A gap of `minimumGapMs` or more starts a new cluster. */
export function clusterIntervals(
  intervals: readonly Interval[],
  minimumGapMs: number,
): IntervalCluster[] {
  const clusters: IntervalCluster[] = [];

  for (const interval of mergeIntervals(intervals)) {
    const lastCluster = clusters.at(-1);
    if (lastCluster && interval.startMs - lastCluster.endMs < minimumGapMs) {
      lastCluster.endMs = interval.endMs;
      lastCluster.intervals.push(interval);
    } else {
      clusters.push({...interval, intervals: [interval]});
    }
  }
  return clusters;
}

export function containsInstant(interval: Interval, epochMs: number): boolean {
  return interval.startMs <= epochMs && epochMs < interval.endMs;
}

/** Returns the parts of `intervals` that lie within `bounds`. */
export function clipIntervals(
  intervals: readonly Interval[],
  bounds: Interval,
): Interval[] {
  return intervals
    .filter(interval => hasOverlap(interval, bounds))
    .map(interval => ({
      startMs: Math.max(interval.startMs, bounds.startMs),
      endMs: Math.min(interval.endMs, bounds.endMs),
    }));
}

/** Returns the time that `intervals` cover, with overlaps counted once. */
export function getUnionDurationMs(intervals: readonly Interval[]): number {
  return mergeIntervals(intervals).reduce(
    (totalMs, {startMs, endMs}) => totalMs + (endMs - startMs),
    0,
  );
}
