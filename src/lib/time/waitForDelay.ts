import type {Clock} from '../services/Clock';

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }

  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(delayMs, resolve);
    signal.addEventListener('abort', () => {
      cancelTimer();
      resolve();
    });
  });
}
