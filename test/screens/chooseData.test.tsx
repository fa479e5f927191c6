import {screen} from '@testing-library/react-native';

import {connectHub} from '../../src/store/thunks/connectHub';
import {createFakeServices} from '../fakes/createFakeServices';
import {mountApp} from '../support/renderApp';
import {getButton, getScreenTitle} from '../support/screenQueries';
import {launchApp, SYNC_URL} from '../support/testApp';
import {pressButton, setSwitch, typeText} from '../support/userActions';

async function renderChooseData(services = createFakeServices()) {
  const app = await launchApp(services);
  await app.store.dispatch(connectHub(SYNC_URL));
  return mountApp(app);
}

function getSwitchLabels() {
  return screen
    .queryAllByRole('switch')
    .map(element => element.props.accessibilityLabel);
}

describe('categories', () => {
  it('start collapsed', async () => {
    await renderChooseData();

    expect(getButton('Sleep')).toBeCollapsed();
    expect(getSwitchLabels()).toEqual([]);
  });

  it('list their types when expanded', async () => {
    await renderChooseData();

    await pressButton('Sleep');

    expect(getSwitchLabels()).toEqual([
      'Sleep',
      'Wrist temperature',
      'Breathing disturbances',
      'Sleep apnea events',
      'Sleep changes',
      'Night sweats',
    ]);
  });

  it('count a partial selection', async () => {
    await renderChooseData();
    await pressButton('Sleep');

    await setSwitch('Wrist temperature', true);

    expect(screen.getByText('1 of 6 shared')).toBeOnTheScreen();
  });

  it('select every type with All', async () => {
    await renderChooseData();
    await pressButton('Sleep');

    await pressButton('All in Sleep');

    expect(screen.getByText('6 types selected')).toBeOnTheScreen();
  });

  it('deselect only their own types with None', async () => {
    await renderChooseData();
    await pressButton('Wake-up');
    await pressButton('Sleep');

    await pressButton('None in Sleep');

    expect(screen.getByText('0 of 6 shared')).toBeOnTheScreen();
    expect(screen.getByText('1 type selected')).toBeOnTheScreen();
  });
});

describe('a type that this iOS version lacks', () => {
  function renderWithUnsupportedType() {
    const services = createFakeServices();
    services.healthSource.unsupportedTypeIds.add('sleepApneaEvent');
    return renderChooseData(services);
  }

  it('is omitted from its category', async () => {
    await renderWithUnsupportedType();

    await pressButton('Sleep');

    expect(getSwitchLabels()).not.toContain('Sleep apnea events');
  });

  it('is counted in a note', async () => {
    await renderWithUnsupportedType();

    expect(
      screen.getByText('1 more type needs a newer version of iOS.'),
    ).toBeOnTheScreen();
  });
});

describe('presets', () => {
  it('add their types to the selection', async () => {
    await renderChooseData();
    await pressButton('Wake-up');

    await pressButton('Heart alerts');

    expect(screen.getByText('7 types selected')).toBeOnTheScreen();
  });

  it('are marked while all their types are selected', async () => {
    await renderChooseData();

    await pressButton('Fitness');

    expect(getButton('Fitness')).toBeSelected();
    expect(getButton('Wake-up')).not.toBeSelected();
  });
});

describe('search', () => {
  it('lists the matching types', async () => {
    await renderChooseData();

    await typeText('Search data types', 'BLOOD press');

    expect(screen.getByText('2 results')).toBeOnTheScreen();
    expect(getSwitchLabels()).toEqual([
      'Diastolic blood pressure',
      'Systolic blood pressure',
    ]);
  });

  it('says when nothing matches', async () => {
    await renderChooseData();

    await typeText('Search data types', 'xylophone');

    expect(screen.getByText('No matching types')).toBeOnTheScreen();
  });
});

describe('Continue', () => {
  it('is disabled while nothing is selected', async () => {
    await renderChooseData();

    expect(screen.getByText('Choose at least one type')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('shows progress while the permission sheet is open', async () => {
    const app = await renderChooseData();
    app.healthSource.requestReadAuthorization = () => new Promise(() => {});
    await pressButton('Wake-up');

    await pressButton('Continue');

    expect(getButton('Waiting for Health…')).toBeBusy();
  });

  it('can be retried after the permission request has failed', async () => {
    const app = await renderChooseData();
    app.healthSource.isAuthorizationFailing = true;
    await pressButton('Wake-up');
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Health could not ask for permission',
    );

    app.healthSource.isAuthorizationFailing = false;
    await pressButton('Try again');

    expect(getScreenTitle()).toBe('Home');
  });
});

it('says who can see the shared values', async () => {
  await renderChooseData();

  expect(
    screen.getByText('Everyone on your Homey sees what you share.'),
  ).toBeOnTheScreen();
});
