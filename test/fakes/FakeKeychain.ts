import type {Keychain} from '../../src/lib/services/AppServices';

export class FakeKeychain implements Keychain {
  syncUrl: string | null = null;
  isAccessible = true;
  /** The number of following saves that delete the stored item and then fail to insert. */
  failingInsertCount = 0;

  async getSyncUrl(): Promise<string | null> {
    this.assertAccessible();
    return this.syncUrl;
  }

  async setSyncUrl(url: string): Promise<void> {
    await this.deleteSyncUrl();
    if (this.failingInsertCount > 0) {
      this.failingInsertCount--;
      throw new Error('Failed to insert the keychain item');
    }
    this.syncUrl = url;
  }

  async deleteSyncUrl(): Promise<void> {
    this.assertAccessible();
    this.syncUrl = null;
  }

  private assertAccessible(): void {
    if (!this.isAccessible) {
      throw new Error('The keychain is inaccessible');
    }
  }
}
