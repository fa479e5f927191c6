import type {Storage} from 'redux-persist';

import type {KeyValueStorage} from '../../lib/services/AppServices';

/**
 * The storage engine for redux-persist. It keeps track of the last write, because redux-persist's
 * `flush()` resolves after a failed write and does not repeat it.
 */
export class TrackedStorage implements Storage {
  private readonly storage: KeyValueStorage;
  private readonly onWriteSettled: (hasFailed: boolean) => void;
  private lastWrite: Promise<void> = Promise.resolve();
  private failedItem: {key: string; value: string} | null = null;

  constructor(
    storage: KeyValueStorage,
    onWriteSettled: (hasFailed: boolean) => void,
  ) {
    this.storage = storage;
    this.onWriteSettled = onWriteSettled;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  /** Writes run in order, so that a slow one cannot overwrite a newer state. */
  setItem(key: string, value: string): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.writeItem(key, value));
    return this.lastWrite;
  }

  removeItem(key: string): never {
    throw new Error(
      `Cannot purge key "${key}": the next state change would write it again. Dispatch disconnected().`,
    );
  }

  /** Waits for the pending writes, and repeats the last one if it failed. */
  retryFailedWrite(): Promise<void> {
    this.lastWrite = this.lastWrite.then(async () => {
      if (this.failedItem) {
        await this.writeItem(this.failedItem.key, this.failedItem.value);
      }
    });
    return this.lastWrite;
  }

  private async writeItem(key: string, value: string): Promise<void> {
    try {
      await this.storage.setItem(key, value);
      this.failedItem = null;
    } catch {
      this.failedItem = {key, value};
    }
    this.onWriteSettled(this.failedItem !== null);
  }
}
