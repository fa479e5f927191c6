import {
  createActivitySummary,
  createRawSleepSample,
  createSample,
} from '../support/samples';
import {startPhoneAndHub} from './startPhoneAndHub';

describe('history', () => {
  it('has the rings that closed after the last sync of a day', async () => {
    const {hub, healthSource, runSyncAt} =
      await startPhoneAndHub('activityRings');
    healthSource.setActivitySummary(createActivitySummary('2027-01-08'));
    await runSyncAt('2027-01-08T22:00');

    healthSource.setActivitySummary(
      createActivitySummary('2027-01-08', {
        activeEnergyKcal: {value: 512, goal: 500},
        standHours: {value: 12, goal: 12},
      }),
    );
    await runSyncAt('2027-01-09T07:00');

    expect(hub.getHistory('activityRings').slice(-2)).toEqual([3, 0]);
  });

  it('has the rings that the Watch saved after the first sync of the next day', async () => {
    const {hub, healthSource, runSyncAt} =
      await startPhoneAndHub('activityRings');
    healthSource.setActivitySummary(createActivitySummary('2027-01-08'));
    await runSyncAt('2027-01-08T22:00');
    await runSyncAt('2027-01-09T00:05');

    healthSource.setActivitySummary(
      createActivitySummary('2027-01-08', {standHours: {value: 12, goal: 12}}),
    );
    await runSyncAt('2027-01-10T00:05');

    expect(hub.getHistory('activityRings').slice(-3)).toEqual([2, 0, 0]);
  });

  it('has the rings of the days without a sync', async () => {
    const {hub, healthSource, runSyncAt} =
      await startPhoneAndHub('activityRings');
    healthSource.setActivitySummary(createActivitySummary('2027-01-08'));
    await runSyncAt('2027-01-08T22:00');

    healthSource.setActivitySummary(createActivitySummary('2027-01-09'));
    healthSource.setActivitySummary(createActivitySummary('2027-01-10'));
    await runSyncAt('2027-01-11T07:00');

    expect(hub.getHistory('activityRings').slice(-4)).toEqual([1, 1, 1, 0]);
  });

  it('has each night of a week without a sync', async () => {
    const {hub, addSample, runSyncAt} = await startPhoneAndHub('sleep');
    const wakeTimesByDate = {
      '2027-01-09': '06:00',
      '2027-01-10': '07:00',
      '2027-01-13': '08:00',
      '2027-01-15': '05:00',
    };
    for (const [date, time] of Object.entries(wakeTimesByDate)) {
      addSample(
        createRawSleepSample('core', `${date}T00:00`, `${date}T${time}`),
      );
    }

    await runSyncAt('2027-01-15T18:00');

    const expected = [360, 420, null, null, 480, null, 300];
    expect(hub.getHistory('sleep')).toEqual(expected);
  });

  it("keeps the week's maxima when travel moves today's to yesterday", async () => {
    const {hub, addSample, runSyncAt} = await startPhoneAndHub('uvExposure');
    addSample(createSample(6, '2027-01-08T12:00'));
    addSample(createSample(2, '2027-01-10T08:00'));
    await runSyncAt('2027-01-10T08:30');

    setTimeZone('America/Los_Angeles');
    await runSyncAt('2027-01-10T12:00');

    expect(hub.getHistory('uvExposure').slice(-3)).toEqual([6, 2, null]);
  });
});

describe('heart rate rose above 120', () => {
  /** Syncs after each group of samples, and returns the tokens of the fired Flows. */
  async function syncSampleGroups(...groups) {
    const {hub, addSample, runSyncAt} = await startPhoneAndHub('heartRate', {
      triggerId: 'heart_rate_above_threshold',
      argumentValues: {heartRate: 120},
    });

    for (const ratesByTime of groups) {
      for (const [time, rate] of Object.entries(ratesByTime)) {
        addSample(createSample(rate, `2027-01-09T${time}`));
      }
      await runSyncAt(`2027-01-09T${Object.keys(ratesByTime).at(-1)}`);
    }
    return hub.getFiredTokens();
  }

  it('fires for a new peak although the previous sync ended above the threshold', async () => {
    const tokens = await syncSampleGroups(
      {'08:00': 70},
      {'08:15': 130},
      {'11:00': 75, '11:05': 150, '11:10': 70},
    );

    expect(tokens).toMatchObject([{time: '08:15'}, {time: '11:05'}]);
  });

  it('counts the 30 minutes from the last high reading, not from the highest', async () => {
    const tokens = await syncSampleGroups(
      {'08:00': 70},
      {'08:05': 160, '08:40': 140, '08:45': 115},
      {'08:50': 135},
    );

    expect(tokens).toMatchObject([{time: '08:05'}]);
  });
});
