import {
  createDailyValue,
  createPayload,
  createSteps,
  createValue,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

const YESTERDAY = '2027-01-08T23:30';

let hub;

beforeEach(async () => {
  hub = await startTestHub();
});

it('stores the last seven dates only', async () => {
  for (let day = 1; day <= 9; day += 1) {
    const time = `2027-01-0${day}T20:00`;
    await hub.sendValues(time, createSteps(day, time));
  }

  const {history} = hub.device.getStoreValue('state');
  expect(Object.values(history.stepCount)).toEqual([3, 4, 5, 6, 7, 8, 9]);
});

it("writes a past date's total to the history only", async () => {
  await hub.sendValues('07:00', createSteps(40, '06:58'));

  await hub.sendValues('07:15', createSteps(10_400, YESTERDAY));

  expect(hub.getHistory('stepCount').slice(-2)).toEqual([10_400, 40]);
  expect(hub.getValue('stepCount')).toBe(40);
});

it('lets a newer request lower a total', async () => {
  await hub.sendValues('10:00', createSteps(5000, '09:58'));

  await hub.sendValues('10:15', createSteps(4200, '09:30'));

  expect(hub.getValue('stepCount')).toBe(4200);
});

it('forgets a deleted sample', async () => {
  await hub.sendValues('07:00', createValue('bodyMass', 87.4, '07:00'));

  await hub.sendValues('07:15', createValue('bodyMass', 78.4, YESTERDAY));

  expect(hub.getHistory('bodyMass').slice(-2)).toEqual([78.4, null]);
});

it('lists a sample once when a time zone change moves it to another date', async () => {
  await hub.sendValues('07:00', createValue('bodyMass', 78.4, YESTERDAY));

  await hub.sendValues(
    '12:00+02:00',
    createValue('bodyMass', 78.4, '00:30+02:00'),
  );

  expect(hub.getHistory('bodyMass').slice(-2)).toEqual([null, 78.4]);
});

it('follows the phone back to an earlier date', async () => {
  await hub.sendValues('2027-01-10T00:30', createSteps(10, '2027-01-10T00:20'));

  await hub.sendValues('19:00-05:00', createSteps(7000, '18:55-05:00'));

  expect(hub.getValue('stepCount')).toBe(7000);
});

it('applies clearedTypes before the values of the same request', async () => {
  await hub.sendValues('12:00', createDailyValue('uvExposure', 8, '11:00'));
  const values = [createDailyValue('uvExposure', 3, YESTERDAY)];

  await hub.postPayload(
    createPayload('12:15', values, {clearedTypes: ['uvExposure']}),
  );

  expect(hub.getHistory('uvExposure').slice(-2)).toEqual([3, null]);
});
