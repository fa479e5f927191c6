import type {Unsubscribe} from '../../src/lib/services/Unsubscribe';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected emitValue(value: Value): void {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }
}
