import {NativeHealthKit} from 'pulsehaus-health-kit';
import * as v from 'valibot';
import {HealthError} from '../lib/health/HealthError';
import type {HealthSource} from '../lib/health/HealthSource';
import {subscribeToDeliveries} from './subscribeToDeliveries';

const NativeErrorSchema = v.object({
  code: v.picklist(['locked', 'neverRequested', 'unsupported', 'queryFailed']),
  message: v.string(),
});

function throwHealthError(error: unknown): never {
  throw v.is(NativeErrorSchema, error)
    ? new HealthError(error.code, error.message)
    : new HealthError('queryFailed', String(error));
}

export const nativeHealthSource: HealthSource = {
  isAvailable: () => NativeHealthKit.isAvailable(),

  getSupportedIdentifiers: identifiers =>
    NativeHealthKit.getSupportedIdentifiers(identifiers),

  requestReadAuthorization: identifiers =>
    NativeHealthKit.requestReadAuthorization(identifiers).catch(
      throwHealthError,
    ),

  queryChanges: query =>
    NativeHealthKit.queryChanges(query).catch(throwHealthError),

  querySamples: query =>
    NativeHealthKit.querySamples(query).catch(throwHealthError),

  queryStatistic: query =>
    NativeHealthKit.queryStatistic(query).catch(throwHealthError),

  queryActivitySummaries: query =>
    NativeHealthKit.queryActivitySummaries(query).catch(throwHealthError),

  setObservedIdentifiers: identifiers =>
    NativeHealthKit.setObservedIdentifiers(identifiers).catch(throwHealthError),

  subscribeToDeliveries,
};
