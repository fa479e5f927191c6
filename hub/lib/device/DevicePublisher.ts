import {formatTimestamp} from '../../protocol/timestamps';
import type {HubEvent} from '../events/HubEvent';
import {createTriggerCalls, removeUnwatchedCalls} from '../flow/triggerCalls';
import type {DeviceServices, HubServices} from '../HubServices';
import {getCapabilityId, METRICS} from '../metrics';
import {formatTextValue} from '../metrics/formatMetricValue';
import type {MetricValue} from '../metrics/Metric';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';
import {FIXED_CAPABILITY_IDS} from './deviceKeys';
import {TaskQueue} from './TaskQueue';

export interface Publication {
  snapshot: HealthSnapshot;
  events: readonly HubEvent[];
  warning: string | null;
}

function getCapabilityValues(
  snapshot: HealthSnapshot,
  localizer: Localizer,
): Map<string, MetricValue | null> {
  const values = new Map<string, MetricValue | null>();

  const {lastSyncAtMs, time} = snapshot;
  const lastSyncAt =
    lastSyncAtMs === null
      ? null
      : formatTimestamp(lastSyncAtMs, time.utcOffsetMinutes);
  values.set(
    FIXED_CAPABILITY_IDS.lastSync,
    lastSyncAt && localizer.formatTimestamp(lastSyncAt, 'dateTime'),
  );

  for (const metric of METRICS) {
    const value = snapshot.getReading(metric)?.value ?? null;
    values.set(
      getCapabilityId(metric),
      typeof value === 'string'
        ? formatTextValue(metric, value, localizer)
        : value,
    );
  }

  return values;
}

/** Shows a persisted state on Homey. It has its own queue, so that no reply waits for this slow work. */
export class DevicePublisher {
  private readonly queue = new TaskQueue();
  /** Undefined until the first publication, since Homey keeps a warning across restarts. */
  private shownWarning: string | null | undefined;

  constructor(
    private readonly device: DeviceServices,
    private readonly services: HubServices,
    private readonly localizer: Localizer,
  ) {}

  /** Capabilities go first, so that a Flow which reads one gets the new value. */
  enqueuePublication({snapshot, events, warning}: Publication): void {
    void this.queue.runTask(async () => {
      await this.runStep('update capabilities', () =>
        this.updateCapabilities(snapshot),
      );

      await Promise.all([
        this.triggerFlows(events, snapshot),
        this.runStep('set the warning', () => this.updateWarning(warning)),
        this.runStep('refresh widgets', () => this.refreshWidgets()),
      ]);
    });
  }

  removeHealthCapabilities(): Promise<void> {
    return this.queue.runTask(async () => {
      for (const capabilityId of METRICS.map(getCapabilityId)) {
        if (this.device.hasCapability(capabilityId)) {
          await this.device.removeCapability(capabilityId);
        }
      }
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async updateCapabilities(snapshot: HealthSnapshot): Promise<void> {
    const {device} = this;

    for (const [id, value] of getCapabilityValues(snapshot, this.localizer)) {
      const isAdded = device.hasCapability(id);
      const shownValue = isAdded ? device.getCapabilityValue(id) : null;
      if (value === shownValue) {
        continue;
      }

      await this.runStep(`set capability ${id}`, async () => {
        if (!isAdded) {
          await device.addCapability(id);
        }
        await device.setCapabilityValue(id, value);
      });
    }
  }

  private async triggerFlows(
    events: readonly HubEvent[],
    snapshot: HealthSnapshot,
  ): Promise<void> {
    // If this step fails, every call is made, so that no Flow is missed.
    let calls = createTriggerCalls(events);
    await this.runStep('read the arguments of the Flows', async () => {
      calls = await removeUnwatchedCalls(calls, this.device);
    });

    const context = {snapshot, localizer: this.localizer};
    await Promise.all(
      calls.map(({card, event}) =>
        this.runStep(`trigger card ${card.id}`, () => {
          const tokens = card.createTokens(event, context);
          return this.device.triggerFlow(card.id, tokens, event);
        }),
      ),
    );
  }

  private async updateWarning(warning: string | null): Promise<void> {
    if (warning !== this.shownWarning) {
      await this.device.setWarning(warning);
      this.shownWarning = warning;
    }
  }

  private async refreshWidgets(): Promise<void> {
    const {platform} = this.services;
    if (platform.kind === 'pro') {
      await platform.dashboards.refreshWidgets();
    }
  }

  /** Logs a failure, so that one capability or Flow cannot stop the others. */
  private async runStep(
    description: string,
    step: () => Promise<void>,
  ): Promise<void> {
    try {
      await step();
    } catch (error) {
      this.services.logError(`Failed to ${description}`, error);
    }
  }
}
