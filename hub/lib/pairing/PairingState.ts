import type {SyncUrl} from '../device/SyncUrl';
import type {ViewLocale} from '../text/Localizer';

/** The view emits this to request the `PairingState`. */
export const GET_PAIRING_STATE_EVENT = 'getPairingState';

/** The app emits this with each new `PairingState`. */
export const PAIRING_STATE_EVENT = 'pairingState';

export interface PairingState {
  locale: ViewLocale;
  deviceId: string;
  /** Null until the view has created the device. */
  syncUrls: SyncUrl[] | null;
  /** Whether the phone has reached the device since the view was opened. */
  isPhoneConnected: boolean;
}
