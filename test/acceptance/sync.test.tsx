import {screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {createRawSleepSample, createSample} from '../support/samples';
import {failSync, pressButton} from '../support/userActions';

it('6. manual sync: sends three new samples and logs "OK, 3"', async () => {
  const app = await renderConnectedApp(['stepCount', 'heartRate', 'bodyMass']);
  app.healthSource.addSample(
    'stepCount',
    createSample(6418, '2027-01-09T09:00', '2027-01-09T09:20'),
  );
  app.healthSource.addSample('heartRate', createSample(72, '2027-01-09T09:28'));
  app.healthSource.addSample(
    'bodyMass',
    createSample(64.5, '2027-01-09T07:25'),
  );

  await pressButton('Sync now');
  await pressButton('History');

  expect(app.hubClient.payloads.at(-1)).toEqual({
    version: 1,
    sentAt: '2027-01-09T09:30:00+01:00',
    values: [
      {
        type: 'stepCount',
        value: 6418,
        unit: 'count',
        start: '2027-01-09T00:00:00+01:00',
        end: '2027-01-09T09:20:00+01:00',
      },
      {
        type: 'heartRate',
        value: 72,
        unit: 'count/min',
        start: '2027-01-09T09:28:00+01:00',
        end: '2027-01-09T09:28:00+01:00',
      },
      {
        type: 'bodyMass',
        value: 64.5,
        unit: 'kg',
        start: '2027-01-09T07:25:00+01:00',
        end: '2027-01-09T07:25:00+01:00',
      },
    ],
  });
  expect(screen.getByText('OK, 3 values')).toBeOnTheScreen();
});

it('7. failed send: logs the failure and resends the same values', async () => {
  const app = await renderConnectedApp(['heartRate']);
  app.healthSource.addSample('heartRate', createSample(72, '2027-01-09T09:28'));
  await failSync(app, 'hubError');
  const refusedValues = app.hubClient.payloads.at(-1).values;

  app.hubClient.mode = '200';
  await pressButton('Sync now');
  await pressButton('History');

  expect(screen.getByText('Failed, 1 value')).toBeOnTheScreen();
  expect(screen.getByText('OK, 1 value')).toBeOnTheScreen();
  expect(refusedValues).toMatchObject([{type: 'heartRate', value: 72}]);
  expect(app.hubClient.payloads.at(-1).values).toEqual(refusedValues);
});

it('8. sleep deduplication: counts overlapping sources once and excludes the nap', async () => {
  const app = await renderConnectedApp(['sleep']);
  const samples = [
    createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T07:00'),
    createRawSleepSample('unspecified', '2027-01-08T23:30', '2027-01-09T06:30'),
    createRawSleepSample('inBed', '2027-01-08T22:30', '2027-01-09T07:15'),
    createRawSleepSample('core', '2027-01-09T15:00', '2027-01-09T15:40'),
  ];
  for (const sample of samples) {
    app.healthSource.addSample('sleep', sample);
  }
  app.clock.setTime(Date.parse('2027-01-09T16:00'));

  await pressButton('Sync now');

  expect(app.hubClient.payloads.at(-1).sleep).toMatchObject({
    asleepMinutes: 480,
    inBedMinutes: 525,
    bedtime: '2027-01-08T22:30:00+01:00',
  });
  expect(screen.getByText('22:30 – 7:00')).toBeOnTheScreen();
  expect(screen.getByText('8 h 45 min')).toBeOnTheScreen();
});

it('10. offline sync: shows a toast and logs a failed attempt', async () => {
  const app = await renderConnectedApp();
  app.networkStatus.setConnected(false);

  await pressButton('Sync now');
  await pressButton('History');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You’re offline. Nothing was sent.',
  );
  expect(screen.getByRole('button', {name: 'Failed'})).toBeOnTheScreen();
  expect(screen.getByText('Manual · iPhone offline')).toBeOnTheScreen();
});
