import dayjs from 'dayjs';
import {useSyncExternalStore} from 'react';

import type {Clock} from '../../src/lib/services/Clock';
import type {Unsubscribe} from '../../src/lib/services/Unsubscribe';

const REFRESH_INTERVAL_MS = 500;

function subscribeToRefreshes(listener: () => void): Unsubscribe {
  const timerId = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timerId);
}

/** Returns the current time of `clock` in a Day.js `format`. */
export function useFormattedTime(clock: Clock, format: string): string {
  return useSyncExternalStore(subscribeToRefreshes, () =>
    dayjs(clock.getNowMs()).format(format),
  );
}
