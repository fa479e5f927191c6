/**
 * `GET` returns the session. `POST` starts a new one with an empty hub, and `PATCH` moves its
 * clock forward. Both take the time to set as the query parameter `time`, by default the real time.
 */
export const SESSION_PATH = '/preview/session';

/** The dev server forwards everything under this path to the stand-in hub, without this prefix. */
export const HUB_PROXY_PATH = '/preview/hub';
