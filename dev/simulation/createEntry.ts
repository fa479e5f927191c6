import type {TypeId} from '../../protocol/catalog';
import type {Interval} from '../../src/lib/time/intervals';
import type {SampleEntry} from '../health/HealthEntry';

/** Creates a Watch sample that is saved as it ends. `time` is an interval or an instant. */
export function createEntry(
  typeId: TypeId,
  value: number,
  time: Interval | number,
): SampleEntry {
  const {startMs, endMs} =
    typeof time === 'number' ? {startMs: time, endMs: time} : time;

  return {typeId, value, startMs, endMs, savedAtMs: endMs, sourceName: 'Watch'};
}
