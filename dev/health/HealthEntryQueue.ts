import type {FakeHealthSource} from '../../test/fakes/health/FakeHealthSource';
import type {HealthEntry} from './HealthEntry';

/** Saves entries to a health store in the order of `savedAtMs`, and in insertion order on a tie. */
export class HealthEntryQueue<Entry extends HealthEntry> {
  private entries: Entry[] = [];
  private nextIndex = 0;

  constructor(private readonly healthSource: FakeHealthSource) {}

  enqueueEntries(entries: readonly Entry[]): void {
    this.entries = [...this.entries.slice(this.nextIndex), ...entries].sort(
      (first, second) => first.savedAtMs - second.savedAtMs,
    );
    this.nextIndex = 0;
  }

  /** Saves and returns the entries that are due at `nowMs`. */
  saveDueEntries(nowMs: number): Entry[] {
    const startIndex = this.nextIndex;

    let entry = this.entries[this.nextIndex];
    while (entry && entry.savedAtMs <= nowMs) {
      this.saveEntry(entry);
      entry = this.entries[++this.nextIndex];
    }
    return this.entries.slice(startIndex, this.nextIndex);
  }

  private saveEntry(entry: HealthEntry): void {
    if ('summary' in entry) {
      this.healthSource.setActivitySummary(entry.summary);
    } else {
      this.healthSource.addSample(entry.typeId, entry);
    }
  }
}
