import type {AxiosInstance} from 'axios';
import {URL} from 'whatwg-url-minimum';

import {UNKNOWN_TOKEN_MESSAGE} from '../../protocol/payload';
import type {
  HubClient,
  HubErrorCode,
  HubRequest,
  HubResponse,
} from './HubClient';

const UNKNOWN_URL_STATUSES = [401, 403, 404];

function normalizeUrl(text: string): string {
  const url = new URL(text);
  return url.origin + url.pathname + url.search;
}

function getErrorCode(httpStatus: number, responseText: string): HubErrorCode {
  if (
    UNKNOWN_URL_STATUSES.includes(httpStatus) ||
    responseText.includes(UNKNOWN_TOKEN_MESSAGE)
  ) {
    return 'notRecognised';
  }
  if (httpStatus >= 500) {
    return 'hubError';
  }
  return httpStatus >= 400 ? 'rejected' : 'redirect';
}

async function postJson(
  axiosInstance: AxiosInstance,
  {url, body}: HubRequest,
  signal: AbortSignal,
): Promise<HubResponse> {
  const response = await axiosInstance.post<string>(url, body, {
    signal,
    maxRedirects: 0,
    responseType: 'text',
    validateStatus: null,
  });
  const httpStatus = response.status;

  // React Native ignores maxRedirects. Only the XMLHttpRequest's final URL reveals a redirect.
  const {responseURL} = response.request as {responseURL?: string};
  if (
    responseURL &&
    normalizeUrl(responseURL) !==
      normalizeUrl(axiosInstance.getUri(response.config))
  ) {
    return {isOk: false, errorCode: 'redirect', httpStatus: null};
  }

  if (httpStatus >= 200 && httpStatus < 300) {
    return {isOk: true, httpStatus};
  }
  return {
    isOk: false,
    errorCode: getErrorCode(httpStatus, response.data),
    httpStatus,
  };
}

export function createAxiosHubClient(axiosInstance: AxiosInstance): HubClient {
  return {
    async postRequest(request) {
      // axios's own timeout measures idle time on iOS, so a slow response would never reach it.
      const abortController = new AbortController();
      const abortRequest = () => abortController.abort();
      const timerId = setTimeout(abortRequest, request.timeoutMs);
      request.signal?.addEventListener('abort', abortRequest);
      if (request.signal?.aborted) {
        abortRequest();
      }

      try {
        return await postJson(axiosInstance, request, abortController.signal);
      } catch {
        // The error contains the sync URL, and iOS reports every network failure as ERR_NETWORK.
        return {isOk: false, errorCode: 'unreachable', httpStatus: null};
      } finally {
        clearTimeout(timerId);
        request.signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
