import {startStandInHub} from '../../dev/hub/startStandInHub';
import {FakeClock} from '../fakes/FakeClock';
import {createPayload, createSleep} from './support/payloads';

const PING = {type: 'ping'};
const WAKE_UP_PAYLOAD = createPayload('07:05', [], {
  sleep: createSleep('07:00'),
});

let hub;

beforeEach(async () => {
  const clock = new FakeClock(Date.parse(WAKE_UP_PAYLOAD.sentAt));
  hub = await startStandInHub({clock});
});

afterEach(() => hub.close());

function postBody(body, signal = undefined) {
  return fetch(hub.syncUrl, {
    method: 'POST',
    body: JSON.stringify(body),
    signal,
  });
}

async function requestControl(method, path, body = undefined) {
  const response = await fetch(`${hub.origin}/stand-in/${path}`, {
    method,
    body: JSON.stringify(body),
  });
  return response.json();
}

it.each(['200', '404', '500'])(
  'replies with the status of mode %s',
  async mode => {
    await requestControl('PUT', 'mode', {mode});

    expect((await postBody(PING)).status).toBe(Number(mode));
  },
);

it('does not reply in mode hang', async () => {
  hub.setMode('hang');
  const abortController = new AbortController();
  const response = postBody(PING, abortController.signal);
  await new Promise(resolve => hub.onRequest(resolve));

  await requestControl('GET', 'status');
  abortController.abort();

  await expect(response).rejects.toMatchObject({name: 'AbortError'});
});

it("passes on the app's refusal", async () => {
  const response = await fetch(hub.syncUrl, {method: 'POST', body: '{'});

  expect(response.status).toBe(400);
});

it('reports its recorded requests and fired Flows', async () => {
  await postBody(WAKE_UP_PAYLOAD);

  expect(await requestControl('GET', 'status')).toMatchObject({
    requests: [{timestamp: '2027-01-09T06:05:00.000Z', body: WAKE_UP_PAYLOAD}],
    firedFlows: [
      {timestamp: '2027-01-09T06:05:00.000Z', triggerId: 'sleep_ended'},
    ],
  });
});

it('treats a night as new after a reset', async () => {
  await postBody(WAKE_UP_PAYLOAD);
  await requestControl('POST', 'reset');
  const listener = jest.fn();
  hub.onFlowFired(listener);

  await postBody(WAKE_UP_PAYLOAD);
  await hub.waitUntilIdle();

  expect(listener).toHaveBeenCalledTimes(1);
});

it("serves a widget's model in the requested language", async () => {
  await postBody(WAKE_UP_PAYLOAD);

  expect(
    await requestControl('GET', 'views/sleep/state?language=ar'),
  ).toMatchObject({
    locale: {direction: 'rtl'},
    content: {kind: 'sleep'},
  });
});
