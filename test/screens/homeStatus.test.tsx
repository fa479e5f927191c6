import {screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {createSample} from '../support/samples';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {
  advanceTime,
  failSync,
  pressButton,
  returnToApp,
} from '../support/userActions';

describe('the status card', () => {
  it('shows the connection, the last sync, the interval and the type count', async () => {
    await renderConnectedApp(['heartRate', 'sleep']);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Last sync just now')).toBeOnTheScreen();
    expect(screen.getByText('approximately every 15 min')).toBeOnTheScreen();
    expect(screen.getByText('2 types shared')).toBeOnTheScreen();
  });

  it('keeps the age of the last sync current', async () => {
    const app = await renderConnectedApp();

    await advanceTime(app, 60_000);
    await advanceTime(app, 60_000);

    expect(screen.getByText('Last sync 2 min ago')).toBeOnTheScreen();
  });

  it('updates the age when the app returns from suspension', async () => {
    const app = await renderConnectedApp();
    app.clock.setTime(Date.parse('2027-01-09T09:42'));

    await returnToApp(app);

    expect(screen.getByText('Last sync 12 min ago')).toBeOnTheScreen();
  });

  it('shows progress during the first sync', async () => {
    const services = createFakeServices();
    services.hubClient.nextModes.push('200', 'hang');

    await renderConnectedApp(['heartRate'], services);

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
    expect(screen.getByText('Nothing sent yet')).toBeOnTheScreen();
    expect(getButton('Syncing…')).toBeBusy();
  });

  it('shows Error after the hub has refused a sync', async () => {
    await failSync(await renderConnectedApp(), 'notRecognised');

    expect(screen.getByText('Error')).toBeOnTheScreen();
  });

  it('shows Not set when the keychain has no URL', async () => {
    await failSync(await renderConnectedApp(), 'missingUrl');

    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('leads to Connect when the keychain has no URL', async () => {
    await failSync(await renderConnectedApp(), 'missingUrl');

    await pressButton('Connect');

    expect(screen.getByLabelText('Sync URL')).toBeOnTheScreen();
  });
});

describe('a manual sync', () => {
  it('confirms how many values were sent', async () => {
    const app = await renderConnectedApp();
    app.healthSource.addSample(
      'heartRate',
      createSample(72, '2027-01-09T09:28'),
    );

    await pressButton('Sync now');

    expect(screen.getByRole('alert')).toHaveTextContent('1 value sent');
  });

  it('reports why it was skipped', async () => {
    const app = await renderConnectedApp();
    app.healthSource.isLocked = true;

    await pressButton('Sync now');

    expect(screen.getByText('iPhone was locked')).toBeOnTheScreen();
  });

  it('starts when the list is pulled down', async () => {
    const app = await renderConnectedApp();
    app.healthSource.addSample(
      'heartRate',
      createSample(72, '2027-01-09T09:28'),
    );

    await runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText('72 bpm')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it.each([
    {
      errorCode: 'notRecognised',
      title: 'URL not recognised',
      expected: 'Replace sync URL',
    },
    {
      errorCode: 'rejected',
      title: 'Homey refused the data',
      expected: 'Replace sync URL',
    },
    {
      errorCode: 'redirect',
      title: 'URL leads to another address',
      expected: 'Replace sync URL',
    },
    {
      errorCode: 'missingUrl',
      title: 'Sync URL missing',
      expected: 'Replace sync URL',
    },
    {
      errorCode: 'unreachable',
      title: 'Hub unreachable',
      expected: 'Troubleshooting',
    },
    {
      errorCode: 'hubError',
      title: 'Homey reported a problem',
      expected: 'Troubleshooting',
    },
    {
      errorCode: 'offline',
      title: 'iPhone offline',
      expected: 'Troubleshooting',
    },
    {
      errorCode: 'keychain',
      title: 'Keychain unavailable',
      expected: 'Troubleshooting',
    },
  ])(
    'lead from $errorCode to $expected',
    async ({errorCode, title, expected}) => {
      await failSync(await renderConnectedApp(), errorCode);

      await pressButton(title);

      expect(getScreenTitle()).toBe(expected);
    },
  );

  it('disappear after a successful sync', async () => {
    const app = await renderConnectedApp();
    await failSync(app, 'unreachable');
    app.hubClient.mode = '200';

    await pressButton('Sync now');

    expect(screen.queryByText('Hub unreachable')).toBeNull();
  });

  it.each([
    {refreshStatus: 'denied', title: 'Background App Refresh is off'},
    {
      refreshStatus: 'restricted',
      title: 'Background App Refresh is restricted',
    },
  ])(
    'lead from $refreshStatus background refresh to the system settings',
    async ({refreshStatus, title}) => {
      const app = await renderConnectedApp();
      app.backgroundScheduler.refreshStatus = refreshStatus;
      await returnToApp(app);

      await pressButton(title);

      expect(app.systemLinks.openedLinks).toEqual(['appSettings']);
    },
  );
});
