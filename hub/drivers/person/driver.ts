import Homey from 'homey';
import {randomUUID} from 'node:crypto';

import {PairingSession} from '../../lib/pairing/PairingSession';
import {
  GET_PAIRING_STATE_EVENT,
  PAIRING_STATE_EVENT,
} from '../../lib/pairing/PairingState';
import {getHubApp} from '../../sdk/getHubApp';
import type PersonDevice from './device';

class PersonDriver extends Homey.Driver {
  override async onPair(session: Homey.Driver.PairSession): Promise<void> {
    this.serveView(session, randomUUID());
  }

  override async onRepair(
    session: Homey.Driver.PairSession,
    device: PersonDevice,
  ): Promise<void> {
    this.serveView(session, device.getDeviceId());
  }

  private serveView(session: Homey.Driver.PairSession, deviceId: string): void {
    const pairing = new PairingSession(getHubApp(this.homey), deviceId, state =>
      session.emit(PAIRING_STATE_EVENT, state),
    );

    session.setHandler(GET_PAIRING_STATE_EVENT, () => pairing.getState());
    session.setHandler('disconnect', async () => pairing.close());
  }
}

export = PersonDriver;
