import {createHeartRate} from '../support/payloads';
import {startHubWithFlow, startTestHub} from '../support/TestHub';

/** Sends each rate in its own request, at the time of its sample. */
async function sendHeartRates(hub, ratesByTime) {
  for (const [time, rate] of Object.entries(ratesByTime)) {
    await hub.sendValues(time, createHeartRate(rate, time));
  }
}

describe('heart rate rose above 120', () => {
  it('fires at the crossing, and not while the rate stays above', async () => {
    const hub = await startTestHub();

    await sendHeartRates(hub, {'10:00': 80, '10:05': 125, '11:00': 150});

    expect(hub.getFiredTokens()).toEqual([{heartRate: 125, time: '10:05'}]);
  });

  it('does not fire at exactly the threshold', async () => {
    const hub = await startTestHub();

    await sendHeartRates(hub, {'10:00': 80, '10:05': 120});

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire for the first value, which crosses nothing', async () => {
    const hub = await startTestHub();

    await sendHeartRates(hub, {'10:00': 140});

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('fires once while the rate hovers at the threshold', async () => {
    const hub = await startTestHub();

    await sendHeartRates(hub, {
      '10:00': 119,
      '10:05': 121,
      '10:15': 118,
      '10:25': 122,
      '10:35': 119,
      '10:50': 123,
    });

    expect(hub.getFiredTokens()).toEqual([{heartRate: 121, time: '10:05'}]);
  });

  it('fires again after 30 minutes below the threshold', async () => {
    const hub = await startTestHub();

    await sendHeartRates(hub, {
      '10:00': 80,
      '10:05': 130,
      '10:10': 80,
      '10:36': 125,
    });

    expect(hub.getFiredTokens()).toMatchObject([
      {time: '10:05'},
      {time: '10:36'},
    ]);
  });

  it('fires for a peak between two syncs', async () => {
    const hub = await startTestHub();
    await sendHeartRates(hub, {'10:00': 80});
    const extremes = {
      min: {value: 78, time: '10:02'},
      max: {value: 142, time: '10:08'},
    };

    await hub.sendValues('10:15', createHeartRate(85, '10:14', extremes));

    expect(hub.getFiredTokens()).toEqual([{heartRate: 142, time: '10:08'}]);
  });

  it('fires once for two crossings in one request', async () => {
    const hub = await startTestHub();
    await sendHeartRates(hub, {'10:00': 80});
    const extremes = {
      min: {value: 70, time: '10:20'},
      max: {value: 150, time: '10:05'},
    };

    await hub.sendValues('11:10', createHeartRate(130, '11:10', extremes));

    expect(hub.getFiredTokens()).toEqual([{heartRate: 150, time: '10:05'}]);
  });

  it('ignores back-dated samples', async () => {
    const hub = await startTestHub();
    await sendHeartRates(hub, {'10:00': 80});
    const extremes = {
      min: {value: 70, time: '09:20'},
      max: {value: 150, time: '09:40'},
    };

    await hub.sendValues('10:05', createHeartRate(80, '10:00', extremes));

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('ignores an older sample that a deletion brings back', async () => {
    const hub = await startTestHub();
    await sendHeartRates(hub, {'10:00': 80});

    await hub.sendValues('10:05', createHeartRate(140, '09:55'));

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('only updates the value when the sample arrives hours late', async () => {
    const hub = await startTestHub();
    await sendHeartRates(hub, {'10:00': 80});

    await hub.sendValues('14:00', createHeartRate(140, '10:30'));

    expect(hub.getFiredTokens()).toEqual([]);
    expect(hub.getValue('heartRate')).toBe(140);
  });
});

it('fires "heart rate fell below" once while the rate hovers', async () => {
  const hub = await startHubWithFlow('heart_rate_below_threshold', {
    heartRate: 50,
  });

  await sendHeartRates(hub, {
    '02:00': 55,
    '02:05': 49,
    '02:10': 51,
    '02:15': 48,
  });

  expect(hub.getFiredTokens()).toEqual([{heartRate: 49, time: '02:05'}]);
});

it('applies the heart rate rules to the general threshold card', async () => {
  const hub = await startHubWithFlow('value_above_threshold', {
    numericMetric: {id: 'heartRate'},
    threshold: 120,
  });

  await sendHeartRates(hub, {
    '10:00': 119,
    '10:05': 121,
    '10:10': 118,
    '10:15': 122,
  });

  expect(hub.getFiredTokens()).toMatchObject([{text: '121 bpm'}]);
});
