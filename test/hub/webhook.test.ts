import {flushPromises} from '../fakes/FakeClock';
import {FakeWebhook} from '../fakes/hub/FakeWebhook';
import {createPayload, createSteps} from './support/payloads';
import {startTestHub} from './support/TestHub';

let hub;
let webhook;

beforeEach(async () => {
  webhook = new FakeWebhook();
  hub = await startTestHub({platform: {kind: 'cloud', webhook}});
});

async function deliverSteps(token) {
  const body = createPayload('10:00', [createSteps(6418, '09:31')]);
  webhook.deliverMessage({query: {token}, body});
  await flushPromises();
}

it('offers the webhook as the only sync URL on Homey Cloud', () => {
  expect(hub.healthDevice.endpoint.getUrls()).toEqual([
    {
      kind: 'remoteUrl',
      url: `https://webhooks.athom.com/webhook/fake-webhook-id?homey=fake-homey-id&token=${hub.getToken()}`,
    },
  ]);
});

it("applies a message with the device's token", async () => {
  await deliverSteps(hub.getToken());

  expect(hub.getValue('stepCount')).toBe(6418);
});

it('stores nothing for an unknown token', async () => {
  await deliverSteps('wrong');

  expect(hub.device.getStoreValue('state')).toBeNull();
});

it('logs a refusal without the token', async () => {
  await deliverSteps('wrong');

  expect(hub.services.loggedErrors).toEqual([
    'Refused a webhook message: unknown_sync_token',
  ]);
});

it('receives no message after the app has stopped', async () => {
  const receiveRequest = jest.spyOn(hub.app, 'receiveRequest');
  await hub.app.stop();

  await deliverSteps(hub.getToken());

  expect(receiveRequest).not.toHaveBeenCalled();
});
