import type {AppServices} from '../../src/lib/services/AppServices';
import {FakeAppearance} from './FakeAppearance';
import {FakeAppState} from './FakeAppState';
import {FakeBackgroundScheduler} from './FakeBackgroundScheduler';
import {FakeClock} from './FakeClock';
import {FakeHubClient} from './FakeHubClient';
import {FakeKeychain} from './FakeKeychain';
import {FakeNetworkStatus} from './FakeNetworkStatus';
import {FakeStorage} from './FakeStorage';
import {
  FakeClipboard,
  FakeDeviceLocale,
  FakeDialogs,
  FakeSystemLinks,
} from './fakeUserInterfaceServices';
import {FakeHealthSource} from './health/FakeHealthSource';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates the services of an unlocked, connected phone with a fresh install, by default at 09:30 local time. */
export function createFakeServices(nowMs = Date.parse('2027-01-09T09:30')) {
  const clock = new FakeClock(nowMs);
  const networkStatus = new FakeNetworkStatus();

  return {
    healthSource: new FakeHealthSource(),
    hubClient: new FakeHubClient(clock, networkStatus),
    keychain: new FakeKeychain(),
    storage: new FakeStorage(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    networkStatus,
    appState: new FakeAppState(),
    clipboard: new FakeClipboard(),
    locale: new FakeDeviceLocale(),
    dialogs: new FakeDialogs(),
    systemLinks: new FakeSystemLinks(),
    appearance: new FakeAppearance(),
    clock,
  } satisfies AppServices;
}
