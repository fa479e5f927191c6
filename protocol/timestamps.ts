import {MINUTE_MS} from './durations';

/** The largest difference between two devices' clocks that is not a delay or a wrong date. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const absoluteMinutes = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(absoluteMinutes / 60)).padStart(2, '0');
  const minutes = String(absoluteMinutes % 60).padStart(2, '0');

  return `${sign}${hours}:${minutes}`;
}

/**
 * Formats an instant, such as `2027-01-09T07:30:00+01:00` for an offset of 60. Milliseconds appear
 * unless they are 0; the hub needs them to order two requests of the same second.
 */
export function formatTimestamp(
  epochMs: number,
  utcOffsetMinutes: number,
): string {
  const localDateTime = new Date(epochMs + utcOffsetMinutes * MINUTE_MS)
    .toISOString()
    .replace(/(\.000)?Z$/, '');

  return localDateTime + formatUtcOffset(utcOffsetMinutes);
}

/** Returns the phone's local date, `YYYY-MM-DD`, at a payload timestamp. */
export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, DATE_LENGTH);
}

/** Returns the minutes by which a payload timestamp's local time is ahead of UTC; 0 for `Z`. */
export function getUtcOffsetMinutes(timestamp: string): number {
  const localTimeAsUtcMs = Date.parse(
    `${timestamp.slice(0, DATE_TIME_LENGTH)}Z`,
  );
  const wholeSecondsMs = new Date(timestamp).setUTCMilliseconds(0);

  return (localTimeAsUtcMs - wholeSecondsMs) / MINUTE_MS;
}
