import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {mountApp, renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {createSample} from '../support/samples';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {launchConnectedApp} from '../support/testApp';
import {pressButton, returnToApp} from '../support/userActions';

async function openTroubleshooting() {
  await pressButton('Settings');
  await pressButton('Troubleshooting');
}

async function renderAfterBackgroundSync() {
  const app = await launchConnectedApp(['heartRate']);
  app.healthSource.addSample('heartRate', createSample(72, '2027-01-09T09:28'));
  app.appState.setActive(false);
  await app.backgroundScheduler.runTask();
  app.appState.setActive(true);
  return mountApp(app);
}

it('passes every check on a working setup', async () => {
  await renderAfterBackgroundSync();

  await openTroubleshooting();

  expect(screen.getByText('This iPhone is online')).toBeOnTheScreen();
  expect(screen.getByText('Your sync URL answers')).toBeOnTheScreen();
  expect(screen.getByText('On')).toBeOnTheScreen();
  expect(screen.getByText('Last ran just now')).toBeOnTheScreen();
  expect(screen.getByText('No type is missing data')).toBeOnTheScreen();
});

it('notices when the network is lost', async () => {
  const app = await renderConnectedApp();
  await openTroubleshooting();

  await runAndSettle(() => app.networkStatus.setConnected(false));

  expect(screen.getByText('iPhone offline')).toBeOnTheScreen();
  expect(screen.getByText('Can’t be checked while offline')).toBeOnTheScreen();
});

describe('the hub check', () => {
  async function renderWithHubMode(mode) {
    const app = await renderConnectedApp();
    app.hubClient.mode = mode;
    await openTroubleshooting();
    return app;
  }

  it('shows progress while it waits', async () => {
    await renderWithHubMode('hang');

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(getButton('Check again')).toBeBusy();
  });

  it('is aborted when the user leaves', async () => {
    const app = await renderWithHubMode('hang');

    await pressButton('Back');

    expect(app.hubClient.requests.at(-1).signal.aborted).toBe(true);
  });

  it('can be repeated', async () => {
    const app = await renderWithHubMode('unreachable');
    expect(screen.getByText('Hub unreachable')).toBeOnTheScreen();
    app.hubClient.mode = '200';

    await pressButton('Check again');

    expect(screen.getByText('Your sync URL answers')).toBeOnTheScreen();
  });

  it('leads to Connect if the URL is refused', async () => {
    await renderWithHubMode('404');

    await pressButton('Replace sync URL');

    expect(getScreenTitle()).toBe('Replace sync URL');
  });
});

it('opens the system settings if Background App Refresh is off', async () => {
  const services = createFakeServices();
  services.backgroundScheduler.refreshStatus = 'denied';
  const app = await renderConnectedApp(['heartRate'], services);
  await openTroubleshooting();

  await pressButton('Open settings');

  expect(app.systemLinks.openedLinks).toEqual(['appSettings']);
});

it('says when no background sync has run', async () => {
  await renderConnectedApp();

  await openTroubleshooting();

  expect(screen.getByText('Has not run yet')).toBeOnTheScreen();
});

it('gives a remedy when the last background sync is more than a day old', async () => {
  const app = await renderAfterBackgroundSync();
  app.clock.setTime(Date.parse('2027-01-10T12:00'));
  await returnToApp(app);

  await openTroubleshooting();

  expect(
    screen.getByText(/^Last ran yesterday, 9:30 iOS picks the moment/),
  ).toBeOnTheScreen();
});

it('names the types without data', async () => {
  await renderConnectedApp(['heartRate', 'sleep']);

  await openTroubleshooting();

  expect(
    screen.getByText('2 types have no data or no access Heart rate · Sleep'),
  ).toBeOnTheScreen();
});

it('opens Health from the steps that grant access', async () => {
  const app = await renderConnectedApp();
  await openTroubleshooting();

  await pressButton('Open Health');

  expect(app.systemLinks.openedLinks).toEqual(['healthApp']);
});

it('says so if Health cannot be opened', async () => {
  const app = await renderConnectedApp();
  app.systemLinks.openHealthApp = () =>
    Promise.reject(new Error('Unable to open URL'));
  await openTroubleshooting();

  await pressButton('Open Health');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
});
