import {DAY_MS, MINUTE_MS} from '../../protocol/durations';
import {
  formatTimestamp,
  getLocalDate,
  getUtcOffsetMinutes,
  MAX_CLOCK_SKEW_MS,
} from '../../protocol/timestamps';
import type {LastSync} from './HubState';

/** The present in the phone's time zone. The hub's process runs in UTC. */
export interface PhoneTime {
  nowMs: number;
  utcOffsetMinutes: number;
  today: string;
}

/**
 * Continues the phone's clock from the last sync, so that both sides agree on the date around
 * midnight. A request that was delayed does not set the time back. Before the first sync, uses UTC.
 */
export function getPhoneTime(
  lastSync: LastSync | null,
  hubNowMs: number,
): PhoneTime {
  if (!lastSync) {
    return createPhoneTime(hubNowMs, 0);
  }

  const sentAtMs = Date.parse(lastSync.sentAt);
  const delayMs = lastSync.receivedAtMs - sentAtMs;
  const skewMs = delayMs <= MAX_CLOCK_SKEW_MS ? delayMs : 0;

  return createPhoneTime(
    Math.max(hubNowMs - skewMs, sentAtMs),
    getUtcOffsetMinutes(lastSync.sentAt),
  );
}

function createPhoneTime(nowMs: number, utcOffsetMinutes: number): PhoneTime {
  const today = getLocalDate(formatTimestamp(nowMs, utcOffsetMinutes));

  return {nowMs, utcOffsetMinutes, today};
}

export function isToday(timestamp: string, time: PhoneTime): boolean {
  const localTimestamp = formatTimestamp(
    Date.parse(timestamp),
    time.utcOffsetMinutes,
  );
  return getLocalDate(localTimestamp) === time.today;
}

export function getNextMidnightMs(time: PhoneTime): number {
  return Date.parse(time.today) + DAY_MS - time.utcOffsetMinutes * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(formatTimestamp(Date.parse(date) + dayCount * DAY_MS, 0));
}

/** Returns the instant at which a UTC clock shows the local time of `timestamp`. */
export function getWallClockMs(timestamp: string): number {
  return Date.parse(timestamp) + getUtcOffsetMinutes(timestamp) * MINUTE_MS;
}

/** Returns the local time of `timestamp` as `HH:mm`. */
export function getTimeOfDay(timestamp: string): string {
  return timestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}
