import {createWidgetModel} from '../../hub/lib/widgets/createWidgetModel';
import {WIDGET_IDS} from '../../hub/lib/widgets/widgetSettings';
import {
  createDailyValue,
  createHeartRate,
  createRings,
  createSleep,
  createSteps,
  createValue,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

const STEPS = createSteps(6000, '09:31');
const HEART_RATE = createHeartRate(72, '09:58');

let hub;

beforeEach(async () => {
  hub = await startTestHub();
});

function getModel(widgetId, query = {}) {
  return createWidgetModel(widgetId, query, hub.app, hub.app.localizer);
}

describe.each(WIDGET_IDS)('the %s widget', widgetId => {
  it('asks for the sync URL before the first sync', () => {
    expect(getModel(widgetId).content.message).toBe(
      'Waiting for the first sync',
    );
  });

  it('is empty while its types are not shared', async () => {
    await hub.sendValues('10:00');

    expect(getModel(widgetId).content.message).toBe('No data yet');
  });

  it('does not fall back to another person when its device was removed', async () => {
    await hub.sendValues('10:00', STEPS);

    expect(getModel(widgetId, {deviceId: 'removed'}).content.message).toBe(
      'No person to show',
    );
  });
});

it('refreshes the widgets after a sync', async () => {
  hub.services.platform.widgetRefreshCount = 0;

  await hub.sendValues('10:00', STEPS);

  expect(hub.services.platform.widgetRefreshCount).toBe(1);
});

it('marks the data as stale after 12 hours', async () => {
  await hub.sendValues('10:00', STEPS);

  await hub.advanceClockTo('22:00');

  expect(getModel('overview').syncStatus).toEqual({
    text: 'Last sync 12 hr. ago',
    staleRemedy: 'Unlock the iPhone and open Pulsehaus.',
  });
});

it("formats numbers in Homey's language", async () => {
  hub = await startTestHub({language: 'de'});

  await hub.sendValues('10:00', STEPS);

  expect(getModel('value').content.quantities).toMatchObject([
    {amount: '6.000'},
  ]);
});

it('is right-to-left in Arabic', async () => {
  hub = await startTestHub({language: 'ar'});

  expect(getModel('value').locale).toEqual({
    languageTag: 'ar',
    direction: 'rtl',
  });
});

it('offers each device in its settings', () => {
  const listDevices =
    hub.services.platform.settingListeners.get('sleep.device');

  expect(listDevices('', null)).toEqual([{id: 'first', name: 'First person'}]);
});

it("keeps a daily maximum in the overview before the day's first sample", async () => {
  await hub.sendValues('12:00', createDailyValue('uvExposure', 6, '11:00'));

  await hub.advanceClockTo('2027-01-10T07:00');

  expect(getModel('overview').content.rows).toMatchObject([
    {caption: 'Not recorded', quantities: [{amount: '–'}]},
  ]);
});

describe('overview', () => {
  beforeEach(() => hub.sendValues('10:00', STEPS, HEART_RATE));

  it('lists each value with its unit and age', () => {
    expect(getModel('overview').content.rows).toMatchObject([
      {
        title: 'Heart rate',
        caption: '2 min. ago',
        quantities: [{amount: '72', unit: 'bpm'}],
      },
      {
        title: 'Steps',
        caption: '29 min. ago',
        quantities: [{amount: '6,000', unit: 'steps'}],
      },
    ]);
  });

  it('leaves out a cleared type, even if it was chosen', async () => {
    await hub.clearTypes('10:05', 'heartRate');

    const {content} = getModel('overview', {metricIds: 'heartRate,stepCount'});
    expect(content.rows).toMatchObject([{title: 'Steps'}]);
  });
});

describe('value', () => {
  it('scales the bars of a total from 0', async () => {
    await hub.sendValues(
      '10:00',
      createSteps(12_000, '2027-01-08T22:00'),
      STEPS,
    );

    expect(getModel('value').content.chart.days.slice(-3)).toEqual([
      {weekday: 'Thu', label: '', fraction: null},
      {weekday: 'Fri', label: '12,000', fraction: 1},
      {weekday: 'Sat', label: '6,000', fraction: 0.5},
    ]);
  });

  it("scales the line of a measurement to the week's range", async () => {
    await hub.sendValues(
      '07:00',
      createValue('bodyMass', 78.4, '2027-01-08T07:00'),
    );
    await hub.sendValues('08:00', createValue('bodyMass', 78.1, '07:30'));

    const {chart} = getModel('value', {metricIds: 'bodyMass'}).content;
    expect(chart.days.slice(-2)).toMatchObject([{fraction: 1}, {fraction: 0}]);
  });
});

describe('sleep', () => {
  beforeEach(() => hub.sendSleep('07:00', createSleep('06:42')));

  it('shows missing time in bed as not recorded', () => {
    expect(getModel('sleep').content.details[0]).toEqual({
      name: 'In bed',
      duration: 'Not recorded',
    });
  });

  it('shows the age of an older night instead of calling it last night', async () => {
    await hub.advanceClockTo('2027-01-11T09:00');

    expect(getModel('sleep')).toMatchObject({
      heading: {title: 'Sleep'},
      content: {caption: '23:00 – 06:42 (2 days ago)'},
    });
  });
});

it('shows a ring without a goal as paused', async () => {
  const rings = createRings({move: 362, exercise: 12}, '10:00');
  rings.details.move.goal = 0;

  await hub.sendValues('10:00', rings);

  expect(getModel('activity').content.rings.slice(0, 2)).toMatchObject([
    {percent: 0, progress: {amount: '362', unit: 'Paused'}},
    {percent: 40, progress: {amount: '12', unit: 'of 30 min'}},
  ]);
});
