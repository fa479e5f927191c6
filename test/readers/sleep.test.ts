import {createFakeServices} from '../fakes/createFakeServices';
import {createRawSleepSample, createSample} from '../support/samples';
import {
  getFirstPayload,
  launchConnectedApp,
  runSyncToEnd,
} from '../support/testApp';

const NIGHT = createRawSleepSample(
  'core',
  '2027-01-08T23:00',
  '2027-01-09T07:00',
);

describe('sleep', () => {
  it("maps HealthKit's raw values to the summary", async () => {
    const payload = await getFirstPayload('sleep', [
      createSample(0, '2027-01-09T00:00', '2027-01-09T03:00'),
      createSample(1, '2027-01-09T00:00', '2027-01-09T00:10'),
      createSample(2, '2027-01-09T00:10', '2027-01-09T00:30'),
      createSample(3, '2027-01-09T00:30', '2027-01-09T01:00'),
      createSample(4, '2027-01-09T01:00', '2027-01-09T01:40'),
      createSample(5, '2027-01-09T01:40', '2027-01-09T02:30'),
    ]);

    expect(payload.sleep).toMatchObject({
      inBedMinutes: 180,
      awakeMinutes: 20,
      stages: {unspecified: 10, core: 30, deep: 40, rem: 50},
    });
  });

  it('counts as one value in the log', async () => {
    const app = await launchConnectedApp(['sleep']);
    app.healthSource.addSample('sleep', NIGHT);

    const {attempt} = await runSyncToEnd(app);

    expect(attempt).toMatchObject({valueCount: 1, typeIds: ['sleep']});
  });

  it('sends daytime sleep that same afternoon', async () => {
    const services = createFakeServices(Date.parse('2027-01-09T16:05'));

    const payload = await getFirstPayload(
      'sleep',
      [createRawSleepSample('core', '2027-01-09T09:00', '2027-01-09T16:00')],
      services,
    );

    expect(payload.sleep.asleepMinutes).toBe(420);
  });

  it('sends no night that ended over 48 hours ago', async () => {
    const payload = await getFirstPayload('sleep', [
      createRawSleepSample('core', '2027-01-07T01:00', '2027-01-07T09:29'),
    ]);

    expect(payload).not.toHaveProperty('sleep');
  });

  it('does not repeat a delivered night with the next one', async () => {
    const app = await launchConnectedApp(['sleep']);
    app.healthSource.addSample(
      'sleep',
      createRawSleepSample('core', '2027-01-08T00:00', '2027-01-08T07:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.addSample('sleep', NIGHT);

    const {payload} = await runSyncToEnd(app);

    expect(payload).not.toHaveProperty('earlierNights');
  });

  it('is cleared when the only recent night is deleted', async () => {
    const app = await launchConnectedApp(['sleep']);
    app.healthSource.addSample(
      'sleep',
      createRawSleepSample('core', '2026-12-01T01:00', '2026-12-01T07:00'),
    );
    const sample = app.healthSource.addSample('sleep', NIGHT);
    await runSyncToEnd(app);
    app.healthSource.deleteSample('sleep', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload.clearedTypes).toEqual(['sleep']);
  });
});
