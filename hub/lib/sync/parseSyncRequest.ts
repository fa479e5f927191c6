import * as v from 'valibot';

import {getDataType, isNumericType} from '../../protocol/catalog';
import {
  MAX_REQUEST_BYTES,
  MAX_VALUES_PER_REQUEST,
  pingSchema,
  sleepSummarySchema,
  syncPayloadSchema,
  syncValueSchema,
  type SyncPayload,
  type SyncValue,
} from '../../protocol/payload';
import {SyncError} from './SyncError';

export type SyncRequest =
  {kind: 'ping'} | {kind: 'sync'; payload: SyncPayload; droppedCount: number};

const envelopeSchema = v.object({
  ...syncPayloadSchema.entries,
  values: v.array(v.unknown()),
  sleep: v.optional(v.unknown()),
  earlierNights: v.fallback(syncPayloadSchema.entries.earlierNights, []),
});

/** Homey passes the parsed body without its headers, so the size is that of its compact JSON. */
function getByteLength(body: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(body ?? null));
  } catch {
    throw new SyncError('invalid_request', 'the body is nested too deeply');
  }
}

/** A value in another unit would change the meaning of every threshold. */
function matchesCatalog({type, value, unit}: SyncValue): boolean {
  const dataType = getDataType(type);
  const expectedType = isNumericType(dataType) ? 'number' : 'string';

  return unit === dataType.unit && typeof value === expectedType;
}

function parseValues(candidates: readonly unknown[]): SyncValue[] {
  if (candidates.length > MAX_VALUES_PER_REQUEST) {
    throw new SyncError(
      'request_too_large',
      `values has more than ${MAX_VALUES_PER_REQUEST} entries`,
    );
  }

  return candidates
    .map(candidate => v.safeParse(syncValueSchema, candidate))
    .filter(result => result.success)
    .map(result => result.output)
    .filter(matchesCatalog);
}

/**
 * Throws a `SyncError` for an oversized body or a malformed envelope. An invalid or unknown value is
 * dropped instead, since the phone would send a refused request again forever.
 */
export function parseSyncRequest(body: unknown): SyncRequest {
  if (getByteLength(body) > MAX_REQUEST_BYTES) {
    throw new SyncError(
      'request_too_large',
      `the body exceeds ${MAX_REQUEST_BYTES} bytes`,
    );
  }
  if (v.is(pingSchema, body)) {
    return {kind: 'ping'};
  }

  const envelope = v.safeParse(envelopeSchema, body, {abortEarly: true});
  if (!envelope.success) {
    const path = v.getDotPath(envelope.issues[0]) ?? 'the body';
    throw new SyncError('invalid_request', `${path} is missing or invalid`);
  }

  const {output} = envelope;
  const values = parseValues(output.values);
  const sleepResult = v.safeParse(v.nullish(sleepSummarySchema), output.sleep);
  const sleep = sleepResult.success ? sleepResult.output : null;
  const droppedCount =
    output.values.length - values.length + (sleepResult.success ? 0 : 1);

  return {
    kind: 'sync',
    payload: {...output, values, sleep: sleep ?? undefined},
    droppedCount,
  };
}
