import * as v from 'valibot';

import {getSyncPath} from '../../hub/lib/device/SyncUrl';
import {
  createErrorReply,
  createJsonReply,
  type HttpReply,
  type HttpRequest,
} from './httpMessages';
import {
  HUB_MODES,
  STAND_IN_PATH_PREFIX,
  type StandInStatus,
} from './standInApi';
import type {StandInHomey} from './StandInHomey';
import type {ViewServer} from './ViewServer';

const VIEWS_PATH = `${STAND_IN_PATH_PREFIX}/views/`;

const modeRequestSchema = v.object({mode: v.picklist(HUB_MODES)});

function createStatusReply(homey: StandInHomey): HttpReply {
  const status: StandInStatus = {
    mode: homey.mode,
    requests: homey.requests,
    firedFlows: homey.services.flow.firedFlows,
  };
  return createJsonReply(status);
}

/** Resolves to null if the request is to get no reply. */
export async function routeRequest(
  request: HttpRequest,
  homey: StandInHomey,
  viewServer: ViewServer,
): Promise<HttpReply | null> {
  const {method, body} = request;
  const {pathname} = request.url;

  switch (`${method} ${pathname}`) {
    case `GET ${STAND_IN_PATH_PREFIX}/status`:
      await homey.app.waitUntilIdle();
      return createStatusReply(homey);

    case `PUT ${STAND_IN_PATH_PREFIX}/mode`:
      homey.mode = v.parse(modeRequestSchema, body).mode;
      return createStatusReply(homey);

    case `POST ${STAND_IN_PATH_PREFIX}/reset`:
      await homey.reset();
      viewServer.closeSessions();
      return createStatusReply(homey);
  }

  if (pathname.startsWith(VIEWS_PATH)) {
    return viewServer.serveResource(pathname.slice(VIEWS_PATH.length), request);
  }
  if (method !== 'POST') {
    return createErrorReply(404, 'not_found');
  }

  const syncPathPrefix = getSyncPath(homey.services.appId, '');
  const token = pathname.startsWith(syncPathPrefix)
    ? pathname.slice(syncPathPrefix.length)
    : null;
  return homey.receiveRequest(token, body);
}
