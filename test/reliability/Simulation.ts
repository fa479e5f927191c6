import {completeSetup} from '../../src/store/thunks/completeSetup';
import {connectHub} from '../../src/store/thunks/connectHub';
import {requestSync} from '../../src/store/thunks/requestSync';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';
import {PhoneProcess} from './PhoneProcess';
import {SimulatedHub} from './SimulatedHub';

/** One type for each reader that keeps state on the hub in its own way. */
export const TYPE_IDS = [
  'activityRings',
  'stepCount',
  'uvExposure',
  'heartRate',
  'sleep',
  'bodyMass',
  'workout',
];

/** Covers every timeout and retry of the syncs that a step starts. */
const STEP_DURATION_MS = 120_000;

/** The real phone app and the real hub app, joined by a network that can fail. */
export class Simulation {
  /** The health store's samples, each with its `typeId`. */
  samples = [];
  activitySummaries = new Map();
  /** The workouts that were saved since their type was last enabled. */
  expectedWorkouts = new Set();
  /** The types that the hub may hold although the phone has lost its record of sending them. */
  orphanedTypeIds = new Set();
  /** The types that left the phone while they were disabled. */
  leakedTypeIds = [];
  postedBodies = [];
  isReplyLost = false;

  constructor(startMs) {
    this.services = createFakeServices(startMs);
    this.hub = new SimulatedHub(this.services.clock);
  }

  get state() {
    return this.process.store.getState();
  }

  async startSystem() {
    await this.hub.restartApp();
    this.services.appState.setActive(false);
    await this.launchProcess();
    await this.runStep(() => this.runSetup());
  }

  /** Does not wait for the thunk, which never settles if the process is killed. */
  dispatchThunk(thunk) {
    void this.process.store.dispatch(thunk);
  }

  runSetup() {
    this.dispatchThunk(async (dispatch, getState) => {
      const errorCode = await dispatch(
        connectHub(`https://homey.example/sync/${this.hub.token}`),
      );
      if (errorCode === null && !getState().config.isSetupComplete) {
        await dispatch(enableTypes(TYPE_IDS));
        await dispatch(completeSetup());
      }
    });
  }

  async runStep(applyStep) {
    const {postedTypeIds} = this.state.syncProgress;
    await applyStep();
    await this.services.clock.advanceTime(STEP_DURATION_MS);

    if (!this.state.config.isSetupComplete) {
      this.markOrphaned(postedTypeIds);
    }
    this.forgetWorkoutsIfDisabled();

    if (this.process.isKilled) {
      await this.relaunchProcess();
    }
  }

  /** Ends every fault, connects, which makes a full sync due, and syncs. */
  async runCleanFullSync() {
    const {healthSource, hubClient, keychain, networkStatus, storage} =
      this.services;

    await this.runStep(() => {
      this.process.remainingCheckpointCount = Infinity;
      this.hub.device.storeError = null;
      this.isReplyLost = false;
      hubClient.mode = '200';
      healthSource.isLocked = false;
      keychain.isAccessible = true;
      storage.isWritable = true;
      networkStatus.setConnected(true);
    });
    await this.runStep(() => this.runSetup());
    await this.runStep(() => this.dispatchThunk(requestSync('manual')));
  }

  async launchProcess() {
    const hubClient = {postRequest: request => this.postRequest(request)};
    this.process = new PhoneProcess({...this.services, hubClient});
    await flushPromises();
  }

  async relaunchProcess() {
    if (this.state.session.hasStorageWriteFailed) {
      this.markOrphaned(this.state.syncProgress.postedTypeIds);
    }

    await this.launchProcess();
    if (this.state.session.launchStatus === 'failed') {
      this.process.remainingCheckpointCount = 0;
      this.services.storage.isReadable = true;
      await this.launchProcess();
    }
    this.forgetWorkoutsIfDisabled();
  }

  /** A request leaves the phone at the moment of the call, unless its signal is aborted by then. */
  recordLeakedTypes({body: {values = [], sleep}, signal}) {
    if (!signal?.aborted) {
      const typeIds = [
        ...values.map(value => value.type),
        ...(sleep ? ['sleep'] : []),
      ];
      this.leakedTypeIds.push(
        ...typeIds.filter(typeId => !(typeId in this.state.selections)),
      );
    }
  }

  async postRequest(request) {
    this.recordLeakedTypes(request);

    const response = await this.services.hubClient.postRequest(request);
    if (!response.isOk) {
      return response;
    }

    this.postedBodies.push(request.body);

    const hubResponse = await this.hub.receiveRequest(request.body);
    return this.isReplyLost
      ? {isOk: false, errorCode: 'unreachable', httpStatus: null}
      : hubResponse;
  }

  markOrphaned(typeIds) {
    for (const typeId of typeIds) {
      this.orphanedTypeIds.add(typeId);
    }
  }

  forgetWorkoutsIfDisabled() {
    if (!('workout' in this.state.selections)) {
      this.expectedWorkouts.clear();
    }
  }
}
