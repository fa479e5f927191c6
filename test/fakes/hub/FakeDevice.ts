import {FIXED_CAPABILITY_IDS} from '../../../hub/lib/device/deviceKeys';
import type {HubEvent} from '../../../hub/lib/events/HubEvent';
import type {DeviceServices, FlowTokens} from '../../../hub/lib/HubServices';
import type {FakeFlow} from './FakeFlow';

/** A Homey device. Its store, settings and capabilities outlive a restart of the app. */
export class FakeDevice implements DeviceServices {
  readonly settings: Record<string, unknown> = {};
  readonly capabilities = new Map<string, string | number | null>(
    Object.values(FIXED_CAPABILITY_IDS).map(id => [id, null]),
  );
  warning: string | null = null;
  storeWriteCount = 0;
  /** While set, `setStoreValue` rejects with it. */
  storeError: Error | null = null;
  /** Holds JSON, as Homey does, so that a value which JSON cannot represent is noticed. */
  private readonly store = new Map<string, string>();

  constructor(
    private readonly flow: FakeFlow,
    private readonly deviceId: string,
    private readonly name: string,
  ) {}

  getDeviceId(): string {
    return this.deviceId;
  }

  getName(): string {
    return this.name;
  }

  getStoreValue(key: string): unknown {
    return JSON.parse(this.store.get(key) ?? 'null');
  }

  async setStoreValue(key: string, value: unknown): Promise<void> {
    if (this.storeError) {
      throw this.storeError;
    }

    this.store.set(key, JSON.stringify(value));
    this.storeWriteCount += 1;
  }

  getSetting(key: string): unknown {
    return this.settings[key] ?? null;
  }

  async setSettings(settings: Record<string, string>): Promise<void> {
    Object.assign(this.settings, settings);
  }

  hasCapability(capabilityId: string): boolean {
    return this.capabilities.has(capabilityId);
  }

  async addCapability(capabilityId: string): Promise<void> {
    this.capabilities.set(capabilityId, null);
  }

  async removeCapability(capabilityId: string): Promise<void> {
    this.capabilities.delete(capabilityId);
  }

  getCapabilityValue(capabilityId: string): unknown {
    return this.capabilities.get(capabilityId) ?? null;
  }

  async setCapabilityValue(
    capabilityId: string,
    value: string | number | null,
  ): Promise<void> {
    if (!this.hasCapability(capabilityId)) {
      throw new Error(`Invalid Capability: ${capabilityId}`);
    }
    this.capabilities.set(capabilityId, value);
  }

  async setWarning(message: string | null): Promise<void> {
    this.warning = message;
  }

  async getFlowArgumentValues(
    cardId: string,
  ): Promise<Record<string, unknown>[]> {
    return this.flow.getArgumentValues(this.deviceId, cardId);
  }

  async triggerFlow(
    cardId: string,
    tokens: FlowTokens,
    event: HubEvent,
  ): Promise<void> {
    this.flow.triggerCard(this.deviceId, cardId, tokens, event);
  }
}
