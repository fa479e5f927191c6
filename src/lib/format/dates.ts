import dayjs from 'dayjs';

import {HOUR_MS, MINUTE_MS} from '../../../protocol/durations';
import {formatLocalDate} from '../time/localTime';
import type {DisplayLocale} from './DisplayLocale';

// A `date` or `today` is a local date, `YYYY-MM-DD`.
// No `Intl.DateTimeFormat` is cached, because it would keep its time zone when the user travels.

function getRelativeDay(
  date: string,
  today: string,
): 'today' | 'yesterday' | null {
  if (date === today) {
    return 'today';
  }
  return dayjs(date).add(1, 'day').isSame(today, 'day') ? 'yesterday' : null;
}

function getHourCycle(locale: DisplayLocale): 'h23' | 'h12' {
  return locale.is24HourClock ? 'h23' : 'h12';
}

export function formatTime(locale: DisplayLocale, epochMs: number): string {
  return new Date(epochMs).toLocaleTimeString(locale.localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(locale),
  });
}

/** Formats a full hour as `16:00` or `4 PM`. */
export function formatHour(locale: DisplayLocale, epochMs: number): string {
  if (locale.is24HourClock) {
    return formatTime(locale, epochMs);
  }
  return new Date(epochMs).toLocaleTimeString(locale.localeTag, {
    hour: 'numeric',
    hourCycle: 'h12',
  });
}

/** Returns `Today`, `Yesterday` or `Thu 7 Jan`; in another year, `7 Jan 2026`. */
export function formatDay(
  locale: DisplayLocale,
  date: string,
  today: string,
): string {
  const relativeDay = getRelativeDay(date, today);
  if (relativeDay) {
    return locale.t(`common:time.${relativeDay}`);
  }

  const day = dayjs(date);
  return day.toDate().toLocaleDateString(locale.localeTag, {
    day: 'numeric',
    month: 'short',
    ...(day.isSame(today, 'year') ? {weekday: 'short'} : {year: 'numeric'}),
  });
}

export function formatDayAndTime(
  locale: DisplayLocale,
  epochMs: number,
  today: string,
): string {
  return locale.t('common:time.dayAndTime', {
    day: formatDay(locale, formatLocalDate(epochMs), today),
    time: formatTime(locale, epochMs),
  });
}

/** Returns a phrase that continues a sentence: `just now`, `2 min ago` or `yesterday, 22:10`. */
export function formatRelativeTime(
  locale: DisplayLocale,
  epochMs: number,
  nowMs: number,
): string {
  const ageMs = nowMs - epochMs;
  if (Math.abs(ageMs) < MINUTE_MS) {
    return locale.t('common:relativeTime.justNow');
  }
  if (ageMs > 0 && ageMs < HOUR_MS) {
    return locale.t('common:relativeTime.minutesAgo', {
      minutes: Math.floor(ageMs / MINUTE_MS),
    });
  }

  const today = formatLocalDate(nowMs);
  const relativeDay = getRelativeDay(formatLocalDate(epochMs), today);
  if (relativeDay) {
    return locale.t(`common:relativeTime.${relativeDay}`, {
      time: formatTime(locale, epochMs),
    });
  }
  return formatDayAndTime(locale, epochMs, today);
}
