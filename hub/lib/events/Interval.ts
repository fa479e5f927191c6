export interface Interval {
  startMs: number;
  endMs: number;
}

export function parseInterval(start: string, end: string): Interval {
  return {startMs: Date.parse(start), endMs: Date.parse(end)};
}

/** Adjacent intervals do not overlap. An interval without duration overlaps its own copy. */
export function isOverlapping(left: Interval, right: Interval): boolean {
  return (
    left.startMs === right.startMs ||
    (left.startMs < right.endMs && right.startMs < left.endMs)
  );
}
