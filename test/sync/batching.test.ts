import {createRawSleepSample} from '../support/samples';
import {launchConnectedApp, runSyncToEnd} from '../support/testApp';

async function launchAppWithWorkouts(workoutCount) {
  const app = await launchConnectedApp(['sleep', 'workout']);
  for (let index = 0; index < workoutCount; index++) {
    const startMs = Date.parse('2027-01-08T00:00') + index * 60_000;
    app.healthSource.addSample('workout', {
      value: 37,
      startMs,
      endMs: startMs + 30_000,
      workout: {durationSeconds: 30},
    });
  }
  return app;
}

describe('batching', () => {
  it.each([
    {valueCount: 500, expectedSizes: [500]},
    {valueCount: 501, expectedSizes: [500, 1]},
    {valueCount: 1200, expectedSizes: [500, 500, 200]},
  ])(
    'splits $valueCount values into $expectedSizes',
    async ({valueCount, expectedSizes}) => {
      const {payloads} = await runSyncToEnd(
        await launchAppWithWorkouts(valueCount),
      );

      expect(payloads.map(payload => payload.values.length)).toEqual(
        expectedSizes,
      );
    },
  );

  it('sends the sleep summary in the first batch only', async () => {
    const app = await launchAppWithWorkouts(501);
    app.healthSource.addSample(
      'sleep',
      createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T07:00'),
    );

    const {payloads} = await runSyncToEnd(app);

    expect(payloads.map(payload => 'sleep' in payload)).toEqual([true, false]);
  });

  it('stops at the first batch that fails', async () => {
    const app = await launchAppWithWorkouts(1200);
    app.hubClient.nextModes.push('200', '400');

    const {payloads} = await runSyncToEnd(app);

    expect(payloads).toHaveLength(2);
  });

  it('commits nothing unless the last batch succeeds', async () => {
    const app = await launchAppWithWorkouts(501);
    app.hubClient.nextModes.push('200', 'unreachable');
    await runSyncToEnd(app);

    const {attempt} = await runSyncToEnd(app);

    expect(attempt).toMatchObject({result: 'ok', valueCount: 501});
  });
});
