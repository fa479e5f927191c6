import type {HubApp} from '../HubApp';
import type {PairingState} from './PairingState';

/** Serves one open pairing or repair view. For pairing, `deviceId` is that of a device yet to be created. */
export class PairingSession {
  private isPhoneConnected = false;

  constructor(
    private readonly app: HubApp,
    private readonly deviceId: string,
    private readonly sendState: (state: PairingState) => Promise<unknown>,
  ) {
    app.events.on('deviceStarted', this.handleDeviceStarted);
    app.events.on('requestAccepted', this.handleRequestAccepted);
  }

  async getState(): Promise<PairingState> {
    const endpoint = this.app.getDevices().get(this.deviceId)?.endpoint;
    await endpoint?.refreshUrls();

    return {
      locale: this.app.localizer.viewLocale,
      deviceId: this.deviceId,
      syncUrls: endpoint?.getUrls() ?? null,
      isPhoneConnected: this.isPhoneConnected,
    };
  }

  close(): void {
    this.app.events.off('deviceStarted', this.handleDeviceStarted);
    this.app.events.off('requestAccepted', this.handleRequestAccepted);
  }

  private readonly handleDeviceStarted = (deviceId: string): void => {
    if (deviceId === this.deviceId) {
      void this.updateView();
    }
  };

  private readonly handleRequestAccepted = (deviceId: string): void => {
    if (deviceId === this.deviceId && !this.isPhoneConnected) {
      this.isPhoneConnected = true;
      void this.updateView();
    }
  };

  private async updateView(): Promise<void> {
    try {
      await this.sendState(await this.getState());
    } catch (error) {
      this.app.services.logError('Failed to update the pairing view', error);
    }
  }
}
