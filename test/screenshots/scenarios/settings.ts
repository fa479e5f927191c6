import {intervalChanged} from '../../../src/store/slices/configSlice';
import {SYNC_FAULTS} from '../../support/syncFaults';
import type {Scenario} from './Scenario';

const openSettings = user => user.pressButton('settings:title');

async function pressSettingsRow(user, key) {
  await openSettings(user);
  await user.pressRow(key);
}

const openTroubleshooting = user =>
  pressSettingsRow(user, 'troubleshooting:title');
const pressDisconnect = user =>
  pressSettingsRow(user, 'settings:disconnect.action');

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: {
    arrange: phone => phone.completeSetup(),
    act: openSettings,
    pageCount: 4,
  },
  'settings-short-interval': {
    async arrange(phone) {
      await phone.completeSetup();
      await phone.dispatchAction(intervalChanged(5));
    },
    act: openSettings,
  },
  'settings-disconnect-confirmation': {
    arrange: phone => phone.completeSetup(),
    act: pressDisconnect,
  },
  'settings-disconnect-failed': {
    arrange: phone => phone.syncWithFault(SYNC_FAULTS.keychain),
    async act(user) {
      await pressDisconnect(user);
      await user.pressButton('settings:disconnect.action');
    },
  },

  language: {
    arrange: phone => phone.completeSetup(),
    act: user => pressSettingsRow(user, 'settings:language.title'),
    pageCount: 2,
  },
  about: {
    arrange: phone => phone.completeSetup(),
    act: user => pressSettingsRow(user, 'settings:about.title'),
    pageCount: 2,
  },

  'troubleshooting-passed': {
    arrange: phone => phone.fillHistory(),
    act: openTroubleshooting,
    pageCount: 4,
  },
  'troubleshooting-checking': {
    async arrange(phone) {
      await phone.completeSetup();
      phone.services.hubClient.mode = 'hang';
    },
    act: openTroubleshooting,
  },
  'troubleshooting-offline': {
    arrange: phone => phone.syncWithFault(SYNC_FAULTS.offline),
    act: openTroubleshooting,
  },
  'troubleshooting-problems': {
    async arrange(phone) {
      const {backgroundScheduler, healthSource} = phone.services;
      backgroundScheduler.refreshStatus = 'denied';
      healthSource.deniedTypeIds.add('sleep').add('oxygenSaturation');
      await phone.syncWithFault(SYNC_FAULTS.unreachable);
    },
    act: openTroubleshooting,
    pageCount: 2,
  },
};
