import type {IncomingMessage} from 'node:http';
import {text} from 'node:stream/consumers';

export interface HttpRequest {
  method: string;
  url: URL;
  /** The parsed JSON, or the text if it is not JSON. */
  body: unknown;
}

export interface HttpReply {
  status: number;
  contentType: string;
  content: string | Buffer;
}

function parseBody(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    // The app refuses a string with its own error, which is the reply to test.
    return bodyText;
  }
}

export async function readRequest(
  message: IncomingMessage,
): Promise<HttpRequest> {
  return {
    method: message.method ?? 'GET',
    url: new URL(message.url ?? '/', 'http://127.0.0.1'),
    body: parseBody(await text(message)),
  };
}

export function createJsonReply(value: unknown, status = 200): HttpReply {
  return {
    status,
    contentType: 'application/json',
    content: JSON.stringify(value),
  };
}

export function createErrorReply(status: number, error: string): HttpReply {
  return createJsonReply({error}, status);
}
