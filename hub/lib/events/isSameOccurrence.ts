import {hasOverlap, type Interval} from '../../protocol/Interval';

/** Whether two intervals describe one night, workout or measurement. An instant matches its own copy. */
export function isSameOccurrence(left: Interval, right: Interval): boolean {
  return left.startMs === right.startMs || hasOverlap(left, right);
}
