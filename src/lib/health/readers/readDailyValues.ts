import type {ScalarValue, SyncValue} from '../../../../protocol/payload';
import {getLocalDate} from '../../../../protocol/timestamps';
import {containsInstant, hasOverlap} from '../../time/intervals';
import type {LocalDay} from '../../time/localTime';
import type {HealthSample} from '../HealthSource';
import type {ReadContext, SampleChanges} from '../ReadContext';
import {queryLatestSample} from '../sampleQueries';
import type {TypeValues} from '../TypeReading';
import {queryDailyFigure, type DailyType} from './queryDailyFigure';
import {createScalarValue} from './valueFields';

function belongsToDay(
  dataType: DailyType,
  sample: HealthSample,
  day: LocalDay,
): boolean {
  if (
    dataType.reader === 'dailyEventCount' ||
    sample.startMs === sample.endMs
  ) {
    return containsInstant(day, sample.endMs);
  }
  return hasOverlap(sample, day);
}

function isValueOfDay(value: SyncValue | undefined, day: LocalDay): boolean {
  return value !== undefined && getLocalDate(value.start) === day.date;
}

function findDaysToRead(
  {recentDays, today}: ReadContext,
  dataType: DailyType,
  changes: SampleChanges,
): LocalDay[] {
  // An average or extreme may not exist today. Its latest value is that of the latest sample's day.
  const samples =
    dataType.aggregation === 'sum'
      ? changes.addedSamples
      : [changes.latestSample, ...changes.addedSamples];

  // A deletion has no date, so it can concern any day that the anchored query covers.
  return recentDays.filter(
    day =>
      day === today ||
      (changes.hasDeletions && day.endMs > changes.lowerBoundMs) ||
      samples.some(sample => belongsToDay(dataType, sample, day)),
  );
}

async function readDayValue(
  {healthSource, nowMs}: ReadContext,
  dataType: DailyType,
  day: LocalDay,
  latestSample: HealthSample,
): Promise<ScalarValue | null> {
  const figure = await queryDailyFigure(healthSource, dataType, day);
  if (figure === null) {
    return null;
  }

  const newestSample =
    latestSample.startMs < day.endMs
      ? latestSample
      : await queryLatestSample(healthSource, dataType, day.endMs);
  const newestEndMs = Math.max(newestSample?.endMs ?? day.startMs, day.startMs);

  return createScalarValue(dataType, figure, {
    startMs: day.startMs,
    endMs: Math.min(newestEndMs, day.endMs, nowMs),
  });
}

async function readDayValues(
  context: ReadContext,
  dataType: DailyType,
  days: LocalDay[],
  {latestSample}: SampleChanges,
): Promise<ScalarValue[]> {
  const values: ScalarValue[] = [];
  for (const day of days) {
    const value = await readDayValue(context, dataType, day, latestSample);
    if (value) {
      values.push(value);
    }
  }
  return values;
}

/** Returns today's figure, preceded by that of each recent day that a change concerns. */
export async function readDailyValues(
  context: ReadContext,
  dataType: DailyType,
  changes: SampleChanges,
): Promise<TypeValues> {
  const {today, recentDays} = context;
  const changedDays = findDaysToRead(context, dataType, changes);
  const values = await readDayValues(context, dataType, changedDays, changes);

  const mayHaveSentTodayValue =
    changes.hasDeletions || isValueOfDay(changes.previousValue, today);
  if (!mayHaveSentTodayValue || isValueOfDay(values.at(-1), today)) {
    return {values};
  }

  // Clearing a type also removes its history from the hub, so every recent day is sent again.
  return {
    values: await readDayValues(context, dataType, recentDays, changes),
    isCurrentValueRemoved: true,
  };
}
