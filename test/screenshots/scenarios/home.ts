import {DATA_TYPES} from '../../../protocol/catalog';
import {DAY_MS} from '../../../protocol/durations';
import {SYNC_FAULTS} from '../../support/syncFaults';
import type {Scenario} from './Scenario';

const pressSyncNow = user => user.pressButton('home:syncNow');

function createBannerScenario(injectFault): Scenario {
  return {arrange: phone => phone.syncWithFault(injectFault)};
}

export const HOME_SCENARIOS: Record<string, Scenario> = {
  'home-connected': {arrange: phone => phone.completeSetup(), pageCount: 5},
  'home-one-value': {arrange: phone => phone.completeSetup(['heartRate'])},
  'home-sleep-only': {arrange: phone => phone.completeSetup(['sleep'])},
  'home-goals-only': {arrange: phone => phone.completeSetup(['activityRings'])},
  'home-every-type': {
    arrange: phone => phone.completeSetup(DATA_TYPES.map(({typeId}) => typeId)),
    pageCount: 6,
  },
  'home-no-types': {arrange: phone => phone.completeSetup([])},
  'home-no-data': {
    arrange: phone => phone.completeSetup(['insulinDelivery', 'inhalerUsage']),
    pageCount: 2,
  },
  'home-before-first-sync': {
    async arrange(phone) {
      phone.services.hubClient.nextModes.push('200', 'hang');
      await phone.completeSetup();
    },
  },
  'home-values-of-yesterday': {
    async arrange(phone) {
      const {clock, locale} = phone.services;
      await phone.completeSetup();
      clock.setTime(clock.getNowMs() + DAY_MS);
      locale.is24HourClock = false;
    },
  },
  'home-syncing': {
    async arrange(phone) {
      await phone.completeSetup();
      phone.services.hubClient.mode = 'hang';
    },
    act: pressSyncNow,
  },
  'home-offline-toast': {
    async arrange(phone) {
      await phone.completeSetup();
      SYNC_FAULTS.offline(phone.services);
    },
    act: pressSyncNow,
  },
  'home-background-refresh-off': {
    async arrange(phone) {
      phone.services.backgroundScheduler.refreshStatus = 'denied';
      await phone.completeSetup();
    },
  },
  'home-not-set': createBannerScenario(SYNC_FAULTS.missingUrl),
  'home-not-recognised': createBannerScenario(SYNC_FAULTS.notRecognised),
  'home-unreachable': createBannerScenario(SYNC_FAULTS.unreachable),
  'home-rejected': createBannerScenario(SYNC_FAULTS.rejected),
  'home-hub-error': createBannerScenario(SYNC_FAULTS.hubError),
  'home-redirect': createBannerScenario(SYNC_FAULTS.redirect),
  'home-keychain': createBannerScenario(SYNC_FAULTS.keychain),
  'home-save-failed': createBannerScenario(
    ({storage}) => (storage.isWritable = false),
  ),
};
