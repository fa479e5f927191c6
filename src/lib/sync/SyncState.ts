import type {TypeId} from '../../../protocol/catalog';
import type {SyncValue} from '../../../protocol/payload';

export interface QueryAnchor {
  /** HealthKit's opaque anchor; null until a sample of the type has been delivered. */
  anchor: string | null;
  /** It never moves, because a bound that followed the last sync would hide back-dated samples. */
  lowerBoundMs: number;
  /** `getLocalDayKey` of the last delivered full read; null if one is due regardless of the day. */
  fullReadDayKey: string | null;
  updatedAtMs: number;
}

/** A successful sync that read every enabled type. */
export interface CompleteSync {
  startedAtMs: number;
  /** `getLocalDayKey` in the time zone that the phone had then. */
  dayKey: string;
}

/** The stored state that a sync starts from. */
export interface SyncState {
  /** In catalog order. */
  enabledTypeIds: readonly TypeId[];
  /** Has an entry for each enabled type. */
  anchors: Partial<Record<TypeId, QueryAnchor>>;
  latestValues: Partial<Record<TypeId, SyncValue>>;
  /** The types of which the hub may hold a value. */
  postedTypeIds: readonly TypeId[];
  intervalMinutes: number;
  lastCompleteSync: CompleteSync | null;
}
