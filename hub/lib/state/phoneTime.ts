import {DAY_MS, MINUTE_MS} from '../../protocol/durations';
import {
  formatTimestamp,
  getLocalDate,
  getUtcOffsetMinutes,
} from '../../protocol/timestamps';

/** The present in the phone's time zone. The hub's process runs in UTC. */
export interface PhoneTime {
  nowMs: number;
  utcOffsetMinutes: number;
  today: string;
}

/**
 * Uses the UTC offset of `lastSentAt`, or UTC before the first sync. The result is never earlier than
 * `lastSentAt`, so that a phone whose clock is ahead does not send totals for "tomorrow".
 */
export function getPhoneTime(
  lastSentAt: string | undefined,
  hubNowMs: number,
): PhoneTime {
  const utcOffsetMinutes = lastSentAt ? getUtcOffsetMinutes(lastSentAt) : 0;
  const nowMs = Math.max(hubNowMs, lastSentAt ? Date.parse(lastSentAt) : 0);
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
