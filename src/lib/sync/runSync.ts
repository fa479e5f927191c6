import {v4 as createUuid} from 'uuid';

import {getDataType, type TypeId} from '../../../protocol/catalog';
import type {TypeReading} from '../health/TypeReading';
import type {AppServices} from '../services/AppServices';
import {formatLocalTimestamp, getLocalDayKey} from '../time/localTime';
import {createPayloads} from './createPayloads';
import {getRemainingIntervalMs} from './getRemainingIntervalMs';
import {readDataTypes} from './readDataTypes';
import {readSyncUrl} from './readSyncUrl';
import {sendPayloads} from './sendPayloads';
import type {SyncAttempt, SyncResult} from './SyncAttempt';
import type {SyncRequest} from './SyncQueue';
import type {SyncState} from './SyncState';

/** What the hub has accepted. */
export interface SyncDelivery {
  readings: TypeReading[];
  /** The types of which the hub no longer holds a value. */
  removedTypeIds: TypeId[];
  sentAt: string;
  dayKey: string;
  isEveryTypeRead: boolean;
}

export interface SyncOutcome {
  attempt: SyncAttempt;
  /** Null unless the attempt succeeded. */
  delivery: SyncDelivery | null;
}

interface SyncOptions extends SyncRequest {
  signal: AbortSignal;
  /** Persists the types before they are posted, because a request can arrive although its reply does not. */
  recordPostedTypes(typeIds: TypeId[]): Promise<void>;
}

function countValues(reading: TypeReading): number {
  return reading.values.length + (reading.sleep ? 1 : 0);
}

/** Returns the types that the hub may hold and that are disabled or have lost their value. */
function findClearedTypeIds(
  state: SyncState,
  readings: TypeReading[],
): TypeId[] {
  const retainedTypeIds = new Set(state.enabledTypeIds);
  for (const reading of readings) {
    if (reading.isCurrentValueRemoved) {
      retainedTypeIds.delete(reading.typeId);
    }
  }

  return state.postedTypeIds.filter(typeId => !retainedTypeIds.has(typeId));
}

/**
 * Reads the health store and posts the result. The caller commits the outcome.
 * @returns null if the run was aborted, or if a live trigger found nothing new.
 */
export async function runSync(
  services: AppServices,
  state: SyncState,
  options: SyncOptions,
): Promise<SyncOutcome | null> {
  const {trigger, deadlineMs, signal} = options;
  const startedAtMs = services.clock.getNowMs();
  const sentAt = formatLocalTimestamp(startedAtMs);
  const dayKey = getLocalDayKey(startedAtMs);

  const isEveryTypeRead =
    trigger !== 'live' || getRemainingIntervalMs(state, startedAtMs) === 0;
  const dataTypes = state.enabledTypeIds
    .map(getDataType)
    .filter(
      dataType =>
        isEveryTypeRead || dataType.live || dataType.typeId === 'activityRings',
    );

  const {readings, readFailures} = await readDataTypes(
    services,
    state,
    dataTypes,
    startedAtMs,
  );
  if (signal.aborted) {
    return null;
  }

  const createAttempt = (
    syncResult: SyncResult,
    contents: Pick<SyncAttempt, 'valueCount' | 'typeIds' | 'readFailures'>,
  ): SyncAttempt => ({
    id: createUuid(),
    startedAtMs,
    finishedAtMs: services.clock.getNowMs(),
    trigger,
    ...syncResult,
    ...contents,
  });

  if (readFailures.some(failure => failure.errorCode === 'locked')) {
    const attempt = createAttempt(
      {result: 'skipped', errorCode: 'locked', httpStatus: null},
      {valueCount: 0, typeIds: [], readFailures: []},
    );
    return {attempt, delivery: null};
  }

  const valueCount = readings.reduce(
    (total, reading) => total + countValues(reading),
    0,
  );
  const typeIds = readings
    .filter(reading => countValues(reading) > 0)
    .map(reading => reading.typeId);
  const clearedTypeIds = findClearedTypeIds(state, readings);
  if (trigger === 'live' && valueCount === 0 && clearedTypeIds.length === 0) {
    return null;
  }

  await options.recordPostedTypes(typeIds);
  const {url, errorCode} = await readSyncUrl(services.keychain);
  const payloads = createPayloads(readings, clearedTypeIds, sentAt);
  const syncResult: SyncResult =
    url === null
      ? {result: 'failed', errorCode, httpStatus: null}
      : await sendPayloads(services, payloads, {url, deadlineMs, signal});
  if (signal.aborted) {
    return null;
  }

  const removedTypeIds = clearedTypeIds.filter(
    typeId => !typeIds.includes(typeId),
  );
  return {
    attempt: createAttempt(syncResult, {valueCount, typeIds, readFailures}),
    delivery:
      syncResult.result === 'ok'
        ? {readings, removedTypeIds, sentAt, dayKey, isEveryTypeRead}
        : null,
  };
}
