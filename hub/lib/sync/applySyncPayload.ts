import {MINUTE_MS} from '../../protocol/durations';
import type {SyncPayload} from '../../protocol/payload';
import {MAX_CLOCK_SKEW_MS} from '../../protocol/timestamps';
import {updateDeletedRecords} from '../events/deletedRecords';
import {detectHeartRateEvents} from '../events/detectHeartRateEvents';
import {getSilenceHours} from '../events/detectSilence';
import {detectSleepEvents} from '../events/detectSleepEvents';
import {detectValueEvents} from '../events/detectValueEvents';
import {detectWorkoutEvents} from '../events/detectWorkoutEvents';
import {MAX_EVENT_AGE_MINUTES, type EventContext} from '../events/EventContext';
import type {HubEvent, StateTransition} from '../events/HubEvent';
import type {HubState, LastSync} from '../state/HubState';
import {getPhoneTime} from '../state/phoneTime';
import {clearTypes} from './clearTypes';
import {SyncError} from './SyncError';
import {updateRecords} from './updateRecords';

function assertNotOutdated({lastSync}: HubState, sentAt: string): void {
  if (!lastSync) {
    return;
  }

  // One request that is dated far in the future must not block all later ones.
  const lastSentAtMs = Date.parse(lastSync.sentAt);
  const isFutureDated =
    lastSentAtMs - lastSync.receivedAtMs > MAX_CLOCK_SKEW_MS;
  const lastMs = isFutureDated ? lastSync.receivedAtMs : lastSentAtMs;

  if (Date.parse(sentAt) < lastMs) {
    throw new SyncError(
      'outdated_request',
      'sentAt is earlier than that of the last request',
    );
  }
}

function recordSync(
  state: HubState,
  sentAt: string,
  nowMs: number,
): {lastSync: LastSync; events: HubEvent[]} {
  // Batches and retries share one sentAt, and count as one sync.
  if (state.lastSync?.sentAt === sentAt) {
    return {lastSync: state.lastSync, events: []};
  }

  const hours = getSilenceHours(state, nowMs);
  return {
    lastSync: {sentAt, receivedAtMs: nowMs, reportedSilenceHours: 0},
    events: hours > 0 ? [{kind: 'dataResumed', hours}] : [],
  };
}

/**
 * Returns the state after `payload` and the events that it causes, without changing its arguments.
 * Applying the same payload again causes no event. Throws a `SyncError` for an outdated payload.
 */
export function applySyncPayload(
  state: HubState,
  payload: SyncPayload,
  nowMs: number,
  maxEventAgeMinutes = MAX_EVENT_AGE_MINUTES.default,
): StateTransition {
  assertNotOutdated(state, payload.sentAt);

  const sync = recordSync(state, payload.sentAt, nowMs);
  const context: EventContext = {
    state: clearTypes(state, payload.clearedTypes ?? []),
    time: getPhoneTime(sync.lastSync, nowMs),
    hubNowMs: nowMs,
    maxEventAgeMs: maxEventAgeMinutes * MINUTE_MS,
  };
  const {records, history, currentRecords, pastRecords} = updateRecords(
    context.state,
    payload,
    context.time.today,
  );

  const sleep = detectSleepEvents(currentRecords, context);
  const heartRate = detectHeartRateEvents(
    payload.values.findLast(value => value.type === 'heartRate'),
    context,
  );
  const workouts = detectWorkoutEvents(
    payload.values.filter(value => value.type === 'workout'),
    context,
  );
  const values = detectValueEvents(
    [...pastRecords, ...currentRecords],
    context,
  );

  return {
    state: {
      formatVersion: state.formatVersion,
      lastSync: sync.lastSync,
      records,
      history,
      deletedRecords: updateDeletedRecords(currentRecords, context),
      dailyPeaks: values.dailyPeaks,
      heartRatePoints: heartRate.heartRatePoints,
      reportedWorkouts: workouts.reportedWorkouts,
      wakeUps: sleep.wakeUps,
    },
    events: [sync, sleep, heartRate, workouts, values].flatMap(
      result => result.events,
    ),
  };
}
