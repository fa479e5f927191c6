import {systemClock, type Clock} from '../../src/lib/services/Clock';

/** A running clock that can be set to another time. Its timers keep their due times. */
export class OffsetClock implements Clock {
  private readonly timerSchedulers = new Set<() => void>();

  constructor(
    private offsetMs: number,
    private readonly baseClock: Clock = systemClock,
  ) {}

  getNowMs(): number {
    return this.baseClock.getNowMs() + this.offsetMs;
  }

  setOffsetMs(offsetMs: number): void {
    this.offsetMs = offsetMs;
    for (const scheduleTimer of this.timerSchedulers) {
      scheduleTimer();
    }
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const dueMs = this.getNowMs() + delayMs;
    let cancelBaseTimer: (() => void) | undefined;

    const scheduleTimer = () => {
      cancelBaseTimer?.();
      cancelBaseTimer = this.baseClock.startTimer(
        Math.max(dueMs - this.getNowMs(), 0),
        () => {
          this.timerSchedulers.delete(scheduleTimer);
          callback();
        },
      );
    };
    this.timerSchedulers.add(scheduleTimer);
    scheduleTimer();

    return () => {
      this.timerSchedulers.delete(scheduleTimer);
      cancelBaseTimer?.();
    };
  }
}
