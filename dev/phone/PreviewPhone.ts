import {
  DATA_TYPES,
  getDataType,
  type QuantityType,
  type TypeId,
} from '../../protocol/catalog';
import {SECOND_MS} from '../../protocol/durations';
import {selectEnabledTypeIds} from '../../src/store/selectors';
import {startApp, type AppRuntime} from '../../src/store/startApp';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {Emitter} from '../../test/fakes/Emitter';
import {OffsetClock} from '../session/OffsetClock';
import type {PreviewSession} from '../session/PreviewSession';
import {requestSession} from '../session/requestSession';
import {createEntry} from '../simulation/createEntry';
import {planScenarioEvent, type Scenario} from '../simulation/scenarios';
import {SimulatedHealth} from '../simulation/SimulatedHealth';
import {createPreviewServices} from './createPreviewServices';
import {readPhoneState, writePhoneState, type PhoneState} from './PhoneState';

const SIMULATION_INTERVAL_MS = 15 * SECOND_MS;

declare global {
  interface WindowEventMap {
    /** The phone's iframe hands its controls to the page around it. */
    phonestarted: CustomEvent<PreviewPhone>;
  }
}

/** What the control panel shows of the phone. */
export interface PhoneStatus {
  isSetupComplete: boolean;
  isLocked: boolean;
  isOffline: boolean;
  enabledTypeIds: TypeId[];
  requestedTypeIds: TypeId[];
  deniedTypeIds: TypeId[];
}

/** A simulated iPhone that runs the real app. Subscribers are notified when `status` changes. */
export class PreviewPhone extends Emitter<void> {
  readonly clock: OffsetClock;
  readonly runtime: AppRuntime;
  status: PhoneStatus;

  private readonly fakes = createFakeServices();
  private readonly health: SimulatedHealth;
  private isOffline = false;

  constructor(private readonly session: PreviewSession) {
    super();
    this.clock = new OffsetClock(session.clockOffsetMs);
    this.health = new SimulatedHealth(
      this.fakes.healthSource,
      session.startedAtMs,
    );
    this.restoreState(readPhoneState(session.id));

    this.runtime = startApp(
      createPreviewServices(this.fakes, this.clock, () => this.commitState()),
    );
    this.status = this.readStatus();

    setInterval(() => void this.deliverNewSamples(), SIMULATION_INTERVAL_MS);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.fakes.networkStatus.setConnected(!isOffline);
    this.commitState();
  }

  setLocked(isLocked: boolean): void {
    this.fakes.healthSource.isLocked = isLocked;
    this.commitState();
  }

  setReadAccess(typeId: TypeId, isAllowed: boolean): void {
    const {deniedTypeIds} = this.fakes.healthSource;
    if (isAllowed) {
      deniedTypeIds.delete(typeId);
    } else {
      deniedTypeIds.add(typeId);
    }
    this.commitState();
  }

  /** `value` is in the type's payload unit. */
  async addSample(
    {typeId, scale = 1}: QuantityType,
    value: number,
  ): Promise<void> {
    this.health.addEntries([
      createEntry(typeId, value / scale, this.clock.getNowMs()),
    ]);
    this.commitState();
    await this.deliverNewSamples();
  }

  runBackgroundSync(): Promise<void> {
    return this.runInBackground(() => this.fakes.backgroundScheduler.runTask());
  }

  /** Moves the hub's and the phone's clock to the scenario's event, and wakes the app as iOS would. */
  async runScenario(scenario: Scenario): Promise<void> {
    const {backgroundScheduler, healthSource} = this.fakes;
    const event = planScenarioEvent(
      scenario,
      this.health,
      this.clock.getNowMs(),
    );
    const {clockOffsetMs} = await requestSession('PATCH', event.timeMs);

    this.clock.setOffsetMs(clockOffsetMs);
    this.health.addEntries(event.entries);
    this.health.advanceTo(event.timeMs);
    this.commitState();

    const isObserved = healthSource.observedIdentifiers.includes(
      getDataType(scenario.typeId).healthKitIdentifier,
    );
    await this.runInBackground(() =>
      isObserved
        ? healthSource.fireObserver(scenario.typeId)
        : backgroundScheduler.runTask(),
    );
  }

  private async runInBackground(operation: () => Promise<void>): Promise<void> {
    this.fakes.appState.setActive(false);
    await operation();
    this.fakes.appState.setActive(true);
  }

  private async deliverNewSamples(): Promise<void> {
    const typeIds = this.health.advanceTo(this.clock.getNowMs());
    await Promise.all(
      typeIds.map(typeId => this.fakes.healthSource.fireObserver(typeId)),
    );
  }

  private restoreState(state: PhoneState): void {
    const {healthSource, keychain, networkStatus, storage} = this.fakes;

    for (const [key, value] of Object.entries(state.appStorage)) {
      storage.items.set(key, value);
    }
    for (const identifier of state.requestedIdentifiers) {
      healthSource.requestedIdentifiers.add(identifier);
    }
    for (const typeId of state.deniedTypeIds) {
      healthSource.deniedTypeIds.add(typeId);
    }
    keychain.syncUrl = state.keychain;
    healthSource.isLocked = state.isLocked;
    this.isOffline = state.isOffline;
    networkStatus.setConnected(!state.isOffline);

    this.health.addEntries(state.addedEntries);
    this.health.advanceTo(this.clock.getNowMs());
  }

  private commitState(): void {
    const {healthSource, keychain, storage} = this.fakes;

    writePhoneState({
      sessionId: this.session.id,
      appStorage: Object.fromEntries(storage.items),
      keychain: keychain.syncUrl,
      requestedIdentifiers: [...healthSource.requestedIdentifiers],
      deniedTypeIds: [...healthSource.deniedTypeIds],
      addedEntries: this.health.addedEntries,
      isLocked: healthSource.isLocked,
      isOffline: this.isOffline,
    });

    this.status = this.readStatus();
    this.emitValue();
  }

  private readStatus(): PhoneStatus {
    const {healthSource} = this.fakes;
    const appState = this.runtime.store.getState();

    return {
      isSetupComplete: appState.config.isSetupComplete,
      isLocked: healthSource.isLocked,
      isOffline: this.isOffline,
      enabledTypeIds: selectEnabledTypeIds(appState),
      requestedTypeIds: DATA_TYPES.filter(({healthKitIdentifier}) =>
        healthSource.requestedIdentifiers.has(healthKitIdentifier),
      ).map(dataType => dataType.typeId),
      deniedTypeIds: [...healthSource.deniedTypeIds],
    };
  }
}
