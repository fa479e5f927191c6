import {keychainModule} from './support/nativeModules';

import {nativeKeychain} from '../../src/native/nativeKeychain';

const SYNC_URL = 'https://hub.test/sync/token';

it('resolves null when no URL is stored', async () => {
  await expect(nativeKeychain.getSyncUrl()).resolves.toBeNull();
});

it('returns the stored URL', async () => {
  await nativeKeychain.setSyncUrl(SYNC_URL);

  await expect(nativeKeychain.getSyncUrl()).resolves.toBe(SYNC_URL);
});

it('makes the item readable after first unlock, on this device only', async () => {
  await nativeKeychain.setSyncUrl(SYNC_URL);

  expect([...keychainModule.itemsByService.values()]).toMatchObject([
    {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  ]);
});

it('deletes the item', async () => {
  await nativeKeychain.setSyncUrl(SYNC_URL);

  await nativeKeychain.deleteSyncUrl();

  expect(keychainModule.itemsByService.size).toBe(0);
});

it('rejects a read of an inaccessible keychain instead of reporting no URL', async () => {
  keychainModule.isAccessible = false;

  await expect(nativeKeychain.getSyncUrl()).rejects.toThrow(
    'User interaction is not allowed.',
  );
});

it('rejects when the library reports that it stored nothing', async () => {
  jest
    .spyOn(keychainModule, 'setGenericPasswordForOptions')
    .mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSyncUrl(SYNC_URL)).rejects.toThrow(
    'The keychain did not store the item "pulsehaus.syncUrl"',
  );
});
