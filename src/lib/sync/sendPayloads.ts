import {SECOND_MS} from '../../../protocol/durations';
import type {SyncPayload} from '../../../protocol/payload';
import type {AppServices} from '../services/AppServices';
import {waitForDelay} from '../time/waitForDelay';
import {postToHub, REQUEST_TIMEOUT_MS} from './postToHub';
import type {SyncResult} from './SyncAttempt';

const RETRY_DELAYS_MS = [2 * SECOND_MS, 8 * SECOND_MS];

const DEADLINE_EXCEEDED: SyncResult = {
  result: 'skipped',
  errorCode: 'deadlineExceeded',
  httpStatus: null,
};

interface SendOptions {
  url: string;
  deadlineMs: number;
  signal: AbortSignal;
}

async function postBeforeDeadline(
  services: AppServices,
  payload: SyncPayload,
  {url, deadlineMs, signal}: SendOptions,
): Promise<SyncResult> {
  const remainingMs = deadlineMs - services.clock.getNowMs();
  if (remainingMs <= 0) {
    return DEADLINE_EXCEEDED;
  }

  const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, remainingMs);
  const postResult = await postToHub(services, {
    url,
    body: payload,
    timeoutMs,
    signal,
  });

  // A request that the deadline ended says nothing about the hub.
  const isEndedByDeadline =
    postResult.errorCode === 'unreachable' &&
    services.clock.getNowMs() >= deadlineMs;
  return isEndedByDeadline ? DEADLINE_EXCEEDED : postResult;
}

async function postWithRetries(
  services: AppServices,
  payload: SyncPayload,
  options: SendOptions,
): Promise<SyncResult> {
  let syncResult = await postBeforeDeadline(services, payload, options);

  for (const delayMs of RETRY_DELAYS_MS) {
    const retryEndMs = services.clock.getNowMs() + delayMs + REQUEST_TIMEOUT_MS;
    if (
      syncResult.errorCode !== 'hubError' ||
      retryEndMs > options.deadlineMs
    ) {
      break;
    }

    await waitForDelay(services.clock, delayMs, options.signal);
    if (options.signal.aborted) {
      break;
    }
    syncResult = await postBeforeDeadline(services, payload, options);
  }
  return syncResult;
}

/** Posts the batches in order, and stops at the first that the hub does not accept. */
export async function sendPayloads(
  services: AppServices,
  [firstPayload, ...laterPayloads]: [SyncPayload, ...SyncPayload[]],
  options: SendOptions,
): Promise<SyncResult> {
  let syncResult = await postWithRetries(services, firstPayload, options);

  for (const payload of laterPayloads) {
    if (syncResult.result !== 'ok') {
      break;
    }
    syncResult = await postWithRetries(services, payload, options);
  }
  return syncResult;
}
