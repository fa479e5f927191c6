import type {
  GET_PAIRING_STATE_EVENT,
  PAIRING_STATE_EVENT,
  PairingState,
} from '../../lib/pairing/PairingState';
import type {Translate} from '../../lib/text/Translate';

declare global {
  /** The part of Homey's pairing API that is used here. The SDK's types do not cover it. */
  const Homey: {
    __: Translate;
    emit(event: typeof GET_PAIRING_STATE_EVENT): Promise<PairingState>;
    on(
      event: typeof PAIRING_STATE_EVENT,
      listener: (state: PairingState) => void,
    ): void;
    createDevice(device: {name: string; data: {id: string}}): Promise<unknown>;
    done(): void;
  };
}
