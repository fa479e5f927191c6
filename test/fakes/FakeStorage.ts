import type {KeyValueStorage} from '../../src/lib/services/AppServices';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isReadable = true;
  isWritable = true;

  async getItem(key: string): Promise<string | null> {
    if (!this.isReadable) {
      throw new Error(`Failed to read key "${key}"`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isWritable) {
      throw new Error(`Failed to write key "${key}"`);
    }
    this.items.set(key, value);
  }

  /** Returns all keys and values as one text. */
  exportItems(): string {
    return JSON.stringify([...this.items]);
  }
}
