import {getDataType, isDailyType} from '../../../protocol/catalog';
import {
  RING_IDS,
  type SleepSummary,
  type SyncValue,
  type WorkoutValue,
} from '../../../protocol/payload';
import {
  formatAmount,
  formatDuration,
  formatNumber,
  joinQuantityParts,
  type QuantityPart,
} from '../../../protocol/quantities';
import {getLocalDate} from '../../../protocol/timestamps';
import {formatLocalDate} from '../time/localTime';
import {formatDay, formatDayAndTime, formatTime} from './dates';
import type {DisplayLocale} from './DisplayLocale';
import {joinPhrases} from './joinPhrases';

export interface ValueDescription {
  title: string;
  quantity: QuantityPart[];
  /** When the value was measured. */
  caption: string;
}

function formatQuantity(
  locale: DisplayLocale,
  {type, value}: SyncValue,
): QuantityPart[] {
  if (typeof value === 'string') {
    return [{amount: locale.labels.getValueName(type, value), unit: ''}];
  }
  if (type === 'activityRings') {
    const unit = locale.t('common:closedRingsUnit', {total: RING_IDS.length});
    return [{amount: formatNumber(locale, value), unit}];
  }

  const {unitLabelId} = getDataType(type);
  return unitLabelId === 'minutes'
    ? formatDuration(locale, value)
    : [formatAmount(locale, value, unitLabelId)];
}

function formatSampleTime(
  locale: DisplayLocale,
  value: SyncValue,
  today: string,
): string {
  const endMs = Date.parse(value.end);

  return formatLocalDate(endMs) === today
    ? formatTime(locale, endMs)
    : formatDayAndTime(locale, endMs, today);
}

function formatDailyPeriod(
  locale: DisplayLocale,
  value: SyncValue,
  today: string,
): string {
  const {aggregation} = getDataType(value.type);
  const date = getLocalDate(value.start);
  const day = formatDay(locale, date, today);

  switch (aggregation) {
    case 'latest':
      return day;
    case 'sum':
      // The total of a day without samples ends where it starts.
      return date === today && value.end !== value.start
        ? locale.t('common:dailyValue.until', {
            time: formatTime(locale, Date.parse(value.end)),
          })
        : day;
    default:
      return locale.t(`common:dailyValue.${aggregation}`, {day});
  }
}

function describeWorkout(
  locale: DisplayLocale,
  workout: WorkoutValue,
  today: string,
): ValueDescription {
  const {durationMinutes, distanceKm} = workout.details;
  const phrases = [formatSampleTime(locale, workout, today)];
  if (distanceKm) {
    phrases.push(
      joinQuantityParts([formatAmount(locale, distanceKm, 'kilometers')]),
    );
  }

  return {
    title: locale.labels.getValueName('workout', workout.value),
    quantity: formatDuration(locale, Math.round(durationMinutes)),
    caption: joinPhrases(locale.t, phrases),
  };
}

function describeSleep(
  locale: DisplayLocale,
  {asleepMinutes, nightDate}: SleepSummary,
  today: string,
): ValueDescription {
  return {
    title: locale.labels.getTypeName('sleep'),
    quantity: formatDuration(locale, asleepMinutes),
    caption:
      nightDate === today
        ? locale.t('common:time.lastNight')
        : formatDay(locale, nightDate, today),
  };
}

/** @param today The local date, `YYYY-MM-DD`. A stored value can be of an earlier one. */
export function describeValue(
  locale: DisplayLocale,
  value: SyncValue | SleepSummary,
  today: string,
): ValueDescription {
  if ('nightDate' in value) {
    return describeSleep(locale, value, today);
  }
  if (value.type === 'workout') {
    return describeWorkout(locale, value, today);
  }

  return {
    title: locale.labels.getTypeName(value.type),
    quantity: formatQuantity(locale, value),
    caption: isDailyType(getDataType(value.type))
      ? formatDailyPeriod(locale, value, today)
      : formatSampleTime(locale, value, today),
  };
}
