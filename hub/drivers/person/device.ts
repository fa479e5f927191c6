import Homey from 'homey';

import {FIXED_CAPABILITY_IDS} from '../../lib/device/deviceKeys';
import type {HealthDevice} from '../../lib/device/HealthDevice';
import type {HubEvent} from '../../lib/events/HubEvent';
import type {DeviceServices, FlowTokens} from '../../lib/HubServices';
import {getHubApp} from '../../sdk/getHubApp';

/** `Homey.Device` already has most of `DeviceServices`. */
class PersonDevice extends Homey.Device implements DeviceServices {
  private healthDevice?: HealthDevice;

  override async onInit(): Promise<void> {
    const healthDevice = await getHubApp(this.homey).startDevice(this);
    this.healthDevice = healthDevice;

    this.registerCapabilityListener(FIXED_CAPABILITY_IDS.replaceToken, () =>
      healthDevice.endpoint.replaceToken(),
    );
    this.registerCapabilityListener(FIXED_CAPABILITY_IDS.eraseData, () =>
      healthDevice.eraseHealthData(),
    );
  }

  override async onSettings(change: {changedKeys: string[]}): Promise<void> {
    this.healthDevice?.endpoint.assertUrlsUnchanged(change.changedKeys);
  }

  override async onUninit(): Promise<void> {
    await getHubApp(this.homey).stopDevice(this.getDeviceId());
  }

  override onDeleted(): void {
    this.onUninit().catch(error => this.error(error));
  }

  getDeviceId(): string {
    return (this.getData() as {id: string}).id;
  }

  getFlowArgumentValues(cardId: string): Promise<Record<string, unknown>[]> {
    const card = this.homey.flow.getDeviceTriggerCard(cardId);
    return card.getArgumentValues(this) as Promise<Record<string, unknown>[]>;
  }

  async triggerFlow(
    cardId: string,
    tokens: FlowTokens,
    event: HubEvent,
  ): Promise<void> {
    const card = this.homey.flow.getDeviceTriggerCard(cardId);
    await card.trigger(this, tokens, event);
  }
}

export = PersonDevice;
