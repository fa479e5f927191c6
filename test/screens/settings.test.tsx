import {screen} from '@testing-library/react-native';

import {version} from '../../package.json';
import {renderConnectedApp} from '../support/renderApp';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {SYNC_URL} from '../support/testApp';
import {pressButton, setSwitch} from '../support/userActions';

async function renderSettings() {
  const app = await renderConnectedApp(['heartRate']);
  await pressButton('Settings');
  return app;
}

describe('the interval', () => {
  it('has six options', async () => {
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
  });

  it('is 15 minutes by default', async () => {
    await renderSettings();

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

it('marks the chosen theme', async () => {
  await renderSettings();

  await pressButton('Dark');

  expect(getButton('Dark')).toBeSelected();
});

it('applies the chosen theme to native views', async () => {
  const app = await renderSettings();

  await pressButton('Dark');

  expect(app.appearance.themePreference).toBe('dark');
});

it.each([
  {topic: 'read-only statement', expected: /never writes or changes/},
  {topic: 'medical notice', expected: /^Not a medical device/},
  {topic: 'version', expected: `Version ${version}`},
])('shows the $topic in About', async ({expected}) => {
  await renderSettings();

  await pressButton('About');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('Disconnect', () => {
  it('asks for confirmation', async () => {
    const app = await renderSettings();

    await pressButton('Disconnect');

    expect(app.dialogs.confirmations).toMatchObject([
      {title: 'Disconnect from your Homey?'},
    ]);
  });

  it('erases nothing if the user cancels', async () => {
    const app = await renderSettings();
    app.dialogs.isConfirmed = false;

    await pressButton('Disconnect');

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
