import * as v from 'valibot';

import {pingSchema, syncPayloadSchema} from '../../../protocol/payload';
import type {RecordedRequest} from '../../hub/standInApi';

/** Counts values as the app's History does, with the sleep summary as one. */
export function describeRequest({body}: RecordedRequest): string {
  if (v.is(pingSchema, body)) {
    return 'Ping';
  }
  if (!v.is(syncPayloadSchema, body)) {
    return 'Invalid body';
  }

  const valueCount = body.values.length + (body.sleep ? 1 : 0);
  return valueCount === 1 ? '1 value' : `${valueCount} values`;
}
