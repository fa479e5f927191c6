import {SECOND_MS} from '../../protocol/durations';
import {
  containsInstant,
  mergeIntervals,
  type Interval,
} from '../../src/lib/time/intervals';
import {getLocalDay, type LocalDay} from '../../src/lib/time/localTime';

const DEFAULT_DAY_COUNT = 3;

export type TimeBounds = Partial<Interval>;

/** The time to replay. A bound that the options leave open follows from the days that hold records. */
export class ReplayWindow {
  readonly latestEndMs: number;
  /** The last days on which a record was saved, oldest first. */
  private lastDays: LocalDay[] = [];

  constructor(private readonly bounds: TimeBounds) {
    this.latestEndMs = bounds.endMs ?? Infinity;
  }

  addRecordTime(savedAtMs: number): void {
    if (
      savedAtMs < this.getEarliestStartMs() ||
      this.lastDays.some(day => containsInstant(day, savedAtMs))
    ) {
      return;
    }

    this.lastDays = [...this.lastDays, getLocalDay(savedAtMs)]
      .sort((first, second) => first.startMs - second.startMs)
      .slice(-DEFAULT_DAY_COUNT);
  }

  /** Further records can only move the start later than this. */
  getEarliestStartMs(): number {
    return (
      this.bounds.startMs ??
      this.lastDays.at(-DEFAULT_DAY_COUNT)?.startMs ??
      -Infinity
    );
  }

  /** Returns the periods to replay, each including its end. The default days need not be consecutive. */
  getPeriods(): Interval[] {
    const {startMs, endMs} = this.bounds;
    if (startMs !== undefined && endMs !== undefined) {
      return [{startMs, endMs}];
    }

    // An export's times are whole seconds, so a sync at 23:59:59 follows every record of its day.
    const periods = mergeIntervals(this.lastDays).map(period => ({
      startMs: period.startMs,
      endMs: Math.min(period.endMs - SECOND_MS, this.latestEndMs),
    }));

    const lastPeriod = periods.at(-1);
    if (!lastPeriod) {
      throw new Error(
        startMs === undefined
          ? 'No record was saved before --end-time'
          : 'No record was saved after --start-time',
      );
    }
    return startMs === undefined
      ? periods
      : [{startMs, endMs: lastPeriod.endMs}];
  }
}
