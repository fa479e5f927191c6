import {DATA_TYPES} from '../../../protocol/catalog';
import {enableTypes} from '../../../src/store/thunks/typeSelection';
import {waitForever, type Scenario} from './Scenario';

const pressContinue = user => user.pressButton('setup:chooseData.continue');

async function openHeartCategory(user) {
  await user.pressButton('data:title');
  await user.expandCategory('heart');
}

export const DATA_SCENARIOS: Record<string, Scenario> = {
  'choose-nothing-selected': {arrange: phone => phone.chooseTypes([])},
  'choose-preset': {
    arrange: phone => phone.chooseTypes([]),
    async act(user) {
      await user.pressButton('data:presets.fitness');
      await user.expandCategory('activity');
    },
  },
  'choose-permission-pending': {
    async arrange(phone) {
      await phone.chooseTypes();
      phone.services.healthSource.requestReadAuthorization = waitForever;
    },
    act: pressContinue,
  },
  'choose-permission-failed': {
    async arrange(phone) {
      await phone.chooseTypes();
      phone.services.healthSource.isAuthorizationFailing = true;
    },
    act: pressContinue,
  },

  'data-collapsed': {
    async arrange(phone) {
      for (const {typeId} of DATA_TYPES.filter(
        type => type.minimumIosVersion,
      )) {
        phone.services.healthSource.unsupportedTypeIds.add(typeId);
      }
      await phone.completeSetup();
    },
    act: user => user.pressButton('data:title'),
    pageCount: 3,
  },
  'data-expanded': {
    async arrange(phone) {
      phone.services.healthSource.deniedTypeIds.add('heartRateVariabilitySDNN');
      await phone.completeSetup();
    },
    act: openHeartCategory,
    pageCount: 3,
  },
  'data-search-results': {
    arrange: phone => phone.completeSetup(),
    async act(user) {
      await user.pressButton('data:title');
      await user.typeText(user.labels.getTypeName('heartRate'));
    },
  },
  'data-search-no-match': {
    arrange: phone => phone.completeSetup(),
    async act(user) {
      await user.pressButton('data:title');
      await user.typeText('xylophone');
    },
  },
  'data-permission-pending': {
    async arrange(phone) {
      await phone.completeSetup(['heartRate']);
      phone.services.healthSource.requestReadAuthorization = waitForever;
      await phone.dispatchAction(enableTypes(['restingHeartRate']));
    },
    act: openHeartCategory,
  },
  'data-permission-failed': {
    async arrange(phone) {
      await phone.completeSetup(['heartRate']);
      phone.services.healthSource.isAuthorizationFailing = true;
      await phone.dispatchAction(enableTypes(['restingHeartRate']));
    },
    act: openHeartCategory,
  },
};
