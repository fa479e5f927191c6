import {healthKitModule} from './support/nativeModules';

import {HealthError} from '../../src/lib/health/HealthError';
import {nativeHealthSource} from '../../src/native/nativeHealthSource';

const STEPS = {identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count'};
const STEP_TOTAL_QUERY = {...STEPS, statistic: 'sum', startMs: 0, endMs: 1000};
const SAMPLE = {startMs: 0, endMs: 1000, value: 12};

const CALLS = [
  {
    method: 'requestReadAuthorization',
    argument: [STEPS.identifier],
    result: undefined,
  },
  {
    method: 'setObservedIdentifiers',
    argument: [STEPS.identifier],
    result: undefined,
  },
  {
    method: 'queryChanges',
    argument: {...STEPS, anchor: null, startMs: 0, limit: 500},
    result: {addedSamples: [SAMPLE], deletedCount: 1, anchor: 'YW5jaG9y'},
  },
  {
    method: 'querySamples',
    argument: {...STEPS, endMs: 1000, limit: 1},
    result: [SAMPLE],
  },
  {method: 'queryStatistic', argument: STEP_TOTAL_QUERY, result: 12800},
  {
    method: 'queryActivitySummaries',
    argument: {startDate: '2027-01-08', endDate: '2027-01-09'},
    result: [{date: '2027-01-09', isPaused: true}],
  },
];

/** React Native rejects with an Error that has the native code as a property. */
function createNativeError(code) {
  return Object.assign(new Error('HealthKit message'), {code});
}

describe.each(CALLS)('$method', ({method, argument, result}) => {
  it('delegates to the native module', async () => {
    healthKitModule[method].mockResolvedValue(result);

    await expect(nativeHealthSource[method](argument)).resolves.toEqual(result);
    expect(healthKitModule[method]).toHaveBeenCalledWith(argument);
  });

  it('rejects with a HealthError', async () => {
    healthKitModule[method].mockRejectedValue(createNativeError('locked'));

    await expect(nativeHealthSource[method](argument)).rejects.toBeInstanceOf(
      HealthError,
    );
  });
});

it.each(['locked', 'neverRequested', 'unsupported', 'queryFailed'])(
  'keeps the error code %s and its message',
  async code => {
    healthKitModule.queryStatistic.mockRejectedValue(createNativeError(code));

    await expect(
      nativeHealthSource.queryStatistic(STEP_TOTAL_QUERY),
    ).rejects.toMatchObject({code, message: 'HealthKit message'});
  },
);

it('reports an unknown error code as queryFailed', async () => {
  healthKitModule.queryStatistic.mockRejectedValue(
    createNativeError('EUNSPECIFIED'),
  );

  await expect(
    nativeHealthSource.queryStatistic(STEP_TOTAL_QUERY),
  ).rejects.toMatchObject({code: 'queryFailed'});
});

it('reports a device without health data as unavailable', async () => {
  healthKitModule.isAvailable.mockResolvedValue(false);

  await expect(nativeHealthSource.isAvailable()).resolves.toBe(false);
});

it('returns the identifiers that the native module supports', async () => {
  healthKitModule.getSupportedIdentifiers.mockImplementation(
    async identifiers => identifiers.slice(0, 1),
  );

  const identifiers = await nativeHealthSource.getSupportedIdentifiers([
    'HKQuantityTypeIdentifierStepCount',
    'HKQuantityTypeIdentifierDistanceRowing',
  ]);

  expect(identifiers).toEqual(['HKQuantityTypeIdentifierStepCount']);
});
