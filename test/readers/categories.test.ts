import {createSample} from '../support/samples';
import {getFirstPayload} from '../support/testApp';

const STOOD = 0;
const IDLE = 1;

describe('a category with a duration', () => {
  it("is today's minutes with overlaps counted once", async () => {
    const payload = await getFirstPayload('mindfulSession', [
      createSample(0, '2027-01-09T07:00', '2027-01-09T07:10'),
      createSample(0, '2027-01-09T07:05', '2027-01-09T07:15'),
    ]);

    expect(payload.values).toMatchObject([{value: 15, unit: 'min'}]);
  });

  it('splits a session at midnight', async () => {
    const payload = await getFirstPayload('mindfulSession', [
      createSample(0, '2027-01-08T23:50', '2027-01-09T00:05'),
    ]);

    expect(payload.values.map(value => value.value)).toEqual([10, 5]);
  });

  it('does not round 20 seconds of handwashing to 0', async () => {
    const payload = await getFirstPayload('handwashingEvent', [
      createSample(0, '2027-01-09T07:00:00', '2027-01-09T07:00:20'),
    ]);

    expect(payload.values).toMatchObject([{value: 0.3}]);
  });
});

describe('a category that is an event', () => {
  it("is today's count", async () => {
    const payload = await getFirstPayload('highHeartRateEvent', [
      createSample(0, '2027-01-09T07:00', '2027-01-09T07:10'),
      createSample(0, '2027-01-09T08:00', '2027-01-09T08:10'),
    ]);

    expect(payload.values).toMatchObject([{value: 2, unit: 'count'}]);
  });

  it('counts an event that covers a month only on its last day', async () => {
    const payload = await getFirstPayload('sleepApneaEvent', [
      createSample(0, '2026-12-09T08:00', '2027-01-08T08:00'),
    ]);

    expect(payload.values).toMatchObject([
      {value: 1, start: '2027-01-08T00:00:00+01:00'},
      {value: 0, start: '2027-01-09T00:00:00+01:00'},
    ]);
  });

  it('counts an hour stood once, whatever the number of sources', async () => {
    const sample = createSample(STOOD, '2027-01-09T07:00', '2027-01-09T08:00');

    const payload = await getFirstPayload('appleStandHour', [sample, sample]);

    expect(payload.values).toMatchObject([{value: 1}]);
  });

  it('does not count an idle hour', async () => {
    const payload = await getFirstPayload('appleStandHour', [
      createSample(IDLE, '2027-01-09T07:00', '2027-01-09T08:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 0}]);
  });

  it('counts the hour before midnight for the earlier date', async () => {
    const payload = await getFirstPayload('appleStandHour', [
      createSample(STOOD, '2027-01-08T23:00', '2027-01-09T00:00'),
    ]);

    expect(payload.values.map(value => value.value)).toEqual([1, 0]);
  });
});

describe('any other category', () => {
  it.each([
    {typeId: 'headache', rawValue: 3, expected: 'moderate'},
    {typeId: 'headache', rawValue: 1, expected: 'notPresent'},
    {typeId: 'moodChanges', rawValue: 0, expected: 'present'},
    {typeId: 'menstrualFlow', rawValue: 5, expected: 'none'},
    {typeId: 'contraceptive', rawValue: 99, expected: 'unspecified'},
  ])(
    'sends raw value $rawValue of $typeId as $expected',
    async ({typeId, rawValue, expected}) => {
      const payload = await getFirstPayload(typeId, [
        createSample(rawValue, '2027-01-09T07:00'),
      ]);

      expect(payload.values).toMatchObject([{value: expected, unit: ''}]);
    },
  );

  it('sends a pregnancy that ends in the distant future as ongoing, dated by its start', async () => {
    const payload = await getFirstPayload('pregnancy', [
      createSample(0, '2026-11-01T12:00', '4001-01-01T00:00Z'),
    ]);

    expect(payload.values).toMatchObject([
      {value: 'ongoing', end: '2026-11-01T12:00:00+01:00'},
    ]);
  });

  it('sends a past lactation as ended', async () => {
    const payload = await getFirstPayload('lactation', [
      createSample(0, '2026-01-01T12:00', '2026-12-01T12:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 'ended'}]);
  });
});
