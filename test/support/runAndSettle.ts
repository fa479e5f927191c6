import {act} from '@testing-library/react-native';

import {flushPromises} from '../fakes/FakeClock';

// Navigation, lists and toasts start timers of their own. `flushPromises` needs the real task queues.
jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']});

/** Longer than a tab change or a list's layout, and shorter than a toast. */
const SETTLE_DURATION_MS = 200;

/** Runs `operation`, and then everything that it starts and that does not wait for the app's clock. */
export async function runAndSettle(operation = () => {}) {
  await act(async () => {
    await operation();
    await flushPromises();
  });
  // Effects start when the first `act` ends, and can start promises of their own.
  await act(async () => {
    jest.advanceTimersByTime(SETTLE_DURATION_MS);
    await flushPromises();
  });
}
