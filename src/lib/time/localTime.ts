import dayjs from 'dayjs';

import {formatTimestamp, getLocalDate} from '../../../protocol/timestamps';
import type {Interval} from './intervals';

/** From one local midnight to the next. */
export interface LocalDay extends Interval {
  /** `YYYY-MM-DD` */
  date: string;
}

function getLocalUtcOffsetMinutes(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset();
}

/** Formats an instant for the payload, with the UTC offset that the phone's zone had at that instant. */
export function formatLocalTimestamp(epochMs: number): string {
  return formatTimestamp(epochMs, getLocalUtcOffsetMinutes(epochMs));
}

export function formatLocalDate(epochMs: number): string {
  return getLocalDate(formatLocalTimestamp(epochMs));
}

/** Returns a key that changes with the local date and with the UTC offset. */
export function getLocalDayKey(epochMs: number): string {
  return `${formatLocalDate(epochMs)}/${getLocalUtcOffsetMinutes(epochMs)}`;
}

/** Returns the local day that is `dayOffset` days after the one containing `epochMs`. */
export function getLocalDay(epochMs: number, dayOffset = 0): LocalDay {
  // Noon exists on every day, whereas daylight saving time can skip an hour around midnight.
  const noon = dayjs(epochMs).hour(12).add(dayOffset, 'day');
  const startMs = noon.startOf('day').valueOf();
  const endMs = noon.add(1, 'day').startOf('day').valueOf();

  return {date: formatLocalDate(startMs), startMs, endMs};
}
