import type {SyncPayload} from '../../protocol/payload';
import type {HubClient, HubRequest, HubResponse} from '../../src/api/HubClient';
import type {Clock} from '../../src/lib/services/Clock';
import {waitForDelay} from '../../src/lib/time/waitForDelay';
import type {FakeNetworkStatus} from './FakeNetworkStatus';

const UNREACHABLE: HubResponse = {
  isOk: false,
  errorCode: 'unreachable',
  httpStatus: null,
};

const RESPONSES = {
  '200': {isOk: true, httpStatus: 200},
  '400': {isOk: false, errorCode: 'rejected', httpStatus: 400},
  '404': {isOk: false, errorCode: 'notRecognised', httpStatus: 404},
  '500': {isOk: false, errorCode: 'hubError', httpStatus: 500},
  redirect: {isOk: false, errorCode: 'redirect', httpStatus: null},
  /** Fails at once. */
  unreachable: UNREACHABLE,
  /** Fails when the request times out or is aborted. */
  hang: UNREACHABLE,
} satisfies Record<string, HubResponse>;

export type FakeHubMode = keyof typeof RESPONSES;

export class FakeHubClient implements HubClient {
  mode: FakeHubMode = '200';
  /** Each request takes its mode from here, until the list is empty. */
  readonly nextModes: FakeHubMode[] = [];
  /** The requests that left the phone. */
  readonly requests: (HubRequest & {postedAtMs: number})[] = [];

  private readonly clock: Clock;
  private readonly networkStatus: FakeNetworkStatus;

  constructor(clock: Clock, networkStatus: FakeNetworkStatus) {
    this.clock = clock;
    this.networkStatus = networkStatus;
  }

  /** The bodies of `requests`, without pings. */
  get payloads(): SyncPayload[] {
    return this.requests
      .map(request => request.body)
      .filter(body => 'values' in body);
  }

  async postRequest(request: HubRequest): Promise<HubResponse> {
    const {timeoutMs, signal = new AbortController().signal} = request;
    if (!(await this.networkStatus.isConnected()) || signal.aborted) {
      return UNREACHABLE;
    }

    this.requests.push({...request, postedAtMs: this.clock.getNowMs()});
    const mode = this.nextModes.shift() ?? this.mode;
    if (mode === 'hang') {
      await waitForDelay(this.clock, timeoutMs, signal);
    }
    return RESPONSES[mode];
  }
}
