import {createValue} from '../support/payloads';
import {startHubWithFlow} from '../support/TestHub';

let hub;

function sendMeasurements(time) {
  return hub.sendValues(
    time,
    createValue('bodyMass', 78.4, time),
    createValue('bodyFatPercentage', 21, time),
  );
}

beforeEach(async () => {
  hub = await startHubWithFlow('value_updated', {metric: {id: 'bodyMass'}});
  await sendMeasurements('07:00');
});

it('triggers a card only for the values that a Flow watches', async () => {
  const triggerFlow = jest.spyOn(hub.device, 'triggerFlow');

  await sendMeasurements('07:15');

  expect(triggerFlow.mock.calls.map(([, tokens]) => tokens.name)).toEqual([
    'Weight',
  ]);
});

it("fires although Homey fails to list the Flows' arguments", async () => {
  jest.spyOn(hub.services, 'logError').mockImplementation();
  jest
    .spyOn(hub.device, 'getFlowArgumentValues')
    .mockRejectedValue(new Error('Timeout'));

  await sendMeasurements('07:15');

  expect(hub.getFiredTokens()).toMatchObject([{name: 'Weight'}]);
});
