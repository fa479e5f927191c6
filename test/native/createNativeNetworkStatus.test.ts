import {netInfoModule} from './support/nativeModules';

import {createNativeNetworkStatus} from '../../src/native/createNativeNetworkStatus';
import {flushPromises} from '../fakes/FakeClock';
import {createDeferred} from './support/createDeferred';

const OFFLINE_STATE = {type: 'none', isConnected: false};

let networkStatus;

beforeEach(() => {
  globalThis.fetch = jest.fn(() => createDeferred().promise);
  networkStatus = createNativeNetworkStatus();
});

it('sends no reachability request', async () => {
  networkStatus.subscribe(() => {});
  await networkStatus.isConnected();

  expect(fetch).not.toHaveBeenCalled();
});

it('reads a change that happened while the app was suspended', async () => {
  await expect(networkStatus.isConnected()).resolves.toBe(true);

  netInfoModule.state = OFFLINE_STATE;

  await expect(networkStatus.isConnected()).resolves.toBe(false);
});

it('counts an unknown state as connected', async () => {
  netInfoModule.state = {type: 'unknown', isConnected: false};

  await expect(networkStatus.isConnected()).resolves.toBe(true);
});

it('notifies a subscriber of a lost connection', async () => {
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  await flushPromises();

  netInfoModule.emitState(OFFLINE_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('does not notify after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = networkStatus.subscribe(listener);
  await flushPromises();

  unsubscribe();
  netInfoModule.emitState(OFFLINE_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});
