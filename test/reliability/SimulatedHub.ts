import {HubApp} from '../../hub/lib/HubApp';
import {createFakeHubServices} from '../fakes/hub/createFakeHubServices';
import {EXAMPLE_FLOWS} from '../fakes/hub/exampleFlows';
import {FakeDevice} from '../fakes/hub/FakeDevice';

const DEVICE_ID = 'device';
const FLOWS = [
  ...EXAMPLE_FLOWS,
  {triggerId: 'step_goal_reached', argumentValues: {steps: 200}},
];

/** The real hub app on fake Homey services, with a record of what it accepted and fired. */
export class SimulatedHub {
  acceptedPayloads = [];
  /** Each entry has the `triggerId`, the `event` that fired it, and `date` and `firedAtMs` by the phone's clock. */
  firedFlows = [];

  constructor(clock) {
    this.services = createFakeHubServices({clock});
    this.device = new FakeDevice(this.services.flow, DEVICE_ID, 'Health');
    this.services.flow.setFlows(DEVICE_ID, FLOWS);

    const {flow} = this.services;
    this.device.triggerFlow = async (triggerId, tokens, event) => {
      const unsubscribe = flow.subscribe(() =>
        this.firedFlows.push({
          triggerId,
          event,
          date: this.getSnapshot().time.today,
          firedAtMs: this.getSnapshot().time.nowMs,
        }),
      );
      flow.triggerCard(DEVICE_ID, triggerId, tokens, event);
      unsubscribe();
    };
  }

  get token() {
    return this.device.getStoreValue('syncToken');
  }

  async restartApp() {
    await this.app?.stop();
    this.app = new HubApp(this.services);
    await this.app.start();
    await this.app.startDevice(this.device);
  }

  getSnapshot() {
    return this.app.getSnapshot(DEVICE_ID);
  }

  /** Returns the `HubResponse` that the phone would get. */
  async receiveRequest(body) {
    try {
      await this.app.receiveRequest(
        this.token,
        JSON.parse(JSON.stringify(body)),
      );
    } catch ({statusCode = 500}) {
      return {
        isOk: false,
        errorCode: statusCode < 500 ? 'rejected' : 'hubError',
        httpStatus: statusCode,
      };
    }

    if (body.values) {
      this.acceptedPayloads.push({
        ...body,
        acceptedAtMs: this.services.clock.getNowMs(),
      });
    }
    return {isOk: true, httpStatus: 200};
  }
}
