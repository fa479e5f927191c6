import {HubApp} from '../../../hub/lib/HubApp';
import {FakeClock} from '../../fakes/FakeClock';
import {createFakeHubServices} from '../../fakes/hub/createFakeHubServices';
import {EXAMPLE_FLOWS} from '../../fakes/hub/exampleFlows';
import {FakeDevice} from '../../fakes/hub/FakeDevice';
import {createPayload, createTimestamp} from './payloads';

/** The real app on fake services, with one device. */
class TestHub {
  clock = new FakeClock(Date.parse(createTimestamp('2027-01-01T00:00')));

  constructor(options) {
    this.services = createFakeHubServices({clock: this.clock, ...options});
    this.device = new FakeDevice(this.services.flow, 'first', 'First person');
  }

  async start() {
    this.app = new HubApp(this.services);
    await this.app.start();
    this.healthDevice = await this.app.startDevice(this.device);
    await this.app.waitUntilIdle();
  }

  async restart() {
    await this.app.stop();
    await this.start();
  }

  getToken() {
    return this.device.getStoreValue('syncToken');
  }

  async postBody(body, token = this.getToken()) {
    const reply = await this.app.receiveRequest(token, body);
    await this.app.waitUntilIdle();
    return reply;
  }

  /** Posts `payload` at the time of its `sentAt`. */
  postPayload(payload) {
    this.clock.setTime(Date.parse(payload.sentAt));
    return this.postBody(payload);
  }

  sendValues(sentAt, ...values) {
    return this.postPayload(createPayload(sentAt, values));
  }

  sendSleep(sentAt, sleep) {
    return this.postPayload(createPayload(sentAt, [], {sleep}));
  }

  clearTypes(sentAt, ...clearedTypes) {
    return this.postPayload(createPayload(sentAt, [], {clearedTypes}));
  }

  /** Runs the app's timers until `time`. */
  advanceClockTo(time) {
    const endMs = Date.parse(createTimestamp(time));
    return this.clock.advanceTime(endMs - this.clock.getNowMs());
  }

  getFiredTriggerIds() {
    return this.services.flow.firedFlows.map(flow => flow.triggerId);
  }

  getFiredTokens() {
    return this.services.flow.firedFlows.map(flow => flow.tokens);
  }

  getValue(metricId) {
    return this.device.getCapabilityValue(`health_${metricId}`);
  }

  /** Returns the values of the last seven days, oldest first. */
  getHistory(metricId) {
    const days = this.healthDevice.getSnapshot().getHistory(metricId);
    return days.map(day => day.value);
  }

  runCard(cardId, argumentValues = {}) {
    return this.services.flow.runCard('first', cardId, argumentValues);
  }
}

export async function startTestHub({flows = EXAMPLE_FLOWS, ...options} = {}) {
  const hub = new TestHub(options);
  hub.services.flow.setFlows('first', flows);
  await hub.start();
  return hub;
}

export function startHubWithFlow(triggerId, argumentValues = {}) {
  return startTestHub({flows: [{triggerId, argumentValues}]});
}
