/**
 * `GET` returns the session. `POST` starts a new one with an empty hub, and `PATCH` changes its
 * time. Both take the time to set as the query parameter `time`, by default the real time.
 */
export const SESSION_PATH = '/preview/session';

/** What the phone in the browser and the hub in the server have to agree on. */
export interface PreviewSession {
  /** A stored phone state with another id belongs to a hub that no longer exists. */
  id: string;
  startedAtMs: number;
  /** The simulated time minus the real time. */
  clockOffsetMs: number;
}
