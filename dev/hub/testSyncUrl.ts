import {getSyncPath} from '../../hub/lib/device/SyncUrl';
import {APP_ID} from '../../hub/manifest/appId';

/** The preview routes this origin to the stand-in hub. */
export const TEST_HUB_ORIGIN = 'https://hub.test';

/** The token of the preview and of `npm run start:hub`. Tests generate their own. */
export const TEST_SYNC_TOKEN = 'preview-token';

export const TEST_SYNC_URL =
  TEST_HUB_ORIGIN + getSyncPath(APP_ID, TEST_SYNC_TOKEN);
