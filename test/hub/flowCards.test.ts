import {filterOptions} from '../../hub/lib/text/filterOptions';
import {
  createHeartRate,
  createRings,
  createSleep,
  createWorkout,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

const HEART_RATE = {id: 'heartRate'};
const UNSHARED = {id: 'bodyMass'};

let hub;

beforeEach(async () => {
  hub = await startTestHub();
  await hub.sendSleep('07:00', createSleep('05:30'));
  await hub.sendValues(
    '10:00',
    createHeartRate(72, '09:50'),
    createWorkout('running', '08:00', '08:30'),
    createRings({exercise: 30}, '10:00'),
  );
});

describe('conditions', () => {
  it.each([
    {
      cardId: 'value_is_above',
      args: {numericMetric: HEART_RATE, threshold: 71},
      expected: true,
    },
    {
      cardId: 'value_is_above',
      args: {numericMetric: HEART_RATE, threshold: 72},
      expected: false,
    },
    {
      cardId: 'value_is_below',
      args: {numericMetric: HEART_RATE, threshold: 73},
      expected: true,
    },
    {
      cardId: 'value_is_below',
      args: {numericMetric: UNSHARED, threshold: 73},
      expected: false,
    },
    {
      cardId: 'value_is_recent',
      args: {metric: HEART_RATE, ageMinutes: 11},
      expected: true,
    },
    {
      cardId: 'value_is_recent',
      args: {metric: HEART_RATE, ageMinutes: 5},
      expected: false,
    },
    {cardId: 'slept_less_than', args: {sleepHours: 7}, expected: true},
    {cardId: 'slept_less_than', args: {sleepHours: 6.5}, expected: false},
    {cardId: 'woke_up_today', args: {}, expected: true},
    {cardId: 'worked_out_today', args: {}, expected: true},
    {cardId: 'rings_are_closed', args: {rings: 'exercise'}, expected: true},
    {cardId: 'rings_are_closed', args: {rings: 'all'}, expected: false},
  ])('$cardId with $args is $expected', ({cardId, args, expected}) => {
    expect(hub.runCard(cardId, args)).toBe(expected);
  });

  it.each([
    {cardId: 'slept_less_than', args: {sleepHours: 7}},
    {cardId: 'woke_up_today', args: {}},
    {cardId: 'worked_out_today', args: {}},
    {cardId: 'rings_are_closed', args: {rings: 'exercise'}},
  ])("$cardId is false after the phone's midnight", async ({cardId, args}) => {
    await hub.advanceClockTo('2027-01-10T00:00');

    expect(hub.runCard(cardId, args)).toBe(false);
  });
});

describe('get a value', () => {
  it('returns the value with its unit and age', () => {
    expect(hub.runCard('get_value', {metric: HEART_RATE})).toEqual({
      name: 'Heart rate',
      value: 72,
      unit: 'bpm',
      text: '72 bpm',
      ageMinutes: 10,
    });
  });

  it('tells a shared value that was not recorded from one that is not shared', async () => {
    await hub.sendValues('12:00', createWorkout('yoga', '11:00', '11:45'));

    expect(() =>
      hub.runCard('get_value', {metric: {id: 'workout_distanceKm'}}),
    ).toThrow('Workout distance: Not recorded');
  });

  it('names a value that is missing', () => {
    expect(() => hub.runCard('get_value', {metric: UNSHARED})).toThrow(
      'Homey has no value for Weight.',
    );
  });
});

describe('autocomplete', () => {
  function searchNames(argumentPath, query) {
    const options = hub.services.flow.searchOptions(
      argumentPath,
      query,
      'first',
    );
    return options.map(option => option.name);
  }

  it('ignores case, surrounding spaces and subscripts', () => {
    expect(searchNames('get_value.metric', ' vo2 ')).toEqual([
      'Cardio fitness (VO₂ max) (mL/kg/min)',
    ]);
  });

  it('finds a name with letters that the query spells in ASCII', () => {
    const options = [{id: 'sleep', name: 'Søvn'}];

    expect(filterOptions(options, 'sovn')).toEqual(options);
  });

  it('lists the values that the device has first', () => {
    expect(searchNames('get_value.metric', 'time')[0]).toBe(
      'Time asleep (min)',
    );
  });

  it('offers no text value for a threshold', () => {
    expect(searchNames('value_is_above.numericMetric', 'headache')).toEqual([]);
  });

  it('offers no daily total for "fell below"', () => {
    expect(searchNames('value_below_threshold.fallingMetric', 'steps')).toEqual(
      [],
    );
  });

  it('offers "Any workout" before the activities', () => {
    expect(searchNames('workout_ended.activity', '').slice(0, 2)).toEqual([
      'Any workout',
      'American football',
    ]);
  });
});
