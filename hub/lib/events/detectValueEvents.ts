import {getDataType} from '../../protocol/catalog';
import {DAY_MS} from '../../protocol/durations';
import {getTypeMetrics} from '../metrics';
import {readNumber} from '../metrics/Metric';
import {
  getRecordDate,
  getRecordOnDate,
  isDailyRecord,
  isValidOnDate,
} from '../state/dailyRecords';
import type {HealthRecord, HubState} from '../state/HubState';
import {findReplacedRecord} from './deletedRecords';
import {detectMetricEvents, type RecordChange} from './detectMetricEvents';
import {isFresh, type EventContext} from './EventContext';
import type {HubEvent} from './HubEvent';

/** Covers every date that it is, or can become again, in any time zone. */
const PEAK_RETENTION_MS = 2 * DAY_MS;

/** Whether `record` counts incidents, such as falls or high heart rate notifications. */
function isIncidentCount({type}: HealthRecord): boolean {
  return (
    type === 'numberOfTimesFallen' ||
    getDataType(type).reader === 'dailyEventCount'
  );
}

/** Whether `record` adds an incident that is fresh, or that happened today since the last sync. */
function hasNewIncident(record: HealthRecord, context: EventContext): boolean {
  const {dailyPeaks, lastSync} = context.state;
  const date = getRecordDate(record);
  const endMs = Date.parse(record.end);

  const knownCount = dailyPeaks[date]?.[record.type] ?? 0;
  const isSinceLastSync =
    lastSync !== null && endMs > Date.parse(lastSync.sentAt);

  return (
    Number(record.value) > knownCount &&
    (isFresh(endMs, context) ||
      (date === context.time.today && isSinceLastSync))
  );
}

/** Whether a time zone change has moved midnight, so that two daily figures share some hours. */
function isDayShifted(replaced: HealthRecord, current: HealthRecord): boolean {
  return (
    current.start !== replaced.start &&
    isDailyRecord(current) &&
    Date.parse(current.start) < Date.parse(replaced.end)
  );
}

/** Returns null for a type's first value and for a past date's figure, unless it is a new incident. */
function findChange(
  current: HealthRecord,
  context: EventContext,
): RecordChange | null {
  const {state, time} = context;
  const replaced = findReplacedRecord(current, state);

  if (!replaced || !isValidOnDate(current, time.today)) {
    return isIncidentCount(current) && hasNewIncident(current, context)
      ? {previous: null, current}
      : null;
  }

  // Without a new sample, a shifted day only regroups activity that was already reported.
  if (isDayShifted(replaced, current)) {
    const hasNewSample = Date.parse(current.end) > Date.parse(replaced.end);
    return hasNewSample ? {previous: replaced, current} : null;
  }

  // A Flow that alerts on each update of a count must not start when an incident is deleted.
  const previous = getRecordOnDate(replaced, time.today);
  const isIncidentDeleted =
    isIncidentCount(current) && previous && current.value < previous.value;

  return isIncidentDeleted ? null : {previous, current};
}

/** Compares each of a request's records with the one that it replaces. */
export function detectValueEvents(
  records: readonly HealthRecord[],
  context: EventContext,
): {events: HubEvent[]; dailyPeaks: HubState['dailyPeaks']} {
  const {state, time, hubNowMs} = context;
  const dailyPeaks = structuredClone(state.dailyPeaks);
  const events: HubEvent[] = [];

  for (const record of records) {
    const change = findChange(record, context);
    const date = getRecordDate(record);

    for (const metric of getTypeMetrics(record.type)) {
      const peak = dailyPeaks[date]?.[metric.id] ?? 0;
      if (change) {
        events.push(...detectMetricEvents(metric, change, peak));
      }

      const total = metric.isDailyTotal ? readNumber(metric, record) : null;
      if (total !== null && total > peak) {
        dailyPeaks[date] ??= {};
        dailyPeaks[date][metric.id] = total;
      }
    }
  }

  const retainedPeaks = Object.entries(dailyPeaks).filter(
    ([date]) =>
      date === time.today ||
      Math.abs(hubNowMs - Date.parse(date)) <= PEAK_RETENTION_MS,
  );

  return {events, dailyPeaks: Object.fromEntries(retainedPeaks)};
}
