import type {SyncAttempt, SyncTrigger} from './SyncAttempt';

export interface SyncRequest {
  trigger: SyncTrigger;
  /** The instant by which the sync must end; `Infinity` in the foreground. */
  deadlineMs: number;
}

/** Resolves the logged attempt, or null if the sync logged nothing. */
type SyncRunner = (
  request: SyncRequest,
  signal: AbortSignal,
) => Promise<SyncAttempt | null>;

/** A trigger with a higher priority does everything that a lower one does. */
const TRIGGER_PRIORITIES: Record<SyncTrigger, number> = {
  live: 0,
  interval: 1,
  manual: 2,
};

function mergeRequests(first: SyncRequest, second: SyncRequest): SyncRequest {
  const isFirstPreferred =
    TRIGGER_PRIORITIES[first.trigger] >= TRIGGER_PRIORITIES[second.trigger];

  return {
    trigger: isFirstPreferred ? first.trigger : second.trigger,
    // Each trigger brings its own background time, and an earlier deadline can expire during a suspension.
    deadlineMs: second.deadlineMs,
  };
}

/** Runs one sync at a time. The requests that arrive during a run merge into one more run. */
export class SyncQueue {
  private readonly runSync: SyncRunner;
  private activeRun: {
    abortController: AbortController;
    promise: Promise<SyncAttempt | null>;
  } | null = null;
  private pendingRun: {
    request: SyncRequest;
    promise: Promise<SyncAttempt | null>;
  } | null = null;

  constructor(runSync: SyncRunner) {
    this.runSync = runSync;
  }

  /** Resolves with the result of the first run that starts after this call. */
  enqueueRequest(request: SyncRequest): Promise<SyncAttempt | null> {
    if (this.pendingRun) {
      this.pendingRun.request = mergeRequests(this.pendingRun.request, request);
      return this.pendingRun.promise;
    }
    if (!this.activeRun) {
      return this.startRun(request);
    }

    const promise = Promise.allSettled([this.activeRun.promise]).then(
      (): Promise<SyncAttempt | null> => {
        this.pendingRun = null;
        return this.startRun(pendingRun.request);
      },
    );
    const pendingRun = {request, promise};
    this.pendingRun = pendingRun;

    return promise;
  }

  abortActiveRun(): void {
    this.activeRun?.abortController.abort();
  }

  private startRun(request: SyncRequest): Promise<SyncAttempt | null> {
    const abortController = new AbortController();

    // Starting in a microtask registers the run before any of its code can enqueue a request.
    const promise = Promise.resolve()
      .then(() => this.runSync(request, abortController.signal))
      .finally(() => {
        this.activeRun = null;
      });
    this.activeRun = {abortController, promise};

    return promise;
  }
}
