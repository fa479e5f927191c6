import {TEST_SYNC_URL} from '../../../dev/hub/testSyncUrl';
import {healthSupportDetected} from '../../../src/store/slices/sessionSlice';
import {SYNC_FAULTS} from '../../support/syncFaults';
import {waitForever, type Scenario} from './Scenario';

async function pasteUrl(user) {
  await user.pressButton('setup:welcome.start');
  await user.pressButton('setup:connect.paste');
}

function createPasteScenario(clipboardText: string): Scenario {
  return {
    arrange: ({services}) => (services.clipboard.text = clipboardText),
    act: pasteUrl,
  };
}

function createSubmitScenario(injectFault): Scenario {
  return {
    async arrange(phone) {
      await phone.launchApp();
      phone.services.clipboard.text = TEST_SYNC_URL;
      injectFault(phone.services);
    },
    async act(user) {
      await pasteUrl(user);
      await user.pressButton('setup:connect.submit');
    },
  };
}

export const SETUP_SCENARIOS: Record<string, Scenario> = {
  launch: {arrange: ({services}) => (services.storage.getItem = waitForever)},
  'launch-storage-unreadable': {
    arrange: ({services}) => (services.storage.isReadable = false),
  },
  'launch-render-error': {
    async arrange(phone) {
      await phone.chooseTypes([]);
      await phone.dispatchAction(
        healthSupportDetected({
          isHealthAvailable: true,
          supportedTypeIds: ['unknownType'],
        }),
      );
    },
    expectedError: 'unknownType',
  },

  welcome: {pageCount: 4},
  'welcome-health-unavailable': {
    arrange: ({services}) =>
      (services.healthSource.isHealthDataAvailable = false),
  },

  'connect-empty': {
    act: user => user.pressButton('setup:welcome.start'),
    pageCount: 3,
  },
  'connect-filled': createPasteScenario(TEST_SYNC_URL),
  'connect-empty-clipboard': createPasteScenario(''),
  'connect-invalid-format': createPasteScenario('hub.test/sync'),
  'connect-not-https': createPasteScenario(
    TEST_SYNC_URL.replace('https', 'http'),
  ),
  'connect-too-long': createPasteScenario(TEST_SYNC_URL.repeat(50)),
  'connect-checking': createSubmitScenario(
    ({hubClient}) => (hubClient.mode = 'hang'),
  ),
  'connect-offline': createSubmitScenario(SYNC_FAULTS.offline),
  'connect-unreachable': createSubmitScenario(SYNC_FAULTS.unreachable),
  'connect-not-recognised': createSubmitScenario(SYNC_FAULTS.notRecognised),
  'connect-hub-error': createSubmitScenario(SYNC_FAULTS.hubError),
  'connect-redirect': createSubmitScenario(SYNC_FAULTS.redirect),
  'connect-keychain': createSubmitScenario(SYNC_FAULTS.keychain),
  'connect-replacement': {
    arrange: phone => phone.completeSetup(),
    async act(user) {
      await user.pressButton('settings:title');
      await user.pressButton('common:actions.replaceUrl');
    },
  },
};
