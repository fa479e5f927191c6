import {STORE_KEYS} from '../../hub/lib/device/deviceKeys';
import {HubApp} from '../../hub/lib/HubApp';
import type {Clock} from '../../src/lib/services/Clock';
import {Emitter} from '../../test/fakes/Emitter';
import {
  createFakeHubServices,
  type FakeHubServices,
} from '../../test/fakes/hub/createFakeHubServices';
import {EXAMPLE_FLOWS} from '../../test/fakes/hub/exampleFlows';
import {FakeDevice} from '../../test/fakes/hub/FakeDevice';
import {FakeProPlatform} from '../../test/fakes/hub/FakeProPlatform';
import {
  createErrorReply,
  createJsonReply,
  type HttpReply,
} from './httpMessages';
import type {HubMode, RecordedRequest} from './standInApi';

export const PAIRED_DEVICE_ID = 'paired-device';

/** A Homey Pro that runs the real app on fake services, with one paired device and the example Flows. */
export class StandInHomey extends Emitter<RecordedRequest> {
  mode: HubMode = '200';
  readonly requests: RecordedRequest[] = [];
  readonly platform = new FakeProPlatform();
  readonly services: FakeHubServices;
  readonly app: HubApp;

  constructor(
    clock: Clock,
    private readonly token: string,
  ) {
    super();
    this.services = {
      ...createFakeHubServices({clock, platform: this.platform}),
      logError: (message, error) => console.error(message, error),
    };
    this.app = new HubApp(this.services);
  }

  async start(): Promise<void> {
    await this.app.start();
    await this.addDevice(PAIRED_DEVICE_ID, 'My iPhone', this.token);
  }

  /** Without `token`, the app generates one. */
  async addDevice(
    deviceId: string,
    name: string,
    token: string | null = null,
  ): Promise<void> {
    const device = new FakeDevice(this.services.flow, deviceId, name);

    await device.setStoreValue(STORE_KEYS.syncToken, token);
    this.services.flow.setFlows(deviceId, EXAMPLE_FLOWS);
    await this.app.startDevice(device);
  }

  async reset(): Promise<void> {
    await this.app.stop();

    this.mode = '200';
    this.requests.length = 0;
    this.services.flow.firedFlows.length = 0;

    await this.start();
  }

  /** Resolves to null in mode `hang`, where the request gets no reply. */
  async receiveRequest(
    token: string | null,
    body: unknown,
  ): Promise<HttpReply | null> {
    const timestamp = new Date(this.services.clock.getNowMs()).toISOString();
    const request = {timestamp, mode: this.mode, body};
    this.requests.push(request);
    this.emitValue(request);

    switch (request.mode) {
      case '200':
        return createJsonReply(await this.app.receiveRequest(token, body));
      case '404':
        return createErrorReply(404, 'not_found');
      case '500':
        return createErrorReply(500, 'internal_error');
      case 'hang':
        return null;
    }
  }
}
