import type {TypeId} from '../../protocol/catalog';
import type {ActivityRingsValue, SleepSummary} from '../../protocol/payload';
import type {Metric, MetricValue} from '../metrics/Metric';
import {getRecordOnDate} from './dailyRecords';
import {HISTORY_DAY_COUNT} from './history';
import type {HealthRecord, HubState} from './HubState';
import {addDays, getPhoneTime, type PhoneTime} from './phoneTime';

export interface Reading {
  value: MetricValue;
  /** The time since the end of the newest sample. The midnight reset does not change it. */
  ageMs: number;
}

export interface HistoryDay {
  date: string;
  value: number | null;
}

/**
 * A device's values at one instant. The midnight reset is derived here and never stored, so it
 * cannot be missed while the hub is off, and it produces no event.
 */
export class HealthSnapshot {
  readonly time: PhoneTime;
  /** By the hub's clock; null before the first sync. */
  readonly lastSyncAtMs: number | null;
  /** The time since the last sync; null before the first. */
  readonly silenceMs: number | null;

  constructor(
    private readonly state: HubState,
    hubNowMs: number,
  ) {
    this.time = getPhoneTime(state.lastSync, hubNowMs);
    this.lastSyncAtMs = state.lastSync?.receivedAtMs ?? null;
    this.silenceMs = state.lastSync && hubNowMs - state.lastSync.receivedAtMs;
  }

  getRecord(typeId: TypeId): HealthRecord | null {
    const record = this.state.records[typeId];
    return record ? getRecordOnDate(record, this.time.today) : null;
  }

  getReading(metric: Metric): Reading | null {
    const record = this.getRecord(metric.typeId);
    const value = record && metric.readValue(record);
    if (record === null || value === null) {
      return null;
    }

    return {value, ageMs: this.getAgeMs(record.end)};
  }

  /** True also without a reading: a daily average has none until today's first sample. */
  isShared(metric: Metric): boolean {
    return (
      metric.typeId in this.state.records || metric.id in this.state.history
    );
  }

  getAgeMs(timestamp: string): number {
    return Math.max(0, this.time.nowMs - Date.parse(timestamp));
  }

  getSleepSummary(): SleepSummary | null {
    const record = this.getRecord('sleep');
    return record?.type === 'sleep' ? record.details : null;
  }

  getRings(): ActivityRingsValue | null {
    const record = this.getRecord('activityRings');
    return record?.type === 'activityRings' ? record : null;
  }

  /** Returns the seven days that end today, oldest first. */
  getHistory(metricId: string): HistoryDay[] {
    return Array.from({length: HISTORY_DAY_COUNT}, (_, dayIndex) => {
      const date = addDays(this.time.today, dayIndex + 1 - HISTORY_DAY_COUNT);
      return {date, value: this.state.history[metricId]?.[date] ?? null};
    });
  }
}
