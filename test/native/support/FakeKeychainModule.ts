/** The native half of react-native-keychain. */
export class FakeKeychainModule {
  readonly itemsByService = new Map();
  /** False between a restart of the phone and its first unlock. */
  isAccessible = true;

  async setGenericPasswordForOptions(
    {service, accessible},
    username,
    password,
  ) {
    this.assertAccessible();
    this.itemsByService.set(service, {username, password, accessible});
    return {service, storage: 'keychain'};
  }

  async getGenericPasswordForOptions({service}) {
    this.assertAccessible();
    return this.itemsByService.get(service) ?? false;
  }

  async resetGenericPasswordForOptions({service}) {
    this.itemsByService.delete(service);
    return true;
  }

  private assertAccessible() {
    if (!this.isAccessible) {
      throw new Error('User interaction is not allowed.');
    }
  }
}
