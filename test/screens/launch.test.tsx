import {screen} from '@testing-library/react-native';

import {healthSupportDetected} from '../../src/store/slices/sessionSlice';
import {connectHub} from '../../src/store/thunks/connectHub';
import {createFakeServices} from '../fakes/createFakeServices';
import {renderApp, renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {
  createRelaunchServices,
  launchApp,
  launchConnectedApp,
  SYNC_URL,
} from '../support/testApp';
import {pressButton} from '../support/userActions';

describe('launch', () => {
  it('shows only the logo while the stored state loads', async () => {
    const services = createFakeServices();
    services.storage.getItem = () => new Promise(() => {});

    await renderApp(services);

    expect(screen.getByLabelText('Pulsehaus')).toBeBusy();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('opens Choose Data if the last session ended before Continue', async () => {
    const app = await launchApp();
    await app.store.dispatch(connectHub(SYNC_URL));

    await renderApp(createRelaunchServices(app));

    expect(getScreenTitle()).toBe('Choose data');
  });

  it('recovers the settings when unreadable storage is retried', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.storage.isReadable = false;
    await renderApp(createRelaunchServices(app));
    expect(
      screen.getByText('Your settings could not be opened'),
    ).toBeOnTheScreen();

    app.storage.isReadable = true;
    await pressButton('Try again');

    expect(screen.getByText('1 type shared')).toBeOnTheScreen();
  });

  it('restarts on Home after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await renderConnectedApp();
    await runAndSettle(() =>
      app.store.dispatch(
        healthSupportDetected({
          isHealthAvailable: true,
          supportedTypeIds: ['unknownType'],
        }),
      ),
    );
    await pressButton('Data');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();

    await pressButton('Restart');

    expect(getScreenTitle()).toBe('Home');
  });
});

describe('Welcome', () => {
  it.each([
    'Add Pulsehaus to your Homey',
    'Copy the private sync URL',
    'Paste it here and choose data',
    'For Homey Pro (2019 or later) and Homey Cloud.',
    'Not a medical device. Do not use it for diagnosis, treatment or emergencies.',
  ])('shows "%s"', async text => {
    await renderApp();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('blocks setup on a device without health data', async () => {
    const services = createFakeServices();
    services.healthSource.isHealthDataAvailable = false;

    await renderApp(services);

    expect(screen.getByText('Health data is unavailable')).toBeOnTheScreen();
    expect(getButton('Start setup')).toBeDisabled();
  });
});
