import {
  createHeartRate,
  createPayload,
  createSteps,
  createValue,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

const STEPS = createSteps(6418, '10:10');
const WEIGHT = createValue('bodyMass', 78.4, '07:00');
const PAYLOAD = createPayload('10:15', [STEPS]);

let hub;

beforeEach(async () => {
  hub = await startTestHub();
  await hub.sendValues('10:00', createHeartRate(72, '09:58'));
  hub.device.storeWriteCount = 0;
});

it('answers a ping without a store write', async () => {
  expect(await hub.postBody({type: 'ping'})).toMatchObject({ok: true});
  expect(hub.device.storeWriteCount).toBe(0);
});

it.each(['wrong', '', null, {}])(
  'refuses the token %p before it looks at the body',
  async token => {
    await expect(hub.postBody('malformed', token)).rejects.toMatchObject({
      statusCode: 404,
      message: 'unknown_sync_token',
    });
  },
);

it.each([
  {
    body: undefined,
    statusCode: 400,
    message: 'invalid_request: the body is missing or invalid',
  },
  {
    body: {...PAYLOAD, version: 2},
    statusCode: 400,
    message: 'invalid_request: version is missing or invalid',
  },
  {
    body: {...PAYLOAD, sentAt: '2027-01-09T10:15:00'},
    statusCode: 400,
    message: 'invalid_request: sentAt is missing or invalid',
  },
  {
    body: createPayload('09:59', [STEPS]),
    statusCode: 409,
    message:
      'outdated_request: sentAt is earlier than that of the last request',
  },
  {
    body: {...PAYLOAD, values: Array(501).fill(STEPS)},
    statusCode: 413,
    message: 'request_too_large: values has more than 500 entries',
  },
  {
    body: {...PAYLOAD, padding: 'é'.repeat(131_072)},
    statusCode: 413,
    message: 'request_too_large: the body exceeds 262144 bytes',
  },
])(
  'refuses with "$message" and writes nothing',
  async ({body, ...expected}) => {
    await expect(hub.postBody(body)).rejects.toMatchObject(expected);
    expect(hub.device.storeWriteCount).toBe(0);
  },
);

it('refuses a body that is nested too deeply to serialize', async () => {
  const body = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));

  await expect(hub.postBody(body)).rejects.toMatchObject({statusCode: 400});
});

it.each([
  {cause: 'an unknown type', value: {...WEIGHT, type: 'typeOfANewerRelease'}},
  {cause: 'another unit', value: {...WEIGHT, unit: 'lb'}},
  {cause: 'text for a number', value: {...WEIGHT, value: '78.4'}},
  {cause: 'a malformed time', value: {...WEIGHT, end: 'today'}},
])('drops a value with $cause and keeps the rest', async ({value}) => {
  const reply = await hub.sendValues('10:15', value, STEPS);

  expect(reply.droppedCount).toBe(1);
  expect(hub.getValue('stepCount')).toBe(6418);
});

it('drops an invalid sleep summary and keeps the values', async () => {
  const reply = await hub.postPayload({...PAYLOAD, sleep: {asleepMinutes: -1}});

  expect(reply.droppedCount).toBe(1);
  expect(hub.getValue('stepCount')).toBe(6418);
});

it('drops invalid earlier nights and keeps the values', async () => {
  await hub.postPayload({...PAYLOAD, earlierNights: [{asleepMinutes: -1}]});

  expect(hub.getValue('stepCount')).toBe(6418);
});

it('keeps no deleted sample of a cleared type', async () => {
  await hub.sendValues('10:05', createValue('bodyMass', 87.4, '10:01'));
  await hub.sendValues('10:10', WEIGHT);

  await hub.clearTypes('10:15', 'bodyMass');

  expect(hub.device.getStoreValue('state').deletedRecords).toEqual({});
});

it('does not store unknown fields', async () => {
  await hub.sendValues('10:15', {...STEPS, source: 'Watch'});

  expect(hub.device.getStoreValue('state').records.stepCount).toEqual(STEPS);
});

it('accepts a second batch with the same sentAt', async () => {
  await hub.postPayload(PAYLOAD);

  await hub.sendValues('10:15', WEIGHT);

  expect(hub.getValue('bodyMass')).toBe(78.4);
});

it('is not blocked by a request that is dated in the future', async () => {
  await hub.postBody(createPayload('2031-01-01T00:00'));

  await hub.postPayload(PAYLOAD);

  expect(hub.getValue('stepCount')).toBe(6418);
});
