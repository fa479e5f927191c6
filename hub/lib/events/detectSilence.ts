import {HOUR_MS} from '../../protocol/durations';
import type {HubState} from '../state/HubState';
import type {StateTransition} from './HubEvent';

/** Returns the whole hours since the last sync; 0 before the first. */
export function getSilenceHours({lastSync}: HubState, nowMs: number): number {
  return lastSync ? Math.floor((nowMs - lastSync.receivedAtMs) / HOUR_MS) : 0;
}

/** Reports the hours of silence that were not reported yet. Returns `state` itself if there are none. */
export function detectSilence(state: HubState, nowMs: number): StateTransition {
  const {lastSync} = state;
  const hours = getSilenceHours(state, nowMs);
  if (!lastSync || hours <= lastSync.reportedSilenceHours) {
    return {state, events: []};
  }

  const previousHours = lastSync.reportedSilenceHours;
  return {
    state: {...state, lastSync: {...lastSync, reportedSilenceHours: hours}},
    events: [{kind: 'silenceGrew', previousHours, hours}],
  };
}
