import axios from 'axios';

import {startStandInHub} from '../../../dev/hub/startStandInHub';
import {
  CLOSE_RINGS_SCENARIO,
  FINISH_RUN_SCENARIO,
  HIGH_HEART_RATE_SCENARIO,
  planScenarioEvent,
  WAKE_UP_SCENARIO,
} from '../../../dev/simulation/scenarios';
import {SimulatedHealth} from '../../../dev/simulation/SimulatedHealth';
import {requestSync} from '../../../src/store/thunks/requestSync';
import {createFakeServices} from '../../fakes/createFakeServices';
import {launchConnectedApp} from '../../support/testApp';

/** Around midnight, before waking, during and after a simulated run, and before daylight saving time starts. */
const START_TIMES = [
  '2027-01-09T00:00',
  '2027-01-09T06:20',
  '2027-01-09T12:00',
  '2027-01-09T23:59:30',
  '2027-01-10T17:20',
  '2027-01-10T17:45',
  '2027-01-10T18:20',
  '2027-01-10T22:00',
  '2027-03-27T23:00',
];

let hub;
afterEach(() => hub.close());

async function forwardLastPayload(app) {
  await axios.post(hub.syncUrl, app.hubClient.payloads.at(-1), {proxy: false});
  await hub.waitUntilIdle();
}

/** Returns the ids of the Flows that the scenario fires. */
async function runScenario(scenario, app, health) {
  const previousFlowCount = hub.firedFlows.length;
  const event = planScenarioEvent(scenario, health, app.clock.getNowMs());

  app.clock.setTime(event.timeMs);
  health.addEntries(event.entries);
  health.advanceTo(event.timeMs);
  await app.store.dispatch(requestSync('interval'));
  await forwardLastPayload(app);

  return hub.firedFlows.slice(previousFlowCount).map(flow => flow.triggerId);
}

describe.each([
  WAKE_UP_SCENARIO,
  CLOSE_RINGS_SCENARIO,
  HIGH_HEART_RATE_SCENARIO,
  FINISH_RUN_SCENARIO,
])('the scenario of $triggerId', scenario => {
  it.each(START_TIMES)(
    'fires its Flow on each run from %s',
    async startTime => {
      const startMs = Date.parse(startTime);
      const services = createFakeServices(startMs);
      const health = new SimulatedHealth(services.healthSource, startMs);
      health.advanceTo(startMs);
      hub = await startStandInHub({clock: services.clock});
      const app = await launchConnectedApp([scenario.typeId], services);
      await forwardLastPayload(app);

      expect(await runScenario(scenario, app, health)).toEqual([
        scenario.triggerId,
      ]);
      expect(await runScenario(scenario, app, health)).toEqual([
        scenario.triggerId,
      ]);
    },
  );
});
