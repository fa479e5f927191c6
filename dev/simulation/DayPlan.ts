import dayjs from 'dayjs';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import type {RandomGenerator} from 'pure-rand/types/RandomGenerator';

import {DAY_MS, MINUTE_MS} from '../../protocol/durations';
import type {Interval} from '../../src/lib/time/intervals';
import type {LocalDay} from '../../src/lib/time/localTime';

/** The simulated person's schedule for one date, and a random generator that is seeded with that date. */
export class DayPlan {
  /** The number of days since 1970-01-01. */
  readonly dayNumber: number;
  /** The night that ends on this date. */
  readonly night: Interval;
  /** Null on every other day. */
  readonly run: Interval | null;
  private readonly generator: RandomGenerator;

  constructor(readonly day: LocalDay) {
    this.dayNumber = Date.parse(day.date) / DAY_MS;
    this.generator = mersenne(this.dayNumber);

    this.night = {
      startMs: day.startMs - this.generateInteger(25, 80) * MINUTE_MS,
      endMs: this.getTimeMs('06:30') + this.generateInteger(0, 45) * MINUTE_MS,
    };

    const runStartMs = this.getTimeMs('17:30');
    const runEndMs = runStartMs + this.generateInteger(26, 42) * MINUTE_MS;
    this.run =
      this.dayNumber % 2 === 0 ? {startMs: runStartMs, endMs: runEndMs} : null;
  }

  /** Returns the instant of a local `HH:mm` on this date. */
  getTimeMs(localTime: string): number {
    return dayjs(`${this.day.date}T${localTime}`).valueOf();
  }

  generateInteger(minimum: number, maximum: number): number {
    return uniformInt(this.generator, minimum, maximum);
  }

  generateNumber(minimum: number, maximum: number): number {
    return minimum + uniformFloat64(this.generator) * (maximum - minimum);
  }
}
