import * as v from 'valibot';

import {
  sleepSummarySchema,
  syncPayloadSchema,
  syncValueSchema,
} from '../../protocol/payload';

const STATE_FORMAT_VERSION = 1;

const timestampSchema = syncPayloadSchema.entries.sentAt;
const numberTableSchema = v.record(
  v.string(),
  v.record(v.string(), v.number()),
);

const sleepRecordSchema = v.object({
  type: v.literal('sleep'),
  value: v.number(),
  start: timestampSchema,
  end: timestampSchema,
  details: sleepSummarySchema,
});

const healthRecordSchema = v.variant('type', [
  syncValueSchema,
  sleepRecordSchema,
]);

const hubStateSchema = v.object({
  formatVersion: v.literal(STATE_FORMAT_VERSION),
  lastSync: v.nullable(
    v.object({
      sentAt: timestampSchema,
      receivedAtMs: v.number(),
      /** The whole hours of silence since this sync for which Flows were already triggered. */
      reportedSilenceHours: v.number(),
    }),
  ),
  /** The last record of each type, by `typeId`. */
  records: v.record(v.string(), healthRecordSchema),
  /** Up to seven values, by metric id and then local date. */
  history: numberTableSchema,
  /** The recent record of each type that the phone deleted and may save again, by `typeId`. */
  deletedRecords: v.record(v.string(), healthRecordSchema),

  // The remaining fields keep an event from firing twice, so they outlive a cleared type.

  /** The highest value of each daily total, by local date and then metric id. */
  dailyPeaks: numberTableSchema,
  heartRatePoints: v.array(v.object({value: v.number(), timeMs: v.number()})),
  reportedWorkouts: v.array(
    v.object({startMs: v.number(), endMs: v.number(), activity: v.string()}),
  ),
  wakeUps: v.array(
    v.pick(sleepSummarySchema, ['bedtime', 'wakeTime', 'asleepMinutes']),
  ),
});

/** Everything that one device persists, apart from its token. */
export type HubState = v.InferOutput<typeof hubStateSchema>;

/** A payload value, or the payload's sleep summary in the same shape. */
export type HealthRecord = v.InferOutput<typeof healthRecordSchema>;

export type LastSync = NonNullable<HubState['lastSync']>;

export type WakeUp = HubState['wakeUps'][number];

export function createEmptyState(): HubState {
  return {
    formatVersion: STATE_FORMAT_VERSION,
    lastSync: null,
    records: {},
    history: {},
    deletedRecords: {},
    dailyPeaks: {},
    heartRatePoints: [],
    reportedWorkouts: [],
    wakeUps: [],
  };
}

/** Returns null if `storedValue` is damaged or has a format version that this release does not know. */
export function parseStoredState(storedValue: unknown): HubState | null {
  const result = v.safeParse(hubStateSchema, storedValue ?? createEmptyState());
  return result.success ? result.output : null;
}
