import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {
  mountApp,
  renderAppWithSamples,
  renderConnectedApp,
} from '../support/renderApp';
import {createSample} from '../support/samples';
import {getScreenTitle} from '../support/screenQueries';
import {launchConnectedApp, runSyncToEnd} from '../support/testApp';
import {failSync, pressButton, returnToApp} from '../support/userActions';

async function openAttempt(name) {
  await pressButton('History');
  await pressButton(name);
}

describe('the list', () => {
  it('groups the attempts by day', async () => {
    const app = await renderConnectedApp();
    app.clock.setTime(Date.parse('2027-01-10T08:00'));
    await returnToApp(app);

    await pressButton('History');

    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday']);
  });

  it('describes the chart in words', async () => {
    await failSync(await renderConnectedApp(), 'unreachable');

    await pressButton('History');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Syncs in the last 24 hours. Delivered: 1. Failed: 1. Skipped: 0.',
    );
  });
});

describe('a full log', () => {
  async function renderAppWithFullLog() {
    const app = await launchConnectedApp(['heartRate']);
    for (let index = 0; index < 200; index++) {
      await runSyncToEnd(app);
    }
    await mountApp(app);
  }

  it('renders only its visible rows', async () => {
    await renderAppWithFullLog();

    await pressButton('History');

    expect(screen.getAllByText('OK, 0 values').length).toBeLessThan(20);
  });

  it('states the retention limit', async () => {
    await renderAppWithFullLog();

    await pressButton('History');

    expect(
      screen.getByText('Only the latest 200 syncs are kept.'),
    ).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('names the types that were sent', async () => {
    await renderAppWithSamples({
      heartRate: [createSample(72, '2027-01-09T09:28')],
      bodyMass: [],
    });

    await openAttempt('OK, 1 value');

    expect(screen.getByText('Types sent')).toBeOnTheScreen();
    expect(screen.getByText('Heart rate')).toBeOnTheScreen();
    expect(screen.queryByText('Weight')).toBeNull();
  });

  it('explains a sync without values', async () => {
    await renderConnectedApp();

    await openAttempt('OK, 0 values');

    expect(screen.getByText(/^There were no new values/)).toBeOnTheScreen();
  });

  it('gives the cause, the HTTP status and the remedy of a failure', async () => {
    await failSync(await renderConnectedApp(), 'notRecognised');

    await openAttempt('Failed');

    expect(screen.getByText('URL not recognised')).toBeOnTheScreen();
    expect(screen.getByText('404')).toBeOnTheScreen();
    expect(
      screen.getByText('Copy it again from the hub device.'),
    ).toBeOnTheScreen();
  });

  it.each([
    {errorCode: 'notRecognised', expected: 'Replace sync URL'},
    {errorCode: 'unreachable', expected: 'Troubleshooting'},
  ])('leads from $errorCode to $expected', async ({errorCode, expected}) => {
    await failSync(await renderConnectedApp(), errorCode);
    await openAttempt('Failed');

    await pressButton(expected);

    expect(getScreenTitle()).toBe(expected);
  });

  it('explains a sync that was skipped on a locked phone', async () => {
    const services = createFakeServices();
    services.healthSource.isLocked = true;
    await renderConnectedApp(['heartRate'], services);

    await openAttempt('Skipped');

    expect(screen.getByText('iPhone was locked')).toBeOnTheScreen();
    expect(screen.queryByText('HTTP status')).toBeNull();
  });

  it('names a type that could not be read', async () => {
    const services = createFakeServices();
    services.healthSource.failingTypeIds.add('bodyMass');
    await renderConnectedApp(['heartRate', 'bodyMass'], services);

    await openAttempt('1 type not read');

    expect(screen.getByText('Weight')).toBeOnTheScreen();
    expect(screen.getByText(/^Health did not answer/)).toBeOnTheScreen();
  });
});
