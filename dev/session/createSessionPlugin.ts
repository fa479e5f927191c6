import {randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import type {Connect, Plugin} from 'vite';

import type {StandInHub} from '../hub/startStandInHub';
import type {OffsetClock} from './OffsetClock';
import type {PreviewSession} from './PreviewSession';
import {SESSION_PATH} from './serverPaths';

function createSession(startedAtMs: number): PreviewSession {
  return {
    id: randomUUID(),
    startedAtMs,
    clockOffsetMs: startedAtMs - Date.now(),
  };
}

function readTimeMs({url = ''}: IncomingMessage): number {
  const time = new URL(url, 'http://127.0.0.1').searchParams.get('time');
  const timeMs = time === null ? Date.now() : Date.parse(time);
  if (Number.isNaN(timeMs)) {
    throw new Error(`time must be an ISO 8601 timestamp, but is "${time}"`);
  }
  return timeMs;
}

/** Serves `SESSION_PATH`, and keeps `hubClock` at the session's time. */
export function createSessionPlugin(
  hub: StandInHub,
  hubClock: OffsetClock,
): Plugin {
  let session = createSession(Date.now());

  async function handleRequest(request: IncomingMessage): Promise<void> {
    if (request.method === 'POST') {
      session = createSession(readTimeMs(request));
      hubClock.setOffsetMs(session.clockOffsetMs);
      await hub.reset();
    } else if (request.method === 'PATCH') {
      session.clockOffsetMs = Math.max(
        session.clockOffsetMs,
        readTimeMs(request) - Date.now(),
      );
      hubClock.setOffsetMs(session.clockOffsetMs);
    }
  }

  function addRoute({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use(SESSION_PATH, (request, response, next) => {
      handleRequest(request).then(() => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(session));
      }, next);
    });
  }

  return {
    name: 'preview-session',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
