import {
  asyncStorageModule,
  backgroundFetchModule,
  backgroundTaskModule,
  healthKitModule,
} from './support/nativeModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {AppRegistry, AppState} from 'react-native';
import {App} from '../../src/App';
import {createNativeServices} from '../../src/native/createNativeServices';
import {nativeKeychain} from '../../src/native/nativeKeychain';
import {startApp} from '../../src/store/startApp';
import {createFakeServices} from '../fakes/createFakeServices';
import {launchConnectedApp, SYNC_TOKEN, SYNC_URL} from '../support/testApp';
import {createDeferred} from './support/createDeferred';

jest.mock('../../src/App', () => ({App: jest.fn()}));

const SETUP_TIME_MS = Date.parse('2027-01-09T10:00:00+01:00');
const LAUNCH_TIME_MS = Date.parse('2027-01-09T10:20:00+01:00');
const SAMPLE_TIME_MS = Date.parse('2027-01-09T10:19:00+01:00');

let hubRequests;
let onHubRequest;

function getStoredText() {
  return [...asyncStorageModule.valuesByKey.values()].join();
}

async function launchInBackground() {
  startApp(createNativeServices());
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  await launchConnectedApp(['heartRate'], {
    ...createFakeServices(SETUP_TIME_MS),
    keychain: nativeKeychain,
    storage: AsyncStorage,
  });

  const samples = [{startMs: SAMPLE_TIME_MS, endMs: SAMPLE_TIME_MS, value: 72}];
  healthKitModule.querySamples.mockResolvedValue(samples);
  healthKitModule.queryChanges.mockResolvedValue({
    addedSamples: samples,
    deletedCount: 0,
    anchor: 'anchor-after-sample',
  });

  hubRequests = [];
  onHubRequest = () => {};
  axios.defaults.adapter = async config => {
    hubRequests.push({url: config.url, body: JSON.parse(config.data)});
    onHubRequest();
    return {status: 200, data: '', config, request: {responseURL: config.url}};
  };

  AppState.currentState = 'background';
  jest.useFakeTimers({now: LAUNCH_TIME_MS});
});

afterEach(() => jest.useRealTimers());

describe.each([
  {
    cause: 'a HealthKit delivery',
    startWork: () => healthKitModule.addDelivery('delivery'),
    isWorkCompleted: () => healthKitModule.acknowledgedIds.length === 1,
  },
  {
    cause: 'a background fetch',
    startWork: () => backgroundFetchModule.startTask(),
    isWorkCompleted: () => !backgroundFetchModule.isTaskRunning,
  },
])('a launch for $cause', ({startWork, isWorkCompleted}) => {
  beforeEach(() => startWork());

  it('posts the new sample once to the stored URL', async () => {
    await launchInBackground();

    expect(hubRequests).toMatchObject([
      {url: SYNC_URL, body: {values: [{type: 'heartRate', value: 72}]}},
    ]);
  });

  it('reports completion to iOS only after the new anchor is stored', async () => {
    const write = createDeferred();
    onHubRequest = () => {
      asyncStorageModule.writeBarrier = write.promise;
    };
    await launchInBackground();
    expect(hubRequests).toHaveLength(1);
    expect(isWorkCompleted()).toBe(false);

    write.resolve();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStoredText()).toContain('anchor-after-sample');
    expect(isWorkCompleted()).toBe(true);
  });

  it('leaves no background task running', async () => {
    await launchInBackground();

    expect(backgroundTaskModule.runningTaskIds.size).toBe(0);
  });

  it('keeps the sync URL out of storage', async () => {
    await launchInBackground();

    expect(getStoredText()).not.toContain(SYNC_TOKEN);
  });
});

it('handles a pending delivery from index.js with no component mounted', async () => {
  healthKitModule.addDelivery('delivery');

  jest.requireActual('../../index');
  await jest.advanceTimersByTimeAsync(1000);

  expect(hubRequests).toHaveLength(1);
  expect(healthKitModule.acknowledgedIds).toEqual(['delivery']);
  expect(AppRegistry.getAppKeys()).toContain('Pulsehaus');
  expect(App).not.toHaveBeenCalled();
});
