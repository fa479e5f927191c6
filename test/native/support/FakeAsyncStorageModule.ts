/** The native half of AsyncStorage's default export. */
export class FakeAsyncStorageModule {
  readonly valuesByKey = new Map<string, string>();
  /** A write completes only after this promise has resolved. */
  writeBarrier = Promise.resolve();

  async legacy_multiGet(keys) {
    return keys.map(key => [key, this.valuesByKey.get(key) ?? null]);
  }

  async legacy_multiSet(entries) {
    await this.writeBarrier;
    for (const [key, value] of entries) {
      this.valuesByKey.set(key, value);
    }
  }
}
