import type {Clock} from '../../../protocol/Clock';

export type {Clock};

export const systemClock: Clock = {
  getNowMs: () => Date.now(),

  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
