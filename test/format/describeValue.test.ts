import {joinQuantityParts} from '../../protocol/quantities';
import {describeValue} from '../../src/lib/format/describeValue';
import {createLocale} from './createLocale';

const TODAY = '2027-01-09';

function describeFields({
  start = '2027-01-09T00:00',
  end = '2027-01-09T09:31',
  ...fields
}) {
  const value = {...fields, start: `${start}:00+01:00`, end: `${end}:00+01:00`};
  const description = describeValue(createLocale(), value, TODAY);

  return {...description, quantity: joinQuantityParts(description.quantity)};
}

describe('the quantity', () => {
  it.each([
    {type: 'heartRate', value: 72, expected: '72 bpm'},
    {type: 'stepCount', value: 6418, expected: '6,418 steps'},
    {type: 'flightsClimbed', value: 1, expected: '1 floor'},
    {type: 'bodyMassIndex', value: 22.4, expected: '22.4'},
    {type: 'timeInDaylight', value: 95, expected: '1 h 35 min'},
    {type: 'headache', value: 'moderate', expected: 'Moderate'},
    {type: 'headache', value: 'addedInLaterRelease', expected: 'Recorded'},
    {type: 'activityRings', value: 2, expected: '2 of 3 closed'},
  ])('of $type $value is $expected', ({expected, ...fields}) => {
    expect(describeFields(fields).quantity).toBe(expected);
  });
});

describe('the caption', () => {
  it.each([
    {type: 'heartRate', expected: '9:31'},
    {type: 'heartRate', end: '2027-01-08T22:10', expected: 'Yesterday, 22:10'},
    {type: 'stepCount', expected: 'Today, until 9:31'},
    {type: 'stepCount', end: '2027-01-09T00:00', expected: 'Today'},
    {type: 'headphoneAudioExposure', expected: 'Today, average'},
    {
      type: 'uvExposure',
      start: '2027-01-07T00:00',
      end: '2027-01-07T13:00',
      expected: 'Thu 7 Jan, highest',
    },
  ])('of $type can be $expected', ({expected, ...fields}) => {
    expect(describeFields({value: 1, ...fields}).caption).toBe(expected);
  });

  it('of a total that ends at midnight names the day that it covers', () => {
    const description = describeFields({
      type: 'stepCount',
      value: 9000,
      start: '2027-01-08T00:00',
      end: '2027-01-09T00:00',
    });

    expect(description.caption).toBe('Yesterday');
  });
});

it('describes a workout by its activity, duration and distance', () => {
  const description = describeFields({
    type: 'workout',
    value: 'running',
    details: {durationMinutes: 31.2, distanceKm: 5.2},
  });

  expect(description).toEqual({
    title: 'Running',
    quantity: '31 min',
    caption: '9:31 · 5.2 km',
  });
});

it.each([
  {nightDate: '2027-01-09', expected: 'Last night'},
  {nightDate: '2027-01-08', expected: 'Yesterday'},
])(
  'calls the night that ended on $nightDate $expected',
  ({nightDate, expected}) => {
    const description = describeValue(
      createLocale(),
      {nightDate, asleepMinutes: 462},
      TODAY,
    );

    expect(description.caption).toBe(expected);
  },
);
