import type {TypeId} from '../../../protocol/catalog';
import type {SleepSummary, SyncValue} from '../../../protocol/payload';

/** What one type contributes to a sync. */
export interface TypeValues {
  /** In ascending time order, so the last is the type's latest value. */
  values: SyncValue[];
  sleep?: SleepSummary;
  earlierNights?: SleepSummary[];
  /** The value that the hub shows as current no longer exists, and none of `values` replaces it. */
  isCurrentValueRemoved?: boolean;
}

export interface TypeReading extends TypeValues {
  typeId: TypeId;
  /** False if the type has no readable sample: there is none, or access is denied. */
  hasData: boolean;
  /** The anchor to store once the hub has accepted the values. */
  anchor: string | null;
}

/** The anchor is discarded, because one obtained without access could skip samples once access is granted. */
export function createNoDataReading(typeId: TypeId): TypeReading {
  return {
    typeId,
    values: [],
    isCurrentValueRemoved: true,
    hasData: false,
    anchor: null,
  };
}
