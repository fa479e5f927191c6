import type {TypeId} from '../../protocol/catalog';
import type {ActivitySummary} from '../../src/lib/health/HealthSource';
import {getLocalDay} from '../../src/lib/time/localTime';
import type {SampleEntry} from '../health/HealthEntry';

/** Returns the rings that the Watch shows at `timeMs`. */
export function computeActivitySummary(
  entries: readonly SampleEntry[],
  timeMs: number,
): ActivitySummary {
  const day = getLocalDay(timeMs);
  const findEntries = (typeId: TypeId) =>
    entries.filter(
      entry =>
        entry.typeId === typeId &&
        entry.startMs >= day.startMs &&
        entry.savedAtMs <= timeMs,
    );
  const sumValues = (typeId: TypeId) =>
    findEntries(typeId).reduce((total, entry) => total + entry.value, 0);

  return {
    date: day.date,
    moveMode: 'activeEnergy',
    activeEnergyKcal: {value: sumValues('activeEnergyBurned'), goal: 500},
    moveMinutes: {value: 0, goal: 0},
    exerciseMinutes: {value: sumValues('appleExerciseTime'), goal: 30},
    standHours: {value: findEntries('appleStandHour').length, goal: 12},
    isPaused: false,
  };
}
