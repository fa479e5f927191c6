import {computeSleepSummary} from '../../src/lib/sleep/computeSleepSummary';
import {createSleepSample} from '../support/samples';

const NIGHT = createSleepSample('core', '2027-01-08T23:00', '2027-01-09T07:00');

describe('the main night', () => {
  it('continues across a gap of 59 minutes', () => {
    const samples = [
      NIGHT,
      createSleepSample('core', '2027-01-09T07:59', '2027-01-09T08:29'),
    ];

    expect(computeSleepSummary(samples).asleepMinutes).toBe(510);
  });

  it('ends at a gap of 60 minutes', () => {
    const samples = [
      NIGHT,
      createSleepSample('core', '2027-01-09T08:00', '2027-01-09T08:30'),
    ];

    expect(computeSleepSummary(samples).asleepMinutes).toBe(480);
  });

  it('is the later of two equally long clusters', () => {
    const samples = [
      createSleepSample('core', '2027-01-09T00:00', '2027-01-09T03:00'),
      createSleepSample('core', '2027-01-09T05:00', '2027-01-09T08:00'),
    ];

    expect(computeSleepSummary(samples).wakeTime).toBe(
      '2027-01-09T08:00:00+01:00',
    );
  });

  it('is the most recent night, even if an earlier one was longer', () => {
    const samples = [
      NIGHT,
      createSleepSample('core', '2027-01-10T04:00', '2027-01-10T06:00'),
    ];

    expect(computeSleepSummary(samples)).toMatchObject({
      nightDate: '2027-01-10',
      asleepMinutes: 120,
    });
  });

  it('is not replaced by an afternoon nap', () => {
    const samples = [
      NIGHT,
      createSleepSample('core', '2027-01-09T15:00', '2027-01-09T15:40'),
    ];

    expect(computeSleepSummary(samples).asleepMinutes).toBe(480);
  });

  it('is never sleep of under 3 hours that ends after noon', () => {
    expect(
      computeSleepSummary([
        createSleepSample('core', '2027-01-09T09:02', '2027-01-09T12:01'),
      ]),
    ).toBeNull();
  });

  it('can be short sleep that ends exactly at noon', () => {
    const samples = [
      createSleepSample('core', '2027-01-09T10:00', '2027-01-09T12:00'),
    ];

    expect(computeSleepSummary(samples).asleepMinutes).toBe(120);
  });

  it('counts daytime sleep of 3 hours or more on the day on which it ends', () => {
    const samples = [
      createSleepSample('core', '2027-01-09T09:00', '2027-01-09T16:00'),
    ];

    expect(computeSleepSummary(samples)).toMatchObject({
      nightDate: '2027-01-09',
      asleepMinutes: 420,
    });
  });

  it('is not replaced by shorter daytime sleep of the same day', () => {
    const samples = [
      NIGHT,
      createSleepSample('core', '2027-01-09T14:00', '2027-01-09T17:30'),
    ];

    expect(computeSleepSummary(samples).asleepMinutes).toBe(480);
  });
});
