import {DAY_MS} from '../../protocol/durations';
import {MAX_CLOCK_SKEW_MS} from '../../protocol/timestamps';
import type {HubState} from '../state/HubState';
import type {PhoneTime} from '../state/phoneTime';

/** The range and default of the device setting. */
export const MAX_EVENT_AGE_MINUTES = {min: 5, default: 90, max: 720};

/** Exceeds the longest maximum event age plus the length of a night. */
export const EVENT_RETENTION_MS = 2 * DAY_MS;

export interface EventContext {
  /** The state before the request's values, without its cleared types. */
  state: HubState;
  time: PhoneTime;
  /** Retention uses the hub's clock, so that a wrong date on the phone erases nothing. */
  hubNowMs: number;
  maxEventAgeMs: number;
}

/** Whether something that happened at `timeMs` is recent enough to start a Flow. A tracker's clock can be ahead. */
export function isFresh(timeMs: number, context: EventContext): boolean {
  const ageMs = context.time.nowMs - timeMs;
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= context.maxEventAgeMs;
}
