import type {AppStateSource} from '../../src/lib/services/AppServices';
import {Emitter} from './Emitter';

export class FakeAppState extends Emitter<boolean> implements AppStateSource {
  private isInForeground = true;

  isActive(): boolean {
    return this.isInForeground;
  }

  setActive(isActive: boolean): void {
    this.isInForeground = isActive;
    this.emitValue(isActive);
  }
}
