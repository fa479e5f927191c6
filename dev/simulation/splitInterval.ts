import type {Interval} from '../../src/lib/time/intervals';

/** Returns the consecutive intervals of `durationMs` that fit into `interval`. */
export function splitInterval(
  {startMs, endMs}: Interval,
  durationMs: number,
): Interval[] {
  return Array.from(
    {length: Math.floor((endMs - startMs) / durationMs)},
    (_, index) => ({
      startMs: startMs + index * durationMs,
      endMs: startMs + (index + 1) * durationMs,
    }),
  );
}
