import {
  formatDay,
  formatHour,
  formatRelativeTime,
  formatTime,
} from '../../src/lib/format/dates';
import {createLocale} from './createLocale';

describe('formatTime', () => {
  it.each([
    {localeTag: 'en-US', is24HourClock: true, expected: /^16:05$/},
    {localeTag: 'en-US', is24HourClock: false, expected: /^4:05\sPM$/},
    {localeTag: 'da-DK', is24HourClock: true, expected: /^16\.05$/},
  ])(
    'follows $localeTag with is24HourClock $is24HourClock',
    ({expected, ...settings}) => {
      expect(
        formatTime(createLocale(settings), Date.parse('2027-01-09T16:05')),
      ).toMatch(expected);
    },
  );

  it('never writes the hour after midnight as 24', () => {
    const locale = createLocale({localeTag: 'en-US'});

    expect(formatTime(locale, Date.parse('2027-01-09T00:05'))).toBe('00:05');
  });

  it('follows a change of time zone', () => {
    const locale = createLocale();
    const epochMs = Date.parse('2027-01-09T12:00Z');
    expect(formatTime(locale, epochMs)).toBe('13:00');

    setTimeZone('Asia/Tokyo');

    expect(formatTime(locale, epochMs)).toBe('21:00');
  });
});

it('formatHour omits the minutes on a 12-hour clock', () => {
  const locale = createLocale({localeTag: 'en-US', is24HourClock: false});

  expect(formatHour(locale, Date.parse('2027-01-09T16:00'))).toMatch(/^4\sPM$/);
});

describe('formatDay', () => {
  it.each([
    {date: '2027-01-09', expected: 'Today'},
    {date: '2027-01-08', expected: 'Yesterday'},
    {date: '2027-01-07', expected: 'Thu 7 Jan'},
    {date: '2026-12-31', expected: '31 Dec 2026'},
  ])('writes $date as $expected', ({date, expected}) => {
    expect(formatDay(createLocale(), date, '2027-01-09')).toBe(expected);
  });

  it('recognizes a yesterday of 23 hours', () => {
    expect(formatDay(createLocale(), '2027-03-28', '2027-03-29')).toBe(
      'Yesterday',
    );
  });

  it('keeps the date west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(formatDay(createLocale(), '2027-01-07', '2027-01-09')).toBe(
      'Thu 7 Jan',
    );
  });
});

describe('formatRelativeTime at 09:30', () => {
  it.each([
    {time: '2027-01-09T09:30:40', expected: 'just now'},
    {time: '2027-01-09T09:29:01', expected: 'just now'},
    {time: '2027-01-09T09:28', expected: '2 min ago'},
    {time: '2027-01-09T08:30', expected: 'today, 8:30'},
    {time: '2027-01-09T09:50', expected: 'today, 9:50'},
    {time: '2027-01-08T22:10', expected: 'yesterday, 22:10'},
    {time: '2027-01-05T22:10', expected: 'Tue 5 Jan, 22:10'},
  ])('writes $time as $expected', ({time, expected}) => {
    expect(
      formatRelativeTime(
        createLocale(),
        Date.parse(time),
        Date.parse('2027-01-09T09:30'),
      ),
    ).toBe(expected);
  });
});
