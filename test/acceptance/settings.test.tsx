import {screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {getScreenTitle} from '../support/screenQueries';
import {SYNC_URL} from '../support/testApp';
import {pressButton, submitUrl} from '../support/userActions';

it('9. interval setting: registers the background task again and updates Home', async () => {
  const app = await renderConnectedApp();
  await pressButton('Settings');

  await pressButton('30 min');
  await pressButton('Home');

  expect(app.backgroundScheduler.intervalMinutes).toBe(30);
  expect(screen.getByText('approximately every 30 min')).toBeOnTheScreen();
});

describe('11. disconnect', () => {
  async function renderDisconnectedApp() {
    const app = await renderConnectedApp();
    await pressButton('Settings');
    await pressButton('Disconnect');
    return app;
  }

  it('returns to Welcome and deletes the keychain entry', async () => {
    const app = await renderDisconnectedApp();

    expect(getScreenTitle()).toBe('Pulsehaus');
    expect(app.keychain.syncUrl).toBeNull();
  });

  it('leaves History empty', async () => {
    const app = await renderDisconnectedApp();

    await pressButton('Start setup');
    await submitUrl(app, SYNC_URL);
    await pressButton('Wake-up');
    app.hubClient.mode = 'hang';
    await pressButton('Continue');
    await pressButton('History');

    expect(screen.getByText('No syncs yet.')).toBeOnTheScreen();
  });
});
