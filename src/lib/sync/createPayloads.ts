import type {TypeId} from '../../../protocol/catalog';
import {
  MAX_VALUES_PER_REQUEST,
  PAYLOAD_VERSION,
  type SyncPayload,
} from '../../../protocol/payload';
import type {TypeReading} from '../health/TypeReading';

/** Splits a sync into requests. The first carries the sleep summaries and the cleared types. */
export function createPayloads(
  readings: TypeReading[],
  clearedTypeIds: TypeId[],
  sentAt: string,
): [SyncPayload, ...SyncPayload[]] {
  const values = readings.flatMap(reading => reading.values);
  const {sleep, earlierNights = []} =
    readings.find(reading => reading.sleep) ?? {};

  const createBatch = (startIndex: number): SyncPayload => ({
    version: PAYLOAD_VERSION,
    sentAt,
    values: values.slice(startIndex, startIndex + MAX_VALUES_PER_REQUEST),
  });

  const firstBatch = createBatch(0);
  if (sleep) {
    firstBatch.sleep = sleep;
  }
  if (earlierNights.length > 0) {
    firstBatch.earlierNights = earlierNights;
  }
  if (clearedTypeIds.length > 0) {
    firstBatch.clearedTypes = clearedTypeIds;
  }

  const laterBatches: SyncPayload[] = [];
  for (
    let index = MAX_VALUES_PER_REQUEST;
    index < values.length;
    index += MAX_VALUES_PER_REQUEST
  ) {
    laterBatches.push(createBatch(index));
  }

  return [firstBatch, ...laterBatches];
}
