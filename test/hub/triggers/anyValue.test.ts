import {createDailyValue, createSteps, createValue} from '../support/payloads';
import {startHubWithFlow} from '../support/TestHub';

const WEIGHT = {id: 'bodyMass'};

async function sendWeights(hub, weightsByTime) {
  for (const [time, weight] of Object.entries(weightsByTime)) {
    await hub.sendValues(time, createValue('bodyMass', weight, time));
  }
}

describe('a value was updated', () => {
  it('fires for each sample after the first, even with an equal value', async () => {
    const hub = await startHubWithFlow('value_updated', {metric: WEIGHT});

    await sendWeights(hub, {'07:00': 78.4, '20:00': 78.4});

    expect(hub.getFiredTokens()).toEqual([
      {name: 'Weight', value: 78.4, unit: 'kg', text: '78.4 kg', time: '20:00'},
    ]);
  });

  it('names a category value', async () => {
    const hub = await startHubWithFlow('value_updated', {
      metric: {id: 'headache'},
    });

    await hub.sendValues('07:00', createValue('headache', 'mild', '07:00'));
    await hub.sendValues(
      '09:00',
      createValue('headache', 'notPresent', '09:00'),
    );

    expect(hub.getFiredTokens()).toMatchObject([{text: 'Not present'}]);
  });

  it('does not fire for another type', async () => {
    const hub = await startHubWithFlow('value_updated', {
      metric: {id: 'height'},
    });

    await sendWeights(hub, {'07:00': 78.4, '20:00': 79});

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire for the same sample in another time zone', async () => {
    const hub = await startHubWithFlow('value_updated', {metric: WEIGHT});
    await sendWeights(hub, {'07:00': 78.4});

    await hub.sendValues(
      '15:00+02:00',
      createValue('bodyMass', 78.4, '08:00+02:00'),
    );

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire when a deletion brings back an older sample', async () => {
    const hub = await startHubWithFlow('value_updated', {metric: WEIGHT});
    await sendWeights(hub, {'09:00': 87.4});

    await hub.sendValues('09:05', createValue('bodyMass', 78.4, '07:00'));

    expect(hub.getFiredTokens()).toEqual([]);
  });

  it('does not fire at midnight, nor for the total of 0 that follows', async () => {
    const hub = await startHubWithFlow('value_updated', {
      metric: {id: 'stepCount'},
    });
    await hub.sendValues('22:00', createSteps(9000, '22:00'));

    await hub.advanceClockTo('2027-01-10T00:05');
    await hub.sendValues(
      '2027-01-10T00:10',
      createSteps(0, '2027-01-10T00:00'),
    );

    expect(hub.getFiredTokens()).toEqual([]);
  });
});

describe('thresholds', () => {
  const weights = {
    '07:00': 79,
    '08:00': 81,
    '09:00': 82,
    '10:00': 78,
    '11:00': 77,
  };

  it('fires "rose above" at the crossing only', async () => {
    const hub = await startHubWithFlow('value_above_threshold', {
      numericMetric: WEIGHT,
      threshold: 80,
    });

    await sendWeights(hub, weights);

    expect(hub.getFiredTokens()).toMatchObject([{value: 81}]);
  });

  it('fires "fell below" at the crossing only', async () => {
    const hub = await startHubWithFlow('value_below_threshold', {
      fallingMetric: WEIGHT,
      threshold: 80,
    });

    await sendWeights(hub, weights);

    expect(hub.getFiredTokens()).toMatchObject([{value: 78}]);
  });

  it("fires for a new day's first maximum", async () => {
    const hub = await startHubWithFlow('value_above_threshold', {
      numericMetric: {id: 'uvExposure'},
      threshold: 5,
    });

    await hub.sendValues('12:00', createDailyValue('uvExposure', 8, '12:00'));
    await hub.sendValues(
      '2027-01-10T12:00',
      createDailyValue('uvExposure', 7, '2027-01-10T12:00'),
    );

    expect(hub.getFiredTokens()).toMatchObject([{value: 7}]);
  });
});
