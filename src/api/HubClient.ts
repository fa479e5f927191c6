import type {Ping, SyncPayload} from '../../protocol/payload';

export type HubErrorCode =
  /** No response: a timeout, or a network, DNS or TLS failure. */
  | 'unreachable'
  /** Status 401, 403 or 404, or the hub's unknown-token message. */
  | 'notRecognised'
  /** Any other 4xx status. */
  | 'rejected'
  /** A 5xx status. */
  | 'hubError'
  | 'redirect';

export type HubResponse =
  | {isOk: true; httpStatus: number}
  | {isOk: false; errorCode: HubErrorCode; httpStatus: number | null};

export interface HubRequest {
  url: string;
  body: Ping | SyncPayload;
  /** Limits the whole request, not its idle time. */
  timeoutMs: number;
  /** Aborting it ends the request as `unreachable`. */
  signal?: AbortSignal;
}

export interface HubClient {
  /** Posts once and never rejects. Failures are codes, because an HTTP library's error contains the URL. */
  postRequest(request: HubRequest): Promise<HubResponse>;
}
