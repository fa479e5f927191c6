import type {AppServices} from '../../src/lib/services/AppServices';
import type {Clock} from '../../src/lib/services/Clock';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {TEST_SYNC_URL} from '../hub/testSyncUrl';
import {
  getBrowserColorScheme,
  subscribeToBrowserColorScheme,
} from '../iphone/browserColorScheme';
import {showAlert} from '../iphone/showAlert';
import {createPreviewHubClient} from './createPreviewHubClient';

function bindBrowserSettings({appearance, locale}: FakeServices): void {
  const timeFormat = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
  locale.languageTags = [...navigator.languages];
  locale.is24HourClock = !timeFormat.resolvedOptions().hour12;

  const applyColorScheme = () =>
    appearance.setDeviceColorScheme(getBrowserColorScheme());
  subscribeToBrowserColorScheme(applyColorScheme);
  applyColorScheme();
}

/** Connects `fakes` to the browser and to the stand-in hub. */
export function createPreviewServices(
  fakes: FakeServices,
  clock: Clock,
  onStorageWritten: () => void,
): AppServices {
  const {appearance, clipboard, networkStatus, storage} = fakes;
  clipboard.text = TEST_SYNC_URL;
  bindBrowserSettings(fakes);

  async function showLinkAlert(appName: string): Promise<void> {
    await showAlert(
      {
        title: `An iPhone opens ${appName} here`,
        message: 'In the preview, change access under Health access.',
        cancelLabel: 'OK',
      },
      appearance.getColorScheme(),
    );
  }

  return {
    ...fakes,
    clock,
    hubClient: createPreviewHubClient(networkStatus),
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) =>
        storage.setItem(key, value).then(onStorageWritten),
    },
    dialogs: {
      confirmDestructiveAction: options =>
        showAlert(options, appearance.getColorScheme()),
    },
    systemLinks: {
      openAppSettings: () => showLinkAlert('Settings'),
      openHealthApp: () => showLinkAlert('Health'),
    },
  };
}
