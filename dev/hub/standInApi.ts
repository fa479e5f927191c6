import type {FiredFlow} from '../../test/fakes/hub/FakeFlow';

// The stand-in hub's HTTP controls. The browser imports this file, so it uses no Node module.

export type {FiredFlow};

/** Every control and view is under this path. Sync URLs are under `/api/`. */
export const STAND_IN_PATH_PREFIX = '/stand-in';

export const HUB_MODES = ['200', '404', '500', 'hang'] as const;

export type HubMode = (typeof HUB_MODES)[number];

export interface RecordedRequest {
  /** ISO 8601, in UTC, by the hub's clock. */
  timestamp: string;
  /** The mode in which it arrived. */
  mode: HubMode;
  /** The parsed JSON, or the text if it is not JSON. */
  body: unknown;
}

/** The response to `GET /stand-in/status`. Both lists are oldest first. */
export interface StandInStatus {
  mode: HubMode;
  requests: RecordedRequest[];
  firedFlows: FiredFlow[];
}
