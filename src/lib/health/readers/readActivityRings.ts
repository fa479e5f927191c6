import type {DataType} from '../../../../protocol/catalog';
import type {
  ActivityRingsValue,
  Ring,
  SyncValue,
} from '../../../../protocol/payload';
import {isRingClosed} from '../../../../protocol/rings';
import {getLocalDate} from '../../../../protocol/timestamps';
import type {LocalDay} from '../../time/localTime';
import type {ActivitySummary, GoalProgress} from '../HealthSource';
import type {ReadContext, ReadPosition} from '../ReadContext';
import {createNoDataReading, type TypeReading} from '../TypeReading';
import {formatInterval, roundToDecimals} from './valueFields';

/** Until the Watch has saved today's summary, an earlier one supplies the goals and the progress is 0. */
function createRings(
  summary: ActivitySummary,
  day: LocalDay,
): ActivityRingsValue['details'] {
  const createRing = ({value, goal}: GoalProgress, unit: string): Ring => ({
    // Rounding down keeps a ring at 499.6 of 500 open.
    value:
      summary.date === day.date ? Math.floor(roundToDecimals(value, 3)) : 0,
    goal: summary.isPaused ? 0 : Math.round(goal),
    unit,
  });

  return {
    move:
      summary.moveMode === 'moveTime'
        ? createRing(summary.moveMinutes, 'min')
        : createRing(summary.activeEnergyKcal, 'kcal'),
    exercise: createRing(summary.exerciseMinutes, 'min'),
    stand: createRing(summary.standHours, 'hr'),
  };
}

function createRingsValue(
  dataType: DataType,
  summary: ActivitySummary,
  day: LocalDay,
  nowMs: number,
): ActivityRingsValue {
  const details = createRings(summary, day);

  return {
    type: 'activityRings',
    value: Object.values(details).filter(isRingClosed).length,
    unit: dataType.unit,
    ...formatInterval({
      startMs: day.startMs,
      endMs: Math.min(day.endMs, nowMs),
    }),
    details,
  };
}

function isSameProgress(
  value: ActivityRingsValue,
  previousValue: SyncValue | undefined,
): boolean {
  return (
    previousValue?.type === 'activityRings' &&
    previousValue.start === value.start &&
    JSON.stringify(previousValue.details) === JSON.stringify(value.details)
  );
}

/**
 * Returns the past days whose final rings the hub may lack: those since the date of `sentValue`, and
 * the one before it, which the Watch can have completed after midnight. It is empty while that date lasts.
 */
function findDaysToResend(
  recentDays: LocalDay[],
  sentValue: SyncValue,
): LocalDay[] {
  const pastDays = recentDays.slice(0, -1);
  const sentDate = getLocalDate(sentValue.start);
  const sentIndex = pastDays.findIndex(day => day.date >= sentDate);

  return sentIndex === -1 ? [] : pastDays.slice(Math.max(0, sentIndex - 1));
}

/** Activity summaries have no anchor, so a change is found by comparison. Returns null if there is none. */
export async function readActivityRings(
  {healthSource, nowMs, today, recentDays}: ReadContext,
  dataType: DataType,
  {isFullRead, previousValue}: ReadPosition,
): Promise<TypeReading | null> {
  const [firstDay = today] = recentDays;
  const summaries = await healthSource.queryActivitySummaries({
    startDate: firstDay.date,
    endDate: today.date,
  });
  if (summaries.length === 0) {
    return createNoDataReading(dataType.typeId);
  }

  const latestSummary = summaries.reduce((latest, summary) =>
    summary.date > latest.date ? summary : latest,
  );
  const value = createRingsValue(dataType, latestSummary, today, nowMs);
  if (!isFullRead && isSameProgress(value, previousValue)) {
    return null;
  }

  const pastValues = findDaysToResend(recentDays, previousValue ?? value)
    .flatMap(day =>
      summaries
        .filter(summary => summary.date === day.date)
        .map(summary => createRingsValue(dataType, summary, day, nowMs)),
    )
    .filter(pastValue => !isSameProgress(pastValue, previousValue));

  return {
    typeId: dataType.typeId,
    values: [...pastValues, value],
    hasData: true,
    anchor: null,
  };
}
