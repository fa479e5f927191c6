import {DAY_MS, MINUTE_MS} from '../../protocol/durations';
import type {HubState} from '../state/HubState';
import type {PhoneTime} from '../state/phoneTime';

/** The range and default of the device setting. */
export const MAX_EVENT_AGE_MINUTES = {min: 5, default: 90, max: 720};

/** Exceeds the longest maximum event age plus the length of a night. */
export const EVENT_RETENTION_MS = 2 * DAY_MS;

/** A sample can end slightly after the request was built, and a tracker's clock can be ahead. */
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export interface EventContext {
  /** The state before the request's values, without its cleared types. */
  state: HubState;
  time: PhoneTime;
  /** Retention uses the hub's clock, so that a wrong date on the phone erases nothing. */
  hubNowMs: number;
  maxEventAgeMs: number;
}

/** Whether something that happened at `timeMs` is recent enough to start a Flow. */
export function isFresh(timeMs: number, context: EventContext): boolean {
  const ageMs = context.time.nowMs - timeMs;
  return ageMs >= -FUTURE_TOLERANCE_MS && ageMs <= context.maxEventAgeMs;
}
