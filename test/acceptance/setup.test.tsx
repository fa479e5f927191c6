import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {getScreenTitle} from '../support/screenQueries';
import {SYNC_TOKEN, SYNC_URL} from '../support/testApp';
import {
  pressButton,
  setSwitch,
  submitUrl,
  typeText,
} from '../support/userActions';

it('1. fresh install: shows Welcome and requests no health permission', async () => {
  const app = await renderApp();

  expect(getScreenTitle()).toBe('Pulsehaus');
  expect(screen.getByRole('button', {name: 'Start setup'})).toBeEnabled();
  expect(app.healthSource.authorizationRequests).toEqual([]);
});

it('2. plain http: shows the HTTPS error and saves nothing', async () => {
  const app = await renderApp();
  await pressButton('Start setup');

  await submitUrl(app, SYNC_URL.replace('https:', 'http:'));

  expect(screen.getByText('The sync URL must use HTTPS')).toBeOnTheScreen();
  expect(app.hubClient.requests).toEqual([]);
  expect(app.keychain.syncUrl).toBeNull();
  expect(app.storage.exportItems()).not.toContain(SYNC_TOKEN);
});

it('3. unrecognised URL: shows the error and stays on Connect', async () => {
  const app = await renderApp();
  app.hubClient.mode = '404';
  await pressButton('Start setup');

  await submitUrl(app, SYNC_URL);

  expect(
    screen.getByText('URL not recognised; copy it again from the hub device'),
  ).toBeOnTheScreen();
  expect(getScreenTitle()).toBe('Connect');
});

it('4. successful connection: keeps the URL in the keychain only and opens Choose Data', async () => {
  const app = await renderApp();
  await pressButton('Start setup');

  await submitUrl(app, SYNC_URL);

  expect(getScreenTitle()).toBe('Choose data');
  expect(app.keychain.syncUrl).toBe(SYNC_URL);
  expect(app.storage.exportItems()).toContain('connected');
  expect(app.storage.exportItems()).not.toContain(SYNC_TOKEN);
});

it('5. permission scope: requests read access to the selected types only', async () => {
  const app = await renderApp();
  await pressButton('Start setup');
  await submitUrl(app, SYNC_URL);
  await typeText('Search data types', 'steps');
  await setSwitch('Steps', true);
  await typeText('Search data types', 'heart rate');
  await setSwitch('Heart rate', true);

  await pressButton('Continue');

  expect(app.healthSource.authorizationRequests).toEqual([
    ['HKQuantityTypeIdentifierStepCount', 'HKQuantityTypeIdentifierHeartRate'],
  ]);
  expect(getScreenTitle()).toBe('Home');
});
