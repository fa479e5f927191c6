import fc from 'fast-check';

import {formatLocalDate, getLocalDay} from '../../src/lib/time/localTime';
import {disconnectHub} from '../../src/store/thunks/disconnectHub';
import {requestSync} from '../../src/store/thunks/requestSync';
import {disableTypes, enableTypes} from '../../src/store/thunks/typeSelection';
import {createActivitySummary} from '../support/samples';
import {TYPE_IDS} from './Simulation';

const MINUTE_MS = 60_000;
const CORE_SLEEP = 3;
const RUNNING = 37;

function createRandomSample(typeId, amount, endMs) {
  const startMs = endMs - amount * MINUTE_MS;

  switch (typeId) {
    case 'sleep':
      return {
        typeId,
        value: CORE_SLEEP,
        startMs: startMs - 2 * amount * MINUTE_MS,
        endMs,
      };
    case 'workout':
      return {
        typeId,
        value: RUNNING,
        startMs,
        endMs,
        workout: {durationSeconds: amount * 60},
      };
    default:
      return {typeId, value: amount, startMs: endMs, endMs};
  }
}

const anyFault = fc.constantFrom(false, false, true);

/** Each kind of step has a relative `weight`, arbitraries for its `parameters`, and its effect. */
export const STEPS = {
  addSample: {
    weight: 14,
    parameters: {
      typeId: fc.constantFrom(
        ...TYPE_IDS.filter(typeId => typeId !== 'activityRings'),
      ),
      amount: fc.integer({min: 40, max: 180}),
      ageMinutes: fc.oneof(fc.nat(3), fc.nat(120), fc.nat(47 * 60)),
    },
    apply(simulation, {typeId, amount, ageMinutes}, stepIndex) {
      const {clock, healthSource} = simulation.services;

      // The seconds make each end unique, so that "the latest sample" is unambiguous.
      const endMs =
        clock.getNowMs() - ageMinutes * MINUTE_MS - stepIndex * 1000;
      const sample = healthSource.addSample(
        typeId,
        createRandomSample(typeId, amount, endMs),
      );

      simulation.samples.push(sample);
      if (typeId === 'workout') {
        simulation.expectedWorkouts.add(sample);
      }
    },
  },
  deleteSample: {
    weight: 3,
    parameters: {index: fc.nat(5)},
    apply({samples, services, expectedWorkouts}, {index}) {
      for (const sample of samples.splice(-1 - index, 1)) {
        services.healthSource.deleteSample(sample.typeId, sample);
        expectedWorkouts.delete(sample);
      }
    },
  },
  setRings: {
    weight: 3,
    parameters: {areClosed: fc.boolean()},
    apply({services, activitySummaries}, {areClosed}) {
      const progress = {value: areClosed ? 12 : 3, goal: 12};
      const date = formatLocalDate(services.clock.getNowMs());
      const summary = createActivitySummary(date, {
        activeEnergyKcal: progress,
        exerciseMinutes: progress,
        standHours: progress,
      });

      services.healthSource.setActivitySummary(summary);
      activitySummaries.set(date, {closedCount: areClosed ? 3 : 0});
    },
  },
  sync: {
    weight: 14,
    parameters: {trigger: fc.constantFrom('interval', 'live', 'manual')},
    apply: (simulation, {trigger}) =>
      simulation.dispatchThunk(requestSync(trigger)),
  },
  setHubMode: {
    weight: 3,
    parameters: {
      isFaulty: anyFault,
      mode: fc.constantFrom('400', '404', '500', 'hang', 'redirect'),
    },
    apply({services}, {isFaulty, mode}) {
      services.hubClient.mode = isFaulty ? mode : '200';
    },
  },
  setReplyLoss: {
    weight: 2,
    parameters: {isFaulty: fc.boolean()},
    apply(simulation, {isFaulty}) {
      simulation.isReplyLost = isFaulty;
    },
  },
  repeatRequest: {
    weight: 2,
    parameters: {index: fc.nat(3)},
    apply: ({hub, postedBodies}, {index}) =>
      hub.receiveRequest(postedBodies.at(-1 - index) ?? postedBodies[0]),
  },
  setOffline: {
    parameters: {isFaulty: anyFault},
    apply: ({services}, {isFaulty}) =>
      services.networkStatus.setConnected(!isFaulty),
  },
  setLocked: {
    parameters: {isHealthLocked: anyFault, isKeychainLocked: anyFault},
    apply({services}, {isHealthLocked, isKeychainLocked}) {
      services.healthSource.isLocked = isHealthLocked;
      services.keychain.isAccessible = !isKeychainLocked;
    },
  },
  setStorageFaults: {
    weight: 2,
    parameters: {
      isReadFaulty: anyFault,
      isWriteFaulty: anyFault,
      isHubFaulty: anyFault,
    },
    apply({services, hub}, {isReadFaulty, isWriteFaulty, isHubFaulty}) {
      services.storage.isReadable = !isReadFaulty;
      services.storage.isWritable = !isWriteFaulty;
      hub.device.storeError = isHubFaulty
        ? new Error('The store is full')
        : null;
    },
  },
  killApp: {
    weight: 4,
    parameters: {checkpointCount: fc.nat(60)},
    apply({process}, {checkpointCount}) {
      process.remainingCheckpointCount = checkpointCount;
    },
  },
  restartHub: {apply: ({hub}) => hub.restartApp()},
  passTime: {
    weight: 2,
    parameters: {minutes: fc.nat(600)},
    apply: ({services: {clock}}, {minutes}) =>
      clock.setTime(clock.getNowMs() + minutes * MINUTE_MS),
  },
  passMidnight: {
    apply: ({services: {clock}}) =>
      clock.setTime(getLocalDay(clock.getNowMs()).endMs),
  },
  changeTimeZone: {
    parameters: {
      timeZone: fc.constantFrom(
        'Europe/Berlin',
        'Asia/Kathmandu',
        'Pacific/Auckland',
        'America/Los_Angeles',
      ),
    },
    apply: (_simulation, {timeZone}) => setTimeZone(timeZone),
  },
  toggleTypeDuringSync: {
    weight: 3,
    parameters: {
      typeId: fc.constantFrom(...TYPE_IDS),
      microtaskCount: fc.nat(150),
    },
    async apply(simulation, {typeId, microtaskCount}) {
      simulation.dispatchThunk(requestSync('interval'));
      for (let index = 0; index < microtaskCount; index++) {
        await Promise.resolve();
      }
      const {clock} = simulation.services;
      clock.setTime(clock.getNowMs() + 1);

      const isEnabled = typeId in simulation.state.selections;
      simulation.dispatchThunk(
        isEnabled ? disableTypes([typeId]) : enableTypes([typeId]),
      );
    },
  },
  disconnectAndConnect: {
    async apply(simulation) {
      await simulation.runStep(() => simulation.dispatchThunk(disconnectHub()));
      simulation.runSetup();
    },
  },
  connect: {apply: simulation => simulation.runSetup()},
};

const anyStep = fc.oneof(
  ...Object.entries(STEPS).map(([kind, {weight = 1, parameters}]) => ({
    weight,
    arbitrary: fc.record({kind: fc.constant(kind), ...parameters}),
  })),
);

/** At most 59 steps, so that a step's index is a number of seconds within one minute. */
export const anySequence = fc.array(anyStep, {maxLength: 59, size: 'max'});
