import {SECOND_MS} from '../../../protocol/durations';
import type {HubRequest} from '../../api/HubClient';
import type {AppServices} from '../services/AppServices';
import type {ConnectionErrorCode} from './SyncAttempt';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

type PostResult =
  | {result: 'ok'; errorCode: null; httpStatus: number}
  | {
      result: 'failed';
      errorCode: ConnectionErrorCode;
      httpStatus: number | null;
    };

/** Posts once. The network status can be wrong, so it only explains a failure and never prevents a request. */
export async function postToHub(
  {hubClient, networkStatus}: AppServices,
  request: HubRequest,
): Promise<PostResult> {
  const response = await hubClient.postRequest(request);
  if (response.isOk) {
    return {result: 'ok', errorCode: null, httpStatus: response.httpStatus};
  }

  const isOffline =
    response.errorCode === 'unreachable' &&
    !(await networkStatus.isConnected());
  return {
    result: 'failed',
    errorCode: isOffline ? 'offline' : response.errorCode,
    httpStatus: response.httpStatus,
  };
}

export function pingHub(
  services: AppServices,
  url: string,
  signal?: AbortSignal,
): Promise<PostResult> {
  return postToHub(services, {
    url,
    body: {type: 'ping'},
    timeoutMs: REQUEST_TIMEOUT_MS,
    signal,
  });
}
