import {TEST_SYNC_URL} from '../../dev/hub/testSyncUrl';
import {SimulatedHealth} from '../../dev/simulation/SimulatedHealth';
import {simulateRun} from '../../dev/simulation/simulateRun';
import {TYPICAL_TYPE_IDS} from '../../dev/simulation/typicalTypeIds';
import type {TypeId} from '../../protocol/catalog';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../protocol/durations';
import {startApp, type AppRuntime} from '../../src/store/startApp';
import {completeSetup} from '../../src/store/thunks/completeSetup';
import {connectHub} from '../../src/store/thunks/connectHub';
import {requestSync} from '../../src/store/thunks/requestSync';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';

const CAPTURE_TIME_MS = Date.parse('2027-01-09T09:41');
const LAST_SYNC_TIME_MS = CAPTURE_TIME_MS - 2 * MINUTE_MS;
const RETRY_DURATION_MS = 10 * SECOND_MS;

const MORNING_RUN = {
  startMs: Date.parse('2027-01-09T08:30'),
  endMs: Date.parse('2027-01-09T09:01'),
};

/** Brings the real store into a scenario's state through fake services and simulated health data. */
export class ScenarioPhone {
  readonly services = createFakeServices(CAPTURE_TIME_MS);
  private readonly health = new SimulatedHealth(
    this.services.healthSource,
    CAPTURE_TIME_MS,
  );
  private runtime: AppRuntime | undefined;

  /** Starts the app, unless it is running. */
  async launchApp(): Promise<AppRuntime> {
    this.runtime ??= startApp(this.services);
    await flushPromises();
    return this.runtime;
  }

  /** Does not wait for a thunk that a fake keeps pending. */
  async dispatchAction(action): Promise<void> {
    const {store} = await this.launchApp();
    store.dispatch(action);
    await flushPromises();
  }

  async chooseTypes(typeIds = TYPICAL_TYPE_IDS): Promise<void> {
    await this.dispatchAction(connectHub(TEST_SYNC_URL));
    await this.dispatchAction(enableTypes(typeIds));
  }

  async completeSetup(typeIds = TYPICAL_TYPE_IDS): Promise<void> {
    this.health.addEntries(simulateRun(MORNING_RUN));
    await this.completeSetupAt(LAST_SYNC_TIME_MS, typeIds);
    this.services.clock.setTime(CAPTURE_TIME_MS);
  }

  /** After a successful first sync, injects a fault and runs a manual sync with a new sample. */
  async syncWithFault(
    injectFault: (services: FakeServices) => void,
  ): Promise<void> {
    await this.completeSetup();
    injectFault(this.services);

    this.moveToTime(CAPTURE_TIME_MS);
    this.services.healthSource.addSample('heartRate', {
      value: 72,
      startMs: CAPTURE_TIME_MS,
      endMs: CAPTURE_TIME_MS,
    });
    await this.dispatchAction(requestSync('manual'));
    await this.services.clock.advanceTime(RETRY_DURATION_MS);
  }

  /** Fills the log with three days of background syncs, locked at night and briefly offline each morning. */
  async fillHistory(): Promise<void> {
    const {appState, clock, healthSource, networkStatus} = this.services;
    const startMs = LAST_SYNC_TIME_MS - 72 * HOUR_MS;
    await this.completeSetupAt(startMs, TYPICAL_TYPE_IDS);
    const {store} = await this.launchApp();
    appState.setActive(false);

    const gapsMinutes = [16, 7, 23, 9, 31, 6, 18];
    for (let index = 0, timeMs = startMs; timeMs < CAPTURE_TIME_MS; index++) {
      const time = new Date(timeMs);
      const isNight = time.getHours() < 6;
      this.moveToTime(timeMs);
      healthSource.isLocked = isNight;
      networkStatus.setConnected(
        time.getHours() !== 8 || time.getMinutes() < 25,
      );

      await store.dispatch(requestSync(index % 3 === 0 ? 'live' : 'interval'));
      timeMs +=
        (isNight ? 75 : gapsMinutes[index % gapsMinutes.length]) * MINUTE_MS;
    }
    clock.setTime(CAPTURE_TIME_MS);
    appState.setActive(true);
  }

  private async completeSetupAt(
    timeMs: number,
    typeIds: TypeId[],
  ): Promise<void> {
    this.moveToTime(timeMs);
    await this.chooseTypes(typeIds);
    await this.dispatchAction(completeSetup());
  }

  private moveToTime(timeMs: number): void {
    this.services.clock.setTime(timeMs);
    this.health.advanceTo(timeMs);
  }
}
