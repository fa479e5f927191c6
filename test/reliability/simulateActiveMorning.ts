import {getLocalDay} from '../../src/lib/time/localTime';
import {requestSync} from '../../src/store/thunks/requestSync';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {
  createActivitySummary,
  createRawSleepSample,
  createSample,
  createWorkoutSample,
} from '../support/samples';
import {TYPE_IDS} from './Simulation';

const CLOSED_RING = {value: 12, goal: 12};

/**
 * Adds one event for each Flow, on a date that no time zone of the sequence has reached, and syncs.
 * Returns the trigger ids of the Flows that this fired.
 */
export async function simulateActiveMorning(simulation) {
  const {clock, healthSource} = simulation.services;
  const {date} = getLocalDay(clock.getNowMs(), 2);
  const runSyncAt = time =>
    simulation.runStep(() => {
      clock.setTime(Date.parse(`${date}T${time}`));
      simulation.dispatchThunk(requestSync('live'));
    });

  await simulation.runStep(() =>
    simulation.dispatchThunk(enableTypes(TYPE_IDS)),
  );
  healthSource.addSample('heartRate', createSample(60, `${date}T06:00`));
  healthSource.addSample('stepCount', createSample(10, `${date}T06:00`));
  healthSource.setActivitySummary(createActivitySummary(date));
  await runSyncAt('06:00');
  const previousFlowCount = simulation.hub.firedFlows.length;

  healthSource.addSample(
    'sleep',
    createRawSleepSample('core', `${date}T00:00`, `${date}T07:00`),
  );
  healthSource.addSample(
    'workout',
    createWorkoutSample(`${date}T07:15`, `${date}T07:45`),
  );
  healthSource.addSample('heartRate', createSample(150, `${date}T07:30`));
  healthSource.addSample('heartRate', createSample(80, `${date}T07:55`));
  healthSource.addSample('stepCount', createSample(5000, `${date}T07:45`));
  healthSource.setActivitySummary(
    createActivitySummary(date, {
      activeEnergyKcal: CLOSED_RING,
      standHours: CLOSED_RING,
    }),
  );
  await runSyncAt('08:00');

  return simulation.hub.firedFlows
    .slice(previousFlowCount)
    .map(flow => flow.triggerId);
}
