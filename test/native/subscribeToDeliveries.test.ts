import {healthKitModule} from './support/nativeModules';

import {subscribeToDeliveries} from '../../src/native/subscribeToDeliveries';
import {flushPromises} from '../fakes/FakeClock';
import {createDeferred} from './support/createDeferred';

afterEach(() => jest.restoreAllMocks());

it('does not call the listener when no delivery is pending', async () => {
  const listener = jest.fn(async () => {});

  subscribeToDeliveries(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('handles all pending deliveries with one call', async () => {
  const listener = jest.fn(async () => {});
  healthKitModule.addDelivery('heart');
  healthKitModule.addDelivery('sleep');

  subscribeToDeliveries(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(healthKitModule.acknowledgedIds).toEqual(['heart', 'sleep']);
});

it('handles a delivery that arrives before the pending ids do', async () => {
  subscribeToDeliveries(async () => {});

  healthKitModule.addDelivery('heart');
  await flushPromises();

  expect(healthKitModule.acknowledgedIds).toEqual(['heart']);
});

it('acknowledges a delivery only when its own call has settled', async () => {
  const firstCall = createDeferred();
  const secondCall = createDeferred();
  subscribeToDeliveries(
    jest
      .fn()
      .mockReturnValueOnce(firstCall.promise)
      .mockReturnValueOnce(secondCall.promise),
  );
  healthKitModule.addDelivery('first');
  healthKitModule.addDelivery('second');

  firstCall.resolve();
  await flushPromises();

  expect(healthKitModule.acknowledgedIds).toEqual(['first']);
});

it('acknowledges a delivery whose listener rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  healthKitModule.addDelivery('heart');

  subscribeToDeliveries(() => Promise.reject(new Error('Sync failed')));
  await flushPromises();

  expect(healthKitModule.acknowledgedIds).toEqual(['heart']);
});

it('does not call the listener after unsubscribing', async () => {
  const listener = jest.fn(async () => {});
  healthKitModule.addDelivery('pending');
  const unsubscribe = subscribeToDeliveries(listener);

  unsubscribe();
  healthKitModule.addDelivery('later');
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
