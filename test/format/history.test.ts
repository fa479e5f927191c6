import {countAttemptsByHour} from '../../src/lib/history/countAttemptsByHour';
import {groupAttemptsByDate} from '../../src/lib/history/groupAttemptsByDate';

const NOW_MS = Date.parse('2027-01-09T09:30');

function createAttempt(startedAt, result = 'ok') {
  return {startedAtMs: Date.parse(startedAt), result};
}

it('groups attempts at local midnight', () => {
  const attempts = [
    '2027-01-09T08:00',
    '2027-01-09T00:00',
    '2027-01-08T23:59',
  ].map(time => createAttempt(time));

  expect(groupAttemptsByDate(attempts)).toEqual([
    {id: '2027-01-09', items: [attempts[0], attempts[1]]},
    {id: '2027-01-08', items: [attempts[2]]},
  ]);
});

describe('countAttemptsByHour', () => {
  it('counts each result of the current hour in the last bucket', () => {
    const attempts = [
      createAttempt('2027-01-09T09:20', 'failed'),
      createAttempt('2027-01-09T09:00'),
      createAttempt('2027-01-09T08:59', 'skipped'),
    ];

    const {buckets} = countAttemptsByHour(attempts, NOW_MS);

    expect(buckets.at(-1)).toEqual({
      startMs: Date.parse('2027-01-09T09:00'),
      ok: 1,
      failed: 1,
      skipped: 0,
    });
  });

  it('ignores attempts before the first of the 24 hours', () => {
    const attempts = [
      createAttempt('2027-01-08T10:00'),
      createAttempt('2027-01-08T09:59'),
    ];

    expect(countAttemptsByHour(attempts, NOW_MS).totals.ok).toBe(1);
  });

  it('starts the buckets at full local hours in a zone with a half-hour offset', () => {
    setTimeZone('Asia/Kolkata');

    const {buckets} = countAttemptsByHour(
      [],
      Date.parse('2027-01-09T09:10:20+05:30'),
    );

    expect(buckets.at(-1).startMs).toBe(Date.parse('2027-01-09T09:00+05:30'));
  });
});
