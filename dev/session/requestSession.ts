import axios from 'axios';

import type {PreviewSession} from './PreviewSession';
import {SESSION_PATH} from './serverPaths';

/** Calls the dev server's `SESSION_PATH`. */
export async function requestSession(
  method: 'GET' | 'POST' | 'PATCH',
  timeMs?: number,
): Promise<PreviewSession> {
  const response = await axios.request<PreviewSession>({
    method,
    url: SESSION_PATH,
    params: {time: timeMs === undefined ? undefined : new Date(timeMs)},
  });
  return response.data;
}
