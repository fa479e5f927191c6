import {
  CLOSED_RINGS,
  createPayload,
  createRings,
  createSteps,
  createTimestamp,
  createWorkout,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

let hub;

beforeEach(async () => {
  hub = await startTestHub();
});

function postAtHubTime(hubTime, payload) {
  hub.clock.setTime(Date.parse(createTimestamp(hubTime)));
  return hub.postBody(payload);
}

describe("with the hub's clock 3 minutes ahead", () => {
  beforeEach(async () => {
    await hub.sendValues('20:00', createRings({}, '20:00'));
    await postAtHubTime(
      '2027-01-10T00:01',
      createPayload('23:58', [createRings(CLOSED_RINGS, '23:58')]),
    );
  });

  it("fires for rings that are sent just before the phone's midnight", () => {
    expect(hub.getFiredTokens()).toEqual([
      {move: 510, exerciseMinutes: 30, standHours: 12},
    ]);
  });

  it("resets the rings at the phone's midnight", async () => {
    await hub.advanceClockTo('2027-01-10T00:03');

    expect(hub.getValue('activityRings')).toBe(0);
  });
});

it("refuses an out-of-order request while the hub's clock is 3 minutes behind", async () => {
  await postAtHubTime(
    '09:58',
    createPayload('10:01', [], {clearedTypes: ['stepCount']}),
  );

  await expect(
    hub.postBody(createPayload('10:00', [createSteps(6418, '09:31')])),
  ).rejects.toThrow('outdated_request');
});

it('fires nothing for a request that was delayed by hours', async () => {
  await postAtHubTime(
    '14:00',
    createPayload('10:35', [createWorkout('running', '10:00', '10:31')]),
  );

  expect(hub.getFiredTriggerIds()).toEqual([]);
});
