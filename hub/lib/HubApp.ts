import {EventEmitter} from 'node:events';

import {MINUTE_MS} from '../protocol/durations';
import {UNKNOWN_TOKEN_MESSAGE} from '../protocol/payload';
import {HealthDevice} from './device/HealthDevice';
import {registerFlowCards} from './flow/registerFlowCards';
import type {DeviceServices, HubServices, WebhookMessage} from './HubServices';
import {HealthSnapshot} from './state/HealthSnapshot';
import {createEmptyState} from './state/HubState';
import {parseSyncRequest} from './sync/parseSyncRequest';
import {SyncError} from './sync/SyncError';
import {Localizer} from './text/Localizer';
import {registerWidgetSettings} from './widgets/registerWidgetSettings';

/** Homey has no event for a changed LAN address. */
const URL_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export interface SyncReply {
  ok: true;
  /** The number of values that were invalid or of an unknown type. */
  droppedCount: number;
}

interface HubAppEvents {
  deviceStarted: [deviceId: string];
  requestAccepted: [deviceId: string];
}

/** The whole app. The Homey classes and the stand-in hub both delegate to it. */
export class HubApp {
  readonly localizer: Localizer;
  readonly events = new EventEmitter<HubAppEvents>();
  private readonly devicesById = new Map<string, HealthDevice>();
  private cancelUrlTimer: (() => void) | null = null;
  private unregisterWebhook: (() => Promise<void>) | null = null;

  constructor(readonly services: HubServices) {
    this.localizer = new Localizer(services.language, services.translate);
  }

  async start(): Promise<void> {
    const {flow, platform} = this.services;

    registerFlowCards(flow, this.localizer, id => this.getSnapshot(id));
    this.scheduleUrlRefresh();

    if (platform.kind === 'pro') {
      registerWidgetSettings(platform.dashboards, this);
    } else if (platform.webhook) {
      this.unregisterWebhook = await platform.webhook.register(
        message => void this.receiveWebhookMessage(message),
      );
    } else {
      this.services.logError('env.json lacks WEBHOOK_ID or WEBHOOK_SECRET');
    }
  }

  async stop(): Promise<void> {
    this.cancelUrlTimer?.();

    await Promise.all([
      this.unregisterWebhook?.(),
      ...[...this.devicesById.keys()].map(id => this.stopDevice(id)),
    ]);
  }

  async startDevice(deviceServices: DeviceServices): Promise<HealthDevice> {
    const deviceId = deviceServices.getDeviceId();
    const device = new HealthDevice(
      deviceServices,
      this.services,
      this.localizer,
    );

    this.devicesById.set(deviceId, device);
    await device.start();
    this.events.emit('deviceStarted', deviceId);

    return device;
  }

  async stopDevice(deviceId: string): Promise<void> {
    const device = this.devicesById.get(deviceId);
    this.devicesById.delete(deviceId);
    await device?.stop();
  }

  getDevices(): ReadonlyMap<string, HealthDevice> {
    return this.devicesById;
  }

  /** Returns an empty snapshot if there is no such device. */
  getSnapshot(deviceId: string | null): HealthSnapshot {
    const device = deviceId === null ? null : this.devicesById.get(deviceId);
    return (
      device?.getSnapshot() ??
      new HealthSnapshot(createEmptyState(), this.services.clock.getNowMs())
    );
  }

  /** Handles a request of either transport. Rejects with a `SyncError` if it is refused. */
  async receiveRequest(token: unknown, body: unknown): Promise<SyncReply> {
    const entry = [...this.devicesById].find(
      ([, device]) =>
        typeof token === 'string' && device.endpoint.acceptsToken(token),
    );
    if (!entry) {
      throw new SyncError(UNKNOWN_TOKEN_MESSAGE);
    }

    const [deviceId, device] = entry;
    const request = parseSyncRequest(body);
    if (request.kind === 'sync') {
      await device.receivePayload(request.payload);
    }

    this.events.emit('requestAccepted', deviceId);
    return {
      ok: true,
      droppedCount: request.kind === 'sync' ? request.droppedCount : 0,
    };
  }

  /** Resolves when the capability updates and Flows of all answered requests are done. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(
      [...this.devicesById.values()].map(device => device.waitUntilIdle()),
    );
  }

  /** A webhook has no reply, so a refusal can only be logged. */
  private async receiveWebhookMessage(message: WebhookMessage): Promise<void> {
    try {
      await this.receiveRequest(message.query.token, message.body);
    } catch (error) {
      this.services.logError('Refused a webhook message', error);
    }
  }

  private scheduleUrlRefresh(): void {
    this.cancelUrlTimer = this.services.clock.startTimer(
      URL_REFRESH_INTERVAL_MS,
      () => {
        for (const device of this.devicesById.values()) {
          void device.endpoint.refreshUrls();
        }
        this.scheduleUrlRefresh();
      },
    );
  }
}
