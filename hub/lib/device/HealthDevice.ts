import {DAY_MS, HOUR_MS} from '../../protocol/durations';
import type {SyncPayload} from '../../protocol/payload';
import {detectSilence} from '../events/detectSilence';
import type {HubEvent, StateTransition} from '../events/HubEvent';
import type {DeviceServices, HubServices} from '../HubServices';
import {HealthSnapshot} from '../state/HealthSnapshot';
import {
  createEmptyState,
  parseStoredState,
  type HubState,
} from '../state/HubState';
import {getNextMidnightMs} from '../state/phoneTime';
import {applySyncPayload} from '../sync/applySyncPayload';
import {SyncError} from '../sync/SyncError';
import type {Localizer} from '../text/Localizer';
import {SETTING_IDS, STORE_KEYS} from './deviceKeys';
import {DevicePublisher} from './DevicePublisher';
import {SyncEndpoint} from './SyncEndpoint';
import {TaskQueue} from './TaskQueue';

const SILENCE_WARNING_MS = DAY_MS;

/** One person's device. It serializes state changes, and persists each one before publishing it. */
export class HealthDevice {
  readonly endpoint: SyncEndpoint;
  /** Null if the stored state is unreadable. Only `eraseHealthData` overwrites such a state. */
  private state: HubState | null;
  private readonly queue = new TaskQueue();
  private readonly publisher: DevicePublisher;
  private cancelTimer: (() => void) | null = null;
  private isStopped = false;

  constructor(
    private readonly device: DeviceServices,
    private readonly services: HubServices,
    localizer: Localizer,
  ) {
    this.endpoint = new SyncEndpoint(device, services);
    this.publisher = new DevicePublisher(device, services, localizer);
    this.state = parseStoredState(device.getStoreValue(STORE_KEYS.state));
  }

  async start(): Promise<void> {
    await Promise.all([this.refreshState(), this.endpoint.start()]);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer?.();
    await this.waitUntilIdle();
  }

  getName(): string {
    return this.device.getName();
  }

  getSnapshot(): HealthSnapshot {
    const nowMs = this.services.clock.getNowMs();
    return new HealthSnapshot(this.state ?? createEmptyState(), nowMs);
  }

  /** Resolves once the new state is persisted. Capabilities and Flows follow. */
  receivePayload(payload: SyncPayload): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.state) {
        throw new SyncError('state_unreadable');
      }

      const nowMs = this.services.clock.getNowMs();
      const setting = this.device.getSetting(SETTING_IDS.maxEventAge);
      const maxAgeMinutes = typeof setting === 'number' ? setting : undefined;

      await this.commitTransition(
        applySyncPayload(this.state, payload, nowMs, maxAgeMinutes),
      );
    });
  }

  eraseHealthData(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.commitTransition({state: createEmptyState(), events: []});
      await this.publisher.removeHealthCapabilities();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.queue.waitUntilIdle();
    await this.publisher.waitUntilIdle();
  }

  /** Applies what time alone changes: the hours of silence and the midnight reset. */
  private refreshState(): Promise<void> {
    return this.queue.runTask(async () => {
      if (!this.state) {
        this.publishState([]);
        return;
      }

      try {
        const nowMs = this.services.clock.getNowMs();
        await this.commitTransition(detectSilence(this.state, nowMs));
      } catch (error) {
        this.services.logError('Failed to persist the hours of silence', error);
        this.publishState([]);
      }
    });
  }

  private async commitTransition({
    state,
    events,
  }: StateTransition): Promise<void> {
    if (state !== this.state) {
      await this.device.setStoreValue(STORE_KEYS.state, state);
      this.state = state;
    }

    this.publishState(events);
  }

  private publishState(events: readonly HubEvent[]): void {
    const snapshot = this.getSnapshot();
    const warning = this.getWarning(snapshot);

    this.publisher.enqueuePublication({snapshot, events, warning});
    this.scheduleRefresh(snapshot);
  }

  private getWarning({silenceMs}: HealthSnapshot): string | null {
    if (!this.state) {
      return this.services.translate('device.unreadableWarning');
    }

    const isSilent = silenceMs !== null && silenceMs >= SILENCE_WARNING_MS;
    return isSilent ? this.services.translate('device.silenceWarning') : null;
  }

  private scheduleRefresh({time, silenceMs}: HealthSnapshot): void {
    this.cancelTimer?.();
    if (this.isStopped || silenceMs === null) {
      return;
    }

    const untilMidnightMs = getNextMidnightMs(time) - time.nowMs;
    const untilNextHourMs = HOUR_MS - (silenceMs % HOUR_MS);

    this.cancelTimer = this.services.clock.startTimer(
      Math.min(untilMidnightMs, untilNextHourMs),
      () => void this.refreshState(),
    );
  }
}
