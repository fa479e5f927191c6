import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderApp, renderConnectedApp} from '../support/renderApp';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {SYNC_FAULTS} from '../support/syncFaults';
import {SYNC_URL} from '../support/testApp';
import {
  advanceTime,
  pressButton,
  returnToApp,
  submitUrl,
  typeText,
} from '../support/userActions';

async function renderConnect() {
  const app = await renderApp();
  await pressButton('Start setup');
  return app;
}

describe('the URL field', () => {
  it('uses the URL keyboard without autocorrection', async () => {
    await renderConnect();

    expect(screen.getByLabelText('Sync URL').props).toMatchObject({
      inputMode: 'url',
      autoCorrect: false,
      autoCapitalize: 'none',
    });
  });

  it('takes the trimmed clipboard text', async () => {
    const app = await renderConnect();
    app.clipboard.text = ` ${SYNC_URL}\n`;

    await pressButton('Paste from clipboard');

    expect(screen.getByLabelText('Sync URL')).toHaveDisplayValue(SYNC_URL);
  });

  it('sends no ping on paste', async () => {
    const app = await renderConnect();
    app.clipboard.text = SYNC_URL;

    await pressButton('Paste from clipboard');

    expect(app.hubClient.requests).toEqual([]);
  });

  it('reports an invalid URL as soon as it is pasted', async () => {
    const app = await renderConnect();
    app.clipboard.text = 'http://homey.example/sync';

    await pressButton('Paste from clipboard');

    expect(screen.getByText('The sync URL must use HTTPS')).toBeOnTheScreen();
  });

  it('keeps typed text when the clipboard is empty', async () => {
    await renderConnect();
    await typeText('Sync URL', 'https://homey');

    await pressButton('Paste from clipboard');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sync URL')).toHaveDisplayValue(
      'https://homey',
    );
  });

  it('drops the text and its error when it is cleared', async () => {
    await submitUrl(await renderConnect(), 'homey');

    await pressButton('Clear text');

    expect(screen.getByLabelText('Sync URL')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    {input: '', expected: 'The sync URL is missing'},
    {input: 'homey.example/sync', expected: 'This is not a valid URL'},
    {input: 'https://homey.example', expected: 'The URL is incomplete'},
    {
      input: 'https://homey.example/a b',
      expected: 'The URL contains a space or line break',
    },
    {
      input: 'https://me:secret@homey.example/sync',
      expected: 'The URL contains a user name or password',
    },
    {
      input: SYNC_URL.padEnd(2049, 'a'),
      expected: 'This is too long for a sync URL',
    },
  ])('reports "$expected"', async ({input, expected}) => {
    await renderConnect();
    await typeText('Sync URL', input);

    await pressButton('Connect');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('has VoiceOver read an error', async () => {
    await submitUrl(await renderConnect(), 'homey');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'This is not a valid URL',
    );
  });
});

describe('the ping', () => {
  it.each([
    {errorCode: 'offline', expected: 'Your iPhone is offline'},
    {errorCode: 'unreachable', expected: 'Hub unreachable'},
    {errorCode: 'rejected', expected: 'Your Homey refused the request'},
    {errorCode: 'hubError', expected: 'Your Homey reported a problem'},
    {errorCode: 'redirect', expected: 'The URL leads to another address'},
    {
      errorCode: 'keychain',
      expected: 'The URL could not be saved in the keychain',
    },
  ])('reports $errorCode', async ({errorCode, expected}) => {
    const app = await renderConnect();
    SYNC_FAULTS[errorCode](app);

    await submitUrl(app, SYNC_URL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows progress while it is pending', async () => {
    const app = await renderConnect();
    app.hubClient.mode = 'hang';

    await submitUrl(app, SYNC_URL);

    expect(getButton('Checking…')).toBeDisabled();
  });

  it('times out after 10 s', async () => {
    const app = await renderConnect();
    app.hubClient.mode = 'hang';
    await submitUrl(app, SYNC_URL);

    await advanceTime(app, 10_000);

    expect(screen.getByText('Hub unreachable')).toBeOnTheScreen();
  });

  it('is aborted when the user leaves', async () => {
    const app = await renderConnect();
    app.hubClient.mode = 'hang';
    await submitUrl(app, SYNC_URL);

    await pressButton('Back');

    expect(app.hubClient.requests[0].signal.aborted).toBe(true);
  });

  it('is repeated after the local network alert', async () => {
    const app = await renderConnect();
    app.hubClient.nextModes.push('unreachable');
    await submitUrl(app, SYNC_URL);

    await returnToApp(app);

    expect(getScreenTitle()).toBe('Choose data');
  });

  it('is not repeated on return after the hub has refused the URL', async () => {
    const app = await renderConnect();
    app.hubClient.mode = '404';
    await submitUrl(app, SYNC_URL);

    await returnToApp(app);

    expect(app.hubClient.requests).toHaveLength(1);
  });
});

describe('replacing the URL', () => {
  const NEW_URL = `${SYNC_URL}-new`;

  async function renderReplacement() {
    const app = await renderConnectedApp();
    await pressButton('Settings');
    await pressButton('Replace sync URL');
    return app;
  }

  it('stores the new URL and returns to Home', async () => {
    const app = await renderReplacement();

    await submitUrl(app, NEW_URL);

    expect(app.keychain.syncUrl).toBe(NEW_URL);
    expect(getScreenTitle()).toBe('Home');
  });

  it('keeps the old URL if the new one is refused', async () => {
    const app = await renderReplacement();
    app.hubClient.mode = '404';

    await submitUrl(app, NEW_URL);

    expect(app.keychain.syncUrl).toBe(SYNC_URL);
    expect(getScreenTitle()).toBe('Replace sync URL');
  });
});
