import type {DeviceServices, HubServices} from '../HubServices';
import {SETTING_IDS, STORE_KEYS} from './deviceKeys';
import {createSyncToken, isSameToken} from './syncToken';
import {
  resolveSyncUrl,
  SYNC_URL_KINDS,
  type SyncUrl,
  type SyncUrlKind,
} from './SyncUrl';
import {TaskQueue} from './TaskQueue';

/** Owns one device's token, and keeps the sync URLs in its settings current. */
export class SyncEndpoint {
  private token: string | null;
  /** Keeps a slow refresh from writing URLs with a token that was replaced meanwhile. */
  private readonly queue = new TaskQueue();

  constructor(
    private readonly device: DeviceServices,
    private readonly services: HubServices,
  ) {
    const storedToken = device.getStoreValue(STORE_KEYS.syncToken);
    this.token = typeof storedToken === 'string' ? storedToken : null;
  }

  /** Gives a new device its first token. */
  async start(): Promise<void> {
    await (this.token ? this.refreshUrls() : this.replaceToken());
  }

  acceptsToken(token: string): boolean {
    return this.token !== null && isSameToken(this.token, token);
  }

  getUrls(): SyncUrl[] {
    return SYNC_URL_KINDS.map(kind => ({
      kind,
      url: String(this.device.getSetting(SETTING_IDS[kind])),
    })).filter(({url}) => url.startsWith('https://'));
  }

  async replaceToken(): Promise<void> {
    await this.queue.runTask(async () => {
      const token = createSyncToken();
      await this.device.setStoreValue(STORE_KEYS.syncToken, token);
      this.token = token;

      // A URL that the refresh fails to resolve must not keep the revoked token.
      await this.device.setSettings({
        [SETTING_IDS.remoteUrl]: '',
        [SETTING_IDS.directUrl]: '',
      });
    });

    await this.refreshUrls();
  }

  /** Never rejects: one URL can be unavailable while the other works, and the next refresh retries. */
  async refreshUrls(): Promise<void> {
    for (const kind of SYNC_URL_KINDS) {
      try {
        await this.queue.runTask(() => this.refreshUrl(kind));
      } catch (error) {
        this.services.logError(`Failed to refresh setting ${kind}`, error);
      }
    }
  }

  /** Homey has no read-only setting that can be copied, so an edit of a URL is refused here. */
  assertUrlsUnchanged(changedSettingIds: readonly string[]): void {
    const urlSettingIds = SYNC_URL_KINDS.map(kind => SETTING_IDS[kind]);
    if (urlSettingIds.some(id => changedSettingIds.includes(id))) {
      throw new Error(this.services.translate('settings.urlIsReadOnly'));
    }
  }

  private async refreshUrl(kind: SyncUrlKind): Promise<void> {
    if (this.token === null) {
      return;
    }

    const text =
      (await resolveSyncUrl(kind, this.token, this.services)) ??
      this.services.translate('settings.urlUnavailable');

    if (this.device.getSetting(SETTING_IDS[kind]) !== text) {
      await this.device.setSettings({[SETTING_IDS[kind]]: text});
    }
  }
}
