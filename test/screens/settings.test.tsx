import {screen} from '@testing-library/react-native';

import {version} from '../../package.json';
import {
  getButton,
  getScreenTitle,
  pressButton,
  renderConnectedApp,
  setSwitch,
} from '../support/renderApp';
import {SYNC_URL} from '../support/testApp';

async function renderSettings() {
  const app = await renderConnectedApp(['heartRate']);
  await pressButton('Settings');
  return app;
}

describe('the interval', () => {
  it('has six options, of which 15 minutes is the default', async () => {
    await renderSettings();

    const labels = screen
      .getAllByLabelText(/ min$/)
      .map(option => option.props.accessibilityLabel);
    expect(labels).toEqual([
      '5 min',
      '10 min',
      '15 min',
      '20 min',
      '30 min',
      '60 min',
    ]);
    expect(getButton('15 min')).toBeSelected();
  });

  it.each([
    {option: '5 min', expectedCount: 1},
    {option: '10 min', expectedCount: 1},
    {option: '15 min', expectedCount: 0},
  ])(
    'of $option has $expectedCount notes on the background minimum',
    async ({option, expectedCount}) => {
      await renderSettings();

      await pressButton(option);

      expect(screen.queryAllByText(/every 15 minutes at best/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

it('stops observing Health when live sending is turned off', async () => {
  const app = await renderSettings();

  await setSwitch('Live sending', false);

  expect(app.healthSource.observedIdentifiers).toEqual([]);
});

it('applies the chosen theme to what iOS draws', async () => {
  const app = await renderSettings();

  await pressButton('Dark');

  expect(getButton('Dark')).toBeSelected();
  expect(app.appearance.themePreference).toBe('dark');
});

it('states read-only use, the medical notice and the version in About', async () => {
  await renderSettings();

  await pressButton('About');

  expect(screen.getByText(/never writes or changes/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not a medical device/)).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe('Disconnect', () => {
  it('erases nothing if the user cancels', async () => {
    const app = await renderSettings();
    app.dialogs.isConfirmed = false;

    await pressButton('Disconnect');

    expect(app.dialogs.confirmations).toMatchObject([
      {title: 'Disconnect from your Homey?'},
    ]);
    expect(app.keychain.syncUrl).toBe(SYNC_URL);
    expect(getScreenTitle()).toBe('Settings');
  });

  it('reports an inaccessible keychain', async () => {
    const app = await renderSettings();
    app.keychain.isAccessible = false;

    await pressButton('Disconnect');

    expect(screen.getByText('Could not disconnect')).toBeOnTheScreen();
  });

  it('reports on Welcome that the erasure was not saved', async () => {
    const app = await renderSettings();
    app.storage.isWritable = false;

    await pressButton('Disconnect');

    expect(getScreenTitle()).toBe('Pulsehaus');
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
  });
});
