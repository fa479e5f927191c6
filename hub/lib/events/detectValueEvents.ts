import {DAY_MS} from '../../protocol/durations';
import {getTypeMetrics} from '../metrics';
import {readNumber, type Metric} from '../metrics/Metric';
import {HealthSnapshot} from '../state/HealthSnapshot';
import {isDailyRecord} from '../state/history';
import type {HealthRecord, HubState} from '../state/HubState';
import type {EventContext} from './EventContext';
import type {HubEvent} from './HubEvent';

/** Covers every date that it is, or can become again, in any time zone. */
const PEAK_RETENTION_MS = 2 * DAY_MS;

interface RecordChange {
  /** Null for a daily statistic without a sample today. */
  previous: HealthRecord | null;
  current: HealthRecord;
}

/** A return to an older sample after a deletion is no update; a later sample of the same value is one. */
function isUpdate(metric: Metric, {previous, current}: RecordChange): boolean {
  if (!previous) {
    return true;
  }

  const elapsedMs = Date.parse(current.end) - Date.parse(previous.end);
  if (!isDailyRecord(current) && elapsedMs !== 0) {
    return elapsedMs > 0;
  }

  const previousValue = metric.readValue(previous);
  const value = metric.readValue(current);
  return metric.valueKind === 'time'
    ? Date.parse(String(previousValue)) !== Date.parse(String(value))
    : previousValue !== value;
}

function detectMetricEvents(
  metric: Metric,
  change: RecordChange,
  todayPeak: number,
): HubEvent[] {
  const value = metric.readValue(change.current);
  if (value === null || !isUpdate(metric, change)) {
    return [];
  }

  const common = {metricId: metric.id, timestamp: change.current.end};
  const events: HubEvent[] = [{kind: 'valueUpdated', ...common, value}];

  // Heart rate thresholds follow detectHeartRateEvents.
  if (typeof value === 'string' || metric.id === 'heartRate') {
    return events;
  }

  // Measured from today's peak, a total that was corrected downwards passes no goal twice.
  const baseline = metric.isDailyTotal
    ? todayPeak
    : (readNumber(metric, change.previous) ?? 0);
  const valueChange = {...common, baseline, value, earlierChanges: []};

  if (value > baseline) {
    events.push({kind: 'valueRose', ...valueChange});
  } else if (value < baseline && !metric.isDailyTotal) {
    events.push({kind: 'valueFell', ...valueChange});
  }
  return events;
}

/** Compares each type's new current record with the one that it replaces. */
export function detectValueEvents(
  currentRecords: readonly HealthRecord[],
  {state, time, hubNowMs}: EventContext,
): {events: HubEvent[]; dailyPeaks: HubState['dailyPeaks']} {
  const snapshot = new HealthSnapshot(state, time.nowMs);
  const todayPeaks = {...state.dailyPeaks[time.today]};
  const events: HubEvent[] = [];

  // When travel changes the date, the new date's totals hold activity that was already reported.
  const hasDateShifted = snapshot.time.today !== time.today;

  for (const current of currentRecords) {
    const change = {previous: snapshot.getRecord(current.type), current};
    const isFirstValue =
      !state.records[current.type] ||
      (hasDateShifted && isDailyRecord(current));

    for (const metric of getTypeMetrics(current.type)) {
      const peak = todayPeaks[metric.id] ?? 0;
      if (!isFirstValue) {
        events.push(...detectMetricEvents(metric, change, peak));
      }

      const total = metric.isDailyTotal ? readNumber(metric, current) : null;
      if (total !== null && total > peak) {
        todayPeaks[metric.id] = total;
      }
    }
  }

  const retainedPeaks = Object.entries(state.dailyPeaks).filter(
    ([date]) => Math.abs(hubNowMs - Date.parse(date)) <= PEAK_RETENTION_MS,
  );
  const dailyPeaks = {
    ...Object.fromEntries(retainedPeaks),
    [time.today]: todayPeaks,
  };

  return {events, dailyPeaks};
}
