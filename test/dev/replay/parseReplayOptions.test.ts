import {parseReplayOptions} from '../../../dev/replay/parseReplayOptions';

it.each([
  {text: '2027-01-09', expected: '2027-01-08T23:00:00.000Z'},
  {text: '2027-07-09T07:30', expected: '2027-07-09T05:30:00.000Z'},
  {text: '2027-01-09T07:30:00.500Z', expected: '2027-01-09T07:30:00.500Z'},
  {text: '2027-01-09 07:30:00 -0800', expected: '2027-01-09T15:30:00.000Z'},
])('reads the time $text', ({text, expected}) => {
  const {startMs} = parseReplayOptions(['export.xml', '--start-time', text]);

  expect(new Date(startMs).toISOString()).toBe(expected);
});

it.each([
  {command: '', expected: 'Usage:'},
  {command: 'a.xml b.xml', expected: 'Usage:'},
  {command: 'a.xml --speed 2', expected: "Unknown option '--speed'"},
  {
    command: 'a.xml --interval-minutes 0',
    expected: 'must be one of 5, 10, 15, 20, 30, 60',
  },
  {command: 'a.xml --start-time yesterday', expected: 'but is "yesterday"'},
  {command: 'a.xml --end-time 2027-02-30', expected: 'but is "2027-02-30"'},
  {
    command: 'a.xml --start-time 2027-01-09 --end-time 2027-01-08',
    expected: 'must not be later than --end-time',
  },
])('rejects "$command"', ({command, expected}) => {
  expect(() => parseReplayOptions(command.split(' '))).toThrow(expected);
});
