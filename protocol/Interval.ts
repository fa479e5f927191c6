export interface Interval {
  startMs: number;
  endMs: number;
}

export function parseInterval(start: string, end: string): Interval {
  return {startMs: Date.parse(start), endMs: Date.parse(end)};
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
