import {
  formatTimestamp,
  getLocalDate,
  getUtcOffsetMinutes,
} from '../../protocol/timestamps';

const EPOCH_MS = Date.parse('2027-01-09T01:30:15Z');

const TIMESTAMPS = [
  {utcOffsetMinutes: 0, timestamp: '2027-01-09T01:30:15+00:00'},
  {utcOffsetMinutes: 345, timestamp: '2027-01-09T07:15:15+05:45'},
  {utcOffsetMinutes: -210, timestamp: '2027-01-08T22:00:15-03:30'},
];

describe('timestamps', () => {
  it.each(TIMESTAMPS)(
    'formats offset $utcOffsetMinutes as $timestamp',
    ({utcOffsetMinutes, timestamp}) => {
      expect(formatTimestamp(EPOCH_MS, utcOffsetMinutes)).toBe(timestamp);
    },
  );

  it.each([
    ...TIMESTAMPS,
    {utcOffsetMinutes: 0, timestamp: '2027-01-09T01:30:15.900Z'},
  ])(
    'reads offset $utcOffsetMinutes from $timestamp',
    ({utcOffsetMinutes, timestamp}) => {
      expect(getUtcOffsetMinutes(timestamp)).toBe(utcOffsetMinutes);
    },
  );

  it('keeps milliseconds', () => {
    expect(formatTimestamp(EPOCH_MS + 50, 60)).toBe(
      '2027-01-09T02:30:15.050+01:00',
    );
  });

  it("returns the phone's date, not the UTC date", () => {
    expect(getLocalDate('2027-01-08T22:00:15-03:30')).toBe('2027-01-08');
  });
});
