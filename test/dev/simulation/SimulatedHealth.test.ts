import {createEntry} from '../../../dev/simulation/createEntry';
import {simulateDay} from '../../../dev/simulation/simulateDay';
import {SimulatedHealth} from '../../../dev/simulation/SimulatedHealth';
import {getDataType} from '../../../protocol/catalog';
import {getLocalDay} from '../../../src/lib/time/localTime';
import {FakeHealthSource} from '../../fakes/health/FakeHealthSource';

const START_MS = Date.parse('2027-01-09T09:31');

function createSimulation() {
  const healthSource = new FakeHealthSource();
  return {healthSource, health: new SimulatedHealth(healthSource, START_MS)};
}

/** Returns the step samples in insertion order, which is what an anchor indexes. */
async function queryStepSamples(healthSource) {
  const identifier = 'HKQuantityTypeIdentifierStepCount';
  await healthSource.requestReadAuthorization([identifier]);

  const page = await healthSource.queryChanges({
    identifier,
    unit: 'count',
    anchor: null,
    startMs: 0,
    limit: Infinity,
  });
  return page.addedSamples;
}

it('has samples in all 11 categories', () => {
  const typeIds = createSimulation().health.advanceTo(START_MS);

  expect(
    new Set(typeIds.map(typeId => getDataType(typeId).category)).size,
  ).toBe(11);
});

it('starts a week before the start time', async () => {
  const {health, healthSource} = createSimulation();

  health.advanceTo(START_MS);

  const samples = await queryStepSamples(healthSource);
  expect(samples[0].startMs).toBe(Date.parse('2027-01-02T07:20'));
});

it('saves no sample from the future', async () => {
  const {health, healthSource} = createSimulation();

  health.advanceTo(START_MS);

  const samples = await queryStepSamples(healthSource);
  expect(samples.at(-1).endMs).toBe(Date.parse('2027-01-09T09:30'));
});

it('reports the types that gain a sample as time passes', () => {
  const {health} = createSimulation();
  health.advanceTo(START_MS);

  expect(health.advanceTo(Date.parse('2027-01-09T09:35'))).toEqual([
    'heartRate',
  ]);
});

it('completes the rings of a day that a skip passes', async () => {
  const {health, healthSource} = createSimulation();
  await healthSource.requestReadAuthorization([
    'HKActivitySummaryTypeIdentifier',
  ]);
  health.advanceTo(START_MS);

  health.advanceTo(Date.parse('2027-01-10T07:00'));

  expect(
    await healthSource.queryActivitySummaries({
      startDate: '2027-01-09',
      endDate: '2027-01-09',
    }),
  ).toMatchObject([{standHours: {value: 15}}]);
});

it('counts steps on both the Watch and the iPhone', () => {
  const sourceNames = simulateDay(getLocalDay(START_MS))
    .filter(entry => entry.typeId === 'stepCount')
    .map(entry => entry.sourceName);

  expect(new Set(sourceNames)).toEqual(new Set(['Watch', 'iPhone']));
});

it('restores the same insertion order from its added entries', async () => {
  const endMs = Date.parse('2027-01-10T12:00');
  const original = createSimulation();
  original.health.advanceTo(START_MS);
  original.health.addEntries([
    createEntry('stepCount', 500, Date.parse('2027-01-09T09:40')),
  ]);
  original.health.advanceTo(Date.parse('2027-01-09T18:00'));
  original.health.advanceTo(endMs);

  const restored = createSimulation();
  restored.health.addEntries(original.health.addedEntries);
  restored.health.advanceTo(endMs);

  expect(await queryStepSamples(restored.healthSource)).toEqual(
    await queryStepSamples(original.healthSource),
  );
});
