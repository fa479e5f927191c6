import type {TypeId} from '../../protocol/catalog';
import {DAY_MS} from '../../protocol/durations';
import type {HealthEntry, SampleEntry} from '../health/HealthEntry';
import type {ReplayWindow} from './ReplayWindow';

/** A sync reads the 7 days before its own, and the night before those. */
const LOOKBACK_MS = 9 * DAY_MS;

const MIN_PRUNE_LENGTH = 10_000;

function isLaterSample(entry: SampleEntry, other: SampleEntry): boolean {
  return entry.endMs === other.endMs
    ? entry.savedAtMs >= other.savedAtMs
    : entry.endMs > other.endMs;
}

/**
 * Keeps the entries that a sync within `window` can read: those of the window and the days before
 * it, and the latest older sample of each type. Entries can arrive in any order.
 */
export class EntryBuffer {
  private entries: HealthEntry[] = [];
  private readonly latestOldSamples = new Map<TypeId, SampleEntry>();
  private pruneLength = MIN_PRUNE_LENGTH;

  constructor(private readonly window: ReplayWindow) {}

  addEntry(entry: HealthEntry): void {
    if (entry.savedAtMs > this.window.latestEndMs) {
      return;
    }

    this.window.addRecordTime(entry.savedAtMs);
    this.entries.push(entry);
    if (this.entries.length >= this.pruneLength) {
      this.pruneEntries();
    }
  }

  getEntries(): HealthEntry[] {
    this.pruneEntries();
    return [...this.latestOldSamples.values(), ...this.entries];
  }

  private pruneEntries(): void {
    const startMs = this.window.getEarliestStartMs();
    const recentEntries: HealthEntry[] = [];

    for (const entry of this.entries) {
      const endMs = 'typeId' in entry ? entry.endMs : entry.savedAtMs;
      if (entry.savedAtMs >= startMs || endMs >= startMs - LOOKBACK_MS) {
        recentEntries.push(entry);
      } else if ('typeId' in entry) {
        this.retainIfLatest(entry);
      }
    }

    // Doubling the limit keeps the total work linear.
    this.entries = recentEntries;
    this.pruneLength = Math.max(2 * recentEntries.length, MIN_PRUNE_LENGTH);
  }

  private retainIfLatest(entry: SampleEntry): void {
    const latestSample = this.latestOldSamples.get(entry.typeId);
    if (!latestSample || isLaterSample(entry, latestSample)) {
      this.latestOldSamples.set(entry.typeId, entry);
    }
  }
}
