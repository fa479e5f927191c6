import {readNumber, type Metric} from '../metrics/Metric';
import {isDailyRecord} from '../state/dailyRecords';
import type {HealthRecord} from '../state/HubState';
import {isSameMeasurement} from './deletedRecords';
import type {HubEvent} from './HubEvent';

export interface RecordChange {
  /** Null if there is no earlier figure for the date of `current`. */
  previous: HealthRecord | null;
  current: HealthRecord;
}

/**
 * A later measurement is an update even with an equal value, and a rewritten one only with another
 * value. An older sample that a deletion brings back is none.
 */
function isUpdate(metric: Metric, {previous, current}: RecordChange): boolean {
  if (!previous) {
    return true;
  }

  if (!isDailyRecord(current) && !isSameMeasurement(previous, current)) {
    const elapsedMs = Date.parse(current.end) - Date.parse(previous.end);
    if (elapsedMs !== 0) {
      return elapsedMs > 0;
    }
  }

  const previousValue = metric.readValue(previous);
  const value = metric.readValue(current);
  return metric.valueKind === 'time'
    ? Date.parse(String(previousValue)) !== Date.parse(String(value))
    : previousValue !== value;
}

/** @param dailyPeak For a daily total, its highest earlier value on the date of `change.current`. */
export function detectMetricEvents(
  metric: Metric,
  change: RecordChange,
  dailyPeak: number,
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

  // Measured from its peak, a total that was corrected downwards passes no goal twice.
  const previousValue = readNumber(metric, change.previous) ?? 0;
  const baseline = metric.isDailyTotal
    ? Math.max(dailyPeak, previousValue)
    : previousValue;
  const valueChange = {...common, baseline, value, earlierChanges: []};

  if (value > baseline) {
    events.push({kind: 'valueRose', ...valueChange});
  } else if (value < baseline && !metric.isDailyTotal) {
    events.push({kind: 'valueFell', ...valueChange});
  }
  return events;
}
