import fc from 'fast-check';

import {parseStoredState} from '../../hub/lib/state/HubState';
import {SyncError} from '../../hub/lib/sync/SyncError';
import {createWidgetModel} from '../../hub/lib/widgets/createWidgetModel';
import {WIDGET_IDS} from '../../hub/lib/widgets/widgetSettings';
import {
  CLOSED_RINGS,
  createHeartRate,
  createPayload,
  createRings,
  createSleep,
  createSteps,
  createValue,
  createWorkout,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 250};

const VALID_PAYLOAD = createPayload(
  '08:00',
  [
    createSteps(900, '07:55'),
    createValue('headache', 'mild', '07:30'),
    createHeartRate(90, '07:58', {
      min: {value: 60, time: '07:10'},
      max: {value: 150, time: '07:40'},
    }),
    createRings(CLOSED_RINGS, '08:00'),
    createWorkout('running', '07:20', '07:55', {distanceKm: 5.2}),
  ],
  {sleep: createSleep('07:00'), clearedTypes: ['bodyMass']},
);

const BOUNDARY_VALUES = {
  number: [0, -1, 0.5, Number.MIN_VALUE, Number.MAX_VALUE],
  string: [
    '',
    '__proto__',
    'constructor',
    'sleep',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-02-31T00:00:00Z',
    '2027-01-09 08:30:00.123456789+0100',
  ],
};

/** Generates `value`, with each part at any depth sometimes replaced by other JSON or left out. */
function createMutationArbitrary(value) {
  const boundaryValues = BOUNDARY_VALUES[typeof value] ?? [null];

  return fc.oneof(
    {weight: 25, arbitrary: createStructureArbitrary(value)},
    {weight: 3, arbitrary: fc.constantFrom(undefined, ...boundaryValues)},
    {weight: 1, arbitrary: fc.jsonValue({maxDepth: 1})},
  );
}

function createStructureArbitrary(value) {
  if (Array.isArray(value)) {
    return fc.tuple(...value.map(createMutationArbitrary));
  }
  if (typeof value !== 'object') {
    return fc.constant(value);
  }

  const entries = Object.entries(value).map(([key, part]) => [
    key,
    createMutationArbitrary(part),
  ]);
  return fc.record(Object.fromEntries(entries));
}

/** Posts each generated body to a hub that holds data, and passes the outcome to `assertOutcome`. */
function assertForAnyBody(assertOutcome) {
  const property = fc.asyncProperty(
    createMutationArbitrary(VALID_PAYLOAD),
    async body => {
      const hub = await startTestHub();
      await hub.sendValues(
        '07:00',
        createHeartRate(60, '07:00'),
        createRings({}, '07:00'),
      );
      const previousState = hub.device.getStoreValue('state');

      const [{reason: error}] = await Promise.allSettled([hub.postBody(body)]);

      const state = hub.device.getStoreValue('state');
      assertOutcome({hub, error, previousState, state});
    },
  );

  return fc.assert(property, PROPERTY_OPTIONS);
}

it('either stores a readable state, or refuses with a SyncError and changes nothing', () =>
  assertForAnyBody(({error, previousState, state}) => {
    if (error) {
      expect(error).toBeInstanceOf(SyncError);
      expect(state).toEqual(previousState);
    } else {
      expect(parseStoredState(state)).toEqual(state);
    }
  }));

it('can publish and draw whatever it accepted', () =>
  assertForAnyBody(({hub: {app, services}}) => {
    for (const widgetId of WIDGET_IDS) {
      expect(() =>
        createWidgetModel(widgetId, {}, app, app.localizer),
      ).not.toThrow();
    }
    expect(services.loggedErrors).toEqual([]);
  }));
