import type {HubServices} from '../HubServices';

export const SYNC_URL_KINDS = ['remoteUrl', 'directUrl'] as const;

export type SyncUrlKind = (typeof SYNC_URL_KINDS)[number];

export interface SyncUrl {
  kind: SyncUrlKind;
  url: string;
}

export function getSyncPath(appId: string, token: string): string {
  return `/api/app/${appId}/sync/${token}`;
}

/** Resolves to null if this Homey has no URL of that kind. */
export async function resolveSyncUrl(
  kind: SyncUrlKind,
  token: string,
  services: HubServices,
): Promise<string | null> {
  const {platform} = services;

  if (platform.kind === 'cloud') {
    if (kind === 'directUrl' || !platform.webhook) {
      return null;
    }
    const homeyId = await services.getHomeyId();
    return `https://webhooks.athom.com/webhook/${platform.webhook.id}?homey=${homeyId}&token=${token}`;
  }

  const path = getSyncPath(services.appId, token);
  if (kind === 'remoteUrl') {
    return `https://${await services.getHomeyId()}.connect.athom.com${path}`;
  }

  // Homey's certificate covers this name, which resolves to the LAN address that it spells.
  const {hostname} = new URL(`http://${await platform.getLocalAddress()}`);
  return `https://${hostname.replaceAll('.', '-')}.homey.homeylocal.com${path}`;
}
