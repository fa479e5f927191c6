import * as v from 'valibot';

import {DATA_TYPES, type TypeId} from './catalog';

export const PAYLOAD_VERSION = 1;
export const MAX_VALUES_PER_REQUEST = 500;
export const MAX_REQUEST_BYTES = 256 * 1024;

/** The hub's error message for a wrong token. Homey may replace the status code that comes with it. */
export const UNKNOWN_TOKEN_MESSAGE = 'unknown_sync_token';

export const RING_IDS = ['move', 'exercise', 'stand'] as const;
export const SLEEP_STAGES = ['deep', 'core', 'rem', 'unspecified'] as const;

const MAX_OTHER_POINT_COUNT = 100;

const STRUCTURED_TYPE_IDS = [
  'heartRate',
  'workout',
  'activityRings',
  'sleep',
] as const;

/** A type whose value has no `details`. */
export type ScalarTypeId = Exclude<
  TypeId,
  (typeof STRUCTURED_TYPE_IDS)[number]
>;

export function isScalarTypeId(typeId: TypeId): typeId is ScalarTypeId {
  return !STRUCTURED_TYPE_IDS.some(
    structuredTypeId => structuredTypeId === typeId,
  );
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('Expected an ISO 8601 timestamp with a UTC offset'),
  v.check(
    text => !Number.isNaN(Date.parse(text)),
    'Expected a UTC offset of the form Z or +HH:mm',
  ),
);
const numberSchema = v.pipe(v.number(), v.finite());
const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const minutesSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const nameSchema = v.pipe(v.string(), v.maxLength(64));

const commonValueEntries = {
  unit: nameSchema,
  start: timestampSchema,
  end: timestampSchema,
};

const scalarValueSchema = v.object({
  type: v.picklist(
    DATA_TYPES.map(dataType => dataType.typeId).filter(isScalarTypeId),
  ),
  value: v.union([numberSchema, nameSchema]),
  ...commonValueEntries,
});

const heartRatePointSchema = v.object({
  value: amountSchema,
  timestamp: timestampSchema,
});

const heartRateValueSchema = v.object({
  type: v.literal('heartRate'),
  value: amountSchema,
  ...commonValueEntries,
  details: v.optional(
    v.object({
      min: heartRatePointSchema,
      max: heartRatePointSchema,
      /** The extremes of each 5 minutes, without `min`, `max` and the value itself. */
      otherPoints: v.optional(
        v.pipe(
          v.array(heartRatePointSchema),
          v.maxLength(MAX_OTHER_POINT_COUNT),
        ),
      ),
    }),
  ),
});

const workoutValueSchema = v.object({
  type: v.literal('workout'),
  value: nameSchema,
  ...commonValueEntries,
  details: v.object({
    durationMinutes: amountSchema,
    energyKcal: v.optional(amountSchema),
    distanceKm: v.optional(amountSchema),
  }),
});

const ringSchema = v.object({
  value: amountSchema,
  goal: amountSchema,
  unit: nameSchema,
});

const activityRingsValueSchema = v.object({
  type: v.literal('activityRings'),
  value: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(RING_IDS.length),
  ),
  ...commonValueEntries,
  details: v.object({
    move: ringSchema,
    exercise: ringSchema,
    stand: ringSchema,
  }),
});

export const syncValueSchema = v.variant('type', [
  scalarValueSchema,
  heartRateValueSchema,
  workoutValueSchema,
  activityRingsValueSchema,
]);

export const sleepSummarySchema = v.object({
  nightDate: v.pipe(v.string(), v.isoDate()),
  asleepMinutes: minutesSchema,
  /** 0 means that no source recorded time in bed. */
  inBedMinutes: minutesSchema,
  awakeMinutes: minutesSchema,
  bedtime: timestampSchema,
  wakeTime: timestampSchema,
  stages: v.object({
    core: minutesSchema,
    deep: minutesSchema,
    rem: minutesSchema,
    unspecified: minutesSchema,
  }),
});

export const syncPayloadSchema = v.object({
  version: v.literal(PAYLOAD_VERSION),
  sentAt: timestampSchema,
  values: v.pipe(v.array(syncValueSchema), v.maxLength(MAX_VALUES_PER_REQUEST)),
  sleep: v.optional(sleepSummarySchema),
  /** The nights before `sleep` that the hub may lack, oldest first. They update only its history. */
  earlierNights: v.optional(v.array(sleepSummarySchema)),
  /** The hub applies these before `values`, and ignores ids that it does not know. */
  clearedTypes: v.optional(v.array(v.string())),
});

export const pingSchema = v.object({type: v.literal('ping')});

export type RingId = (typeof RING_IDS)[number];
export type SleepStage = (typeof SLEEP_STAGES)[number];
export type Ring = v.InferOutput<typeof ringSchema>;
export type HeartRatePoint = v.InferOutput<typeof heartRatePointSchema>;
export type ScalarValue = v.InferOutput<typeof scalarValueSchema>;
export type HeartRateValue = v.InferOutput<typeof heartRateValueSchema>;
export type WorkoutValue = v.InferOutput<typeof workoutValueSchema>;
export type ActivityRingsValue = v.InferOutput<typeof activityRingsValueSchema>;
export type SyncValue = v.InferOutput<typeof syncValueSchema>;
export type SleepSummary = v.InferOutput<typeof sleepSummarySchema>;
export type SyncPayload = v.InferOutput<typeof syncPayloadSchema>;
export type Ping = v.InferOutput<typeof pingSchema>;
