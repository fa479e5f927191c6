import type {Keychain} from '../services/AppServices';

type SyncUrlLookup =
  | {url: string; errorCode: null}
  | {url: null; errorCode: 'keychain' | 'missingUrl'};

export async function readSyncUrl(keychain: Keychain): Promise<SyncUrlLookup> {
  try {
    const url = await keychain.getSyncUrl();
    return url === null
      ? {url, errorCode: 'missingUrl'}
      : {url, errorCode: null};
  } catch {
    return {url: null, errorCode: 'keychain'};
  }
}
