import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {renderAppWithSamples} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {createSample} from '../support/samples';
import {pressButton, setSwitch} from '../support/userActions';

async function renderHeartCategory() {
  const services = createFakeServices();
  services.healthSource.addSample(
    'restingHeartRate',
    createSample(54, '2027-01-09T07:02'),
  );
  const app = await renderAppWithSamples(
    {heartRate: [createSample(72, '2027-01-09T09:28')]},
    services,
  );
  await pressButton('Data');
  await pressButton('Heart');
  return app;
}

it('shows the latest value of a shared type', async () => {
  await renderHeartCategory();

  expect(screen.getByText('72 bpm · 9:28')).toBeOnTheScreen();
});

it('requests permission for a newly enabled type only', async () => {
  const app = await renderHeartCategory();

  await setSwitch('Resting heart rate', true);

  expect(app.healthSource.authorizationRequests.at(-1)).toEqual([
    'HKQuantityTypeIdentifierRestingHeartRate',
  ]);
});

it('sends a newly enabled type at once', async () => {
  await renderHeartCategory();

  await setSwitch('Resting heart rate', true);

  expect(screen.getByText('54 bpm · 7:02')).toBeOnTheScreen();
});

it('counts a newly enabled type', async () => {
  await renderHeartCategory();

  await setSwitch('Resting heart rate', true);

  expect(screen.getByText('2 types shared')).toBeOnTheScreen();
});

it('lists a newly enabled type on Home', async () => {
  await renderHeartCategory();
  await setSwitch('Resting heart rate', true);

  await pressButton('Home');

  expect(screen.getByText('54 bpm')).toBeOnTheScreen();
});

it('clears a disabled type on the hub', async () => {
  const app = await renderHeartCategory();

  await setSwitch('Heart rate', false);

  expect(app.hubClient.payloads.at(-1).clearedTypes).toEqual(['heartRate']);
});

it('hides the value of a disabled type', async () => {
  await renderHeartCategory();

  await setSwitch('Heart rate', false);

  expect(screen.queryByText('72 bpm · 9:28')).toBeNull();
});

it('links a type without data to the system settings', async () => {
  const app = await renderHeartCategory();
  app.healthSource.deniedTypeIds.add('restingHeartRate');
  await setSwitch('Resting heart rate', true);

  await runAndSettle(() =>
    fireEvent.press(screen.getByRole('link', {name: 'No data or no access'})),
  );

  expect(app.systemLinks.openedLinks).toEqual(['appSettings']);
});

it('marks a type while its permission sheet is open', async () => {
  const app = await renderHeartCategory();
  app.healthSource.requestReadAuthorization = () => new Promise(() => {});

  await setSwitch('Resting heart rate', true);

  expect(screen.getByText('Waiting for permission…')).toBeOnTheScreen();
});

it('repeats a failed permission request from its banner', async () => {
  const app = await renderHeartCategory();
  app.healthSource.isAuthorizationFailing = true;
  await setSwitch('Resting heart rate', true);
  app.healthSource.isAuthorizationFailing = false;

  await pressButton('Health could not ask for permission');

  expect(screen.getByText('54 bpm · 7:02')).toBeOnTheScreen();
});

it('reports a change that could not be saved', async () => {
  const app = await renderHeartCategory();
  app.storage.isWritable = false;

  await setSwitch('Resting heart rate', true);

  expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
});
