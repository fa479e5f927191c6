import {SYNC_FAULTS} from '../../support/syncFaults';
import type {Scenario} from './Scenario';

const openHistory = user => user.pressButton('history:title');

function createDetailScenario(injectFault): Scenario {
  return {
    arrange: phone => phone.syncWithFault(injectFault),
    async act(user) {
      await openHistory(user);
      await user.pressRow('history:trigger.manual');
    },
    pageCount: 2,
  };
}

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  'history-empty': {
    async arrange(phone) {
      phone.services.hubClient.nextModes.push('200', 'hang');
      await phone.completeSetup();
    },
    act: openHistory,
  },
  'history-first-sync': {
    arrange: phone => phone.completeSetup(),
    act: openHistory,
  },
  'history-full': {
    arrange: phone => phone.fillHistory(),
    act: openHistory,
    pageCount: 3,
  },

  'attempt-ok': {
    arrange: phone => phone.completeSetup(),
    async act(user) {
      await openHistory(user);
      await user.pressRow('history:trigger.interval');
    },
  },
  'attempt-failed': createDetailScenario(SYNC_FAULTS.notRecognised),
  'attempt-skipped': createDetailScenario(
    ({healthSource}) => (healthSource.isLocked = true),
  ),
  'attempt-unread-type': createDetailScenario(({healthSource}) =>
    healthSource.failingTypeIds.add('bodyMass'),
  ),
};
