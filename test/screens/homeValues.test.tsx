import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {renderAppWithSamples, renderConnectedApp} from '../support/renderApp';
import {
  createActivitySummary,
  createRawSleepSample,
  createSample,
} from '../support/samples';
import {getScreenTitle} from '../support/screenQueries';
import {pressButton, returnToApp} from '../support/userActions';

const NIGHT = [
  createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T05:20'),
  createRawSleepSample('deep', '2027-01-09T05:20', '2027-01-09T06:42'),
];

function renderAppWithRings() {
  const services = createFakeServices();
  services.healthSource.setActivitySummary(createActivitySummary('2027-01-09'));
  return renderConnectedApp(['activityRings'], services);
}

/** Opens the app on the next morning, when no sync can replace the stored values. */
async function returnOfflineNextDay(app) {
  app.networkStatus.setConnected(false);
  app.clock.setTime(Date.parse('2027-01-10T08:00'));
  await returnToApp(app);
}

describe('the value list', () => {
  const SAMPLES = {
    stepCount: [createSample(6418, '2027-01-09T09:00', '2027-01-09T09:20')],
    heartRate: [createSample(72, '2027-01-09T09:28')],
  };

  it('shows the newest value first', async () => {
    await renderAppWithSamples(SAMPLES);

    const [firstValue, secondValue] =
      screen.getAllByText(/^[\d,]+ (bpm|steps)$/);
    expect(firstValue).toHaveTextContent('72 bpm');
    expect(secondValue).toHaveTextContent('6,418 steps');
  });

  it('shows the time of each value', async () => {
    await renderAppWithSamples(SAMPLES);

    expect(screen.getByText('9:28')).toBeOnTheScreen();
    expect(screen.getByText('Today, until 9:20')).toBeOnTheScreen();
  });

  it("does not present yesterday's total as today's", async () => {
    await returnOfflineNextDay(await renderAppWithSamples(SAMPLES));

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.queryByText(/Today/)).toBeNull();
  });

  it('tells a type with only old samples from one without access', async () => {
    await renderAppWithSamples({
      headphoneAudioExposure: [
        createSample(70, '2026-12-01T10:00', '2026-12-01T11:00'),
      ],
    });

    expect(screen.getByText('No recent value')).toBeOnTheScreen();
  });

  it('leads from a type without data to the steps that grant access', async () => {
    await renderConnectedApp(['heartRate']);

    await pressButton('No data or no access');

    expect(screen.getByText('Allow access in Health')).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  it('lead to Data when no type is shared', async () => {
    await renderConnectedApp([]);

    await pressButton('Choose data');

    expect(getScreenTitle()).toBe('Data');
  });

  it('lead to Troubleshooting when no type has data', async () => {
    await renderConnectedApp(['heartRate']);

    await pressButton('Check access');

    expect(getScreenTitle()).toBe('Troubleshooting');
  });
});

describe('the sleep card', () => {
  it("shows last night's duration, times and stages", async () => {
    await renderAppWithSamples({sleep: NIGHT});

    expect(screen.getByText('Last night')).toBeOnTheScreen();
    expect(screen.getByText('7 h 42 min')).toBeOnTheScreen();
    expect(screen.getByText('23:00 – 6:42')).toBeOnTheScreen();
    expect(screen.getByText('1 h 22 min')).toBeOnTheScreen();
  });

  it('shows missing time in bed as not recorded', async () => {
    await renderAppWithSamples({sleep: NIGHT});

    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
    expect(screen.queryByText('0 min')).toBeNull();
  });

  it('does not call an earlier night "Last night"', async () => {
    await returnOfflineNextDay(await renderAppWithSamples({sleep: NIGHT}));

    expect(screen.getByText('Yesterday 23:00 – 6:42')).toBeOnTheScreen();
    expect(screen.queryByText('Last night')).toBeNull();
  });
});

describe('the goals card', () => {
  it('shows the progress of each goal', async () => {
    await renderAppWithRings();

    expect(screen.getByText('1 of 3 closed')).toBeOnTheScreen();
    expect(screen.getByText('362/500 kcal')).toBeOnTheScreen();
    expect(screen.getByText('34/30 min')).toBeOnTheScreen();
    expect(screen.getByText('4/12 h')).toBeOnTheScreen();
  });

  it("does not present yesterday's progress as today's", async () => {
    await returnOfflineNextDay(await renderAppWithRings());

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.queryByText('Today')).toBeNull();
  });
});

it('shows neither card while sleep and the rings are not shared', async () => {
  const services = createFakeServices();
  services.healthSource.addSample('sleep', NIGHT[0]);
  services.healthSource.setActivitySummary(createActivitySummary('2027-01-09'));

  await renderConnectedApp(['heartRate'], services);

  expect(screen.queryByText('Last night')).toBeNull();
  expect(screen.queryByText('Activity goals')).toBeNull();
});
