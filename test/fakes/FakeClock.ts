import type {Clock} from '../../src/lib/services/Clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Lets every promise chain run that does not wait for I/O or a timer. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private nowMs: number;
  private timers: Timer[] = [];

  constructor(nowMs: number) {
    this.nowMs = nowMs;
  }

  getNowMs(): number {
    return this.nowMs;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = {dueMs: this.nowMs + delayMs, callback};
    this.timers.push(timer);
    this.timers.sort((first, second) => first.dueMs - second.dueMs);

    return () => {
      this.timers = this.timers.filter(otherTimer => otherTimer !== timer);
    };
  }

  /** Changes the time without firing timers, as happens while a process is suspended. */
  setTime(nowMs: number): void {
    this.nowMs = nowMs;
  }

  /** Fires the timers that become due, in order, and lets promises settle after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await flushPromises();

    while (this.timers[0] && this.timers[0].dueMs <= endMs) {
      const timer = this.timers[0];
      this.timers.shift();
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      timer.callback();
      await flushPromises();
    }
    this.nowMs = endMs;
  }
}
