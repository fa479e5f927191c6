import type {TypeId} from '../../protocol/catalog';
import {getLocalDay, type LocalDay} from '../../src/lib/time/localTime';
import type {FakeHealthSource} from '../../test/fakes/health/FakeHealthSource';
import type {SampleEntry} from '../health/HealthEntry';
import {HealthEntryQueue} from '../health/HealthEntryQueue';
import {computeActivitySummary} from './computeActivitySummary';
import {simulateDay} from './simulateDay';

export const HISTORY_DAY_COUNT = 7;

/**
 * Fills a health store, from a week before `startedAtMs` on. The same `startedAtMs` and
 * `addedEntries` give the same insertion order, so the app's anchors stay valid after a reload.
 */
export class SimulatedHealth {
  /** The samples that the user added, oldest first. */
  readonly addedEntries: SampleEntry[] = [];
  private readonly queue: HealthEntryQueue<SampleEntry>;
  private readonly changedTypeIds = new Set<TypeId>();
  private nextDay: LocalDay;

  constructor(
    private readonly healthSource: FakeHealthSource,
    startedAtMs: number,
  ) {
    this.queue = new HealthEntryQueue(healthSource);
    this.nextDay = getLocalDay(startedAtMs, -HISTORY_DAY_COUNT);
  }

  /** Saves each entry after the simulated samples that are due at its `savedAtMs`. */
  addEntries(entries: readonly SampleEntry[]): void {
    for (const entry of entries) {
      this.saveSimulatedEntries(entry.savedAtMs);

      this.healthSource.addSample(entry.typeId, entry);
      this.addedEntries.push(entry);
      this.changedTypeIds.add(entry.typeId);
    }
  }

  /** Brings the store up to `nowMs`. Returns the types that changed since the previous call. */
  advanceTo(nowMs: number): TypeId[] {
    this.saveSimulatedEntries(nowMs);
    this.saveActivitySummary(nowMs);

    const typeIds = [...this.changedTypeIds];
    this.changedTypeIds.clear();
    return typeIds;
  }

  /** Returns the added entries, and the simulated ones of the date of `timeMs` and the next, saved or not. */
  getKnownEntries(timeMs: number): SampleEntry[] {
    return [
      ...this.addedEntries,
      ...simulateDay(getLocalDay(timeMs)),
      ...simulateDay(getLocalDay(timeMs, 1)),
    ];
  }

  private saveActivitySummary(timeMs: number): void {
    this.healthSource.setActivitySummary(
      computeActivitySummary(this.getKnownEntries(timeMs), timeMs),
    );
  }

  private saveSimulatedEntries(nowMs: number): void {
    while (this.nextDay.startMs <= nowMs) {
      // The previous date keeps the rings of its last instant.
      this.saveActivitySummary(this.nextDay.startMs - 1);

      this.queue.enqueueEntries(simulateDay(this.nextDay));
      this.nextDay = getLocalDay(this.nextDay.startMs, 1);
    }

    for (const {typeId} of this.queue.saveDueEntries(nowMs)) {
      this.changedTypeIds.add(typeId);
    }
  }
}
