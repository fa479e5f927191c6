import {createRecordXml, loadElements} from './exportXml';

function createPeriod(start, end) {
  return {startMs: Date.parse(start), endMs: Date.parse(end)};
}

describe('the replayed periods', () => {
  const recordsXml = [
    '2027-01-09',
    '2026-05-01',
    '2027-01-02',
    '2027-01-08',
  ].map(date => createRecordXml({date: `${date} 08:00:00 +0100`}));

  it('are by default the last 3 days that hold records', async () => {
    const {periods} = await loadElements(recordsXml);

    expect(periods).toEqual([
      createPeriod('2027-01-02T00:00', '2027-01-02T23:59:59'),
      createPeriod('2027-01-08T00:00', '2027-01-09T23:59:59'),
    ]);
  });

  it('run from a start time to the end of the last day with a record', async () => {
    const {periods} = await loadElements(recordsXml, {
      startMs: Date.parse('2026-12-24T12:00'),
    });

    expect(periods).toEqual([
      createPeriod('2026-12-24T12:00', '2027-01-09T23:59:59'),
    ]);
  });

  it('stop at an end time', async () => {
    const {periods} = await loadElements(recordsXml, {
      endMs: Date.parse('2027-01-02T12:00'),
    });

    expect(periods).toEqual([
      createPeriod('2026-05-01T00:00', '2026-05-01T23:59:59'),
      createPeriod('2027-01-02T00:00', '2027-01-02T12:00'),
    ]);
  });

  it('cannot start after the last record without an end time', async () => {
    await expect(
      loadElements(recordsXml, {startMs: Date.parse('2027-02-01T00:00')}),
    ).rejects.toThrow('No record was saved after --start-time');
  });
});

describe('the samples from before the window', () => {
  const bounds = createPeriod('2027-01-09T00:00', '2027-01-10T00:00');

  it('shrink to the one that ends last, wherever it is in the file', async () => {
    const olderRecordsXml = Array(15_000).fill(
      createRecordXml({date: '2020-01-01', creationDate: '2026-06-01'}),
    );

    const {entries} = await loadElements(
      [
        ...olderRecordsXml,
        createRecordXml({date: '2025-03-01', value: 81}),
        ...olderRecordsXml,
      ],
      bounds,
    );

    expect(entries).toMatchObject([{value: 81}]);
  });

  it('all stay if a past day’s total can need them', async () => {
    const {entries} = await loadElements(
      [
        createRecordXml({date: '2027-01-02'}),
        createRecordXml({date: '2027-01-03'}),
      ],
      bounds,
    );

    expect(entries).toHaveLength(2);
  });

  it('keep their latest although a later one is saved within the window', async () => {
    const {entries} = await loadElements(
      [
        createRecordXml({date: '2025-01-01', value: 80}),
        createRecordXml({
          date: '2026-01-01',
          creationDate: '2027-01-09 12:00:00 +0100',
          value: 75,
        }),
      ],
      bounds,
    );

    expect(entries).toMatchObject([{value: 80}, {value: 75}]);
  });
});
