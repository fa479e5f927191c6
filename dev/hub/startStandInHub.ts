import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import * as v from 'valibot';

import {createSyncToken} from '../../hub/lib/device/syncToken';
import {getSyncPath} from '../../hub/lib/device/SyncUrl';
import {SyncError} from '../../hub/lib/sync/SyncError';
import {systemClock, type Clock} from '../../src/lib/services/Clock';
import type {Unsubscribe} from '../../src/lib/services/Unsubscribe';
import {createErrorReply, readRequest, type HttpReply} from './httpMessages';
import {routeRequest} from './routeRequest';
import type {FiredFlow, HubMode, RecordedRequest} from './standInApi';
import {StandInHomey} from './StandInHomey';
import {ViewServer} from './ViewServer';

const LOOPBACK_HOST = '127.0.0.1';

interface StandInHubOptions {
  /** By default, a free port. */
  port?: number;
  clock?: Clock;
  /** By default, a random token. */
  token?: string;
}

export interface StandInHub {
  origin: string;
  syncUrl: string;
  /** Every sync request and ping, in any mode, oldest first. */
  requests: readonly RecordedRequest[];
  firedFlows: readonly FiredFlow[];
  setMode(mode: HubMode): void;
  onRequest(listener: (request: RecordedRequest) => void): Unsubscribe;
  onFlowFired(listener: (flow: FiredFlow) => void): Unsubscribe;
  /** Resolves when the capability updates and Flows of all answered requests are done. */
  waitUntilIdle(): Promise<void>;
  /** Returns to mode 200 with no health data and no records. The token stays. */
  reset(): Promise<void>;
  close(): Promise<void>;
}

function convertErrorToReply(error: unknown): HttpReply {
  if (error instanceof SyncError) {
    return createErrorReply(error.statusCode, error.message);
  }
  return createErrorReply(v.isValiError(error) ? 400 : 500, String(error));
}

/** Starts an HTTP server on loopback that, in mode 200, runs the real hub app. */
export async function startStandInHub({
  port = 0,
  clock = systemClock,
  token = createSyncToken(),
}: StandInHubOptions = {}): Promise<StandInHub> {
  const homey = new StandInHomey(clock, token);
  const viewServer = new ViewServer(homey);

  async function handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const reply = await readRequest(message)
      .then(request => routeRequest(request, homey, viewServer))
      .catch(convertErrorToReply);

    if (reply) {
      response.writeHead(reply.status, {'Content-Type': reply.contentType});
      response.end(reply.content);
    }
  }

  const server = createServer(
    (message, response) => void handleRequest(message, response),
  );
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  await homey.start();

  const address = server.address() as AddressInfo;
  const origin = `http://${LOOPBACK_HOST}:${address.port}`;

  return {
    origin,
    syncUrl: origin + getSyncPath(homey.services.appId, token),
    requests: homey.requests,
    firedFlows: homey.services.flow.firedFlows,
    setMode(mode) {
      homey.mode = mode;
    },
    onRequest: listener => homey.subscribe(listener),
    onFlowFired: listener => homey.services.flow.subscribe(listener),
    waitUntilIdle: () => homey.app.waitUntilIdle(),
    reset: () => homey.reset(),
    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all([once(server, 'close'), homey.app.stop()]);
    },
  };
}
