import type {NetworkStatus} from '../../src/lib/services/AppServices';
import {Emitter} from './Emitter';

export class FakeNetworkStatus
  extends Emitter<boolean>
  implements NetworkStatus
{
  private hasConnection = true;

  async isConnected(): Promise<boolean> {
    return this.hasConnection;
  }

  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.emitValue(isConnected);
  }
}
