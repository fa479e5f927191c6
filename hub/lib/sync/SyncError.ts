import {UNKNOWN_TOKEN_MESSAGE} from '../../protocol/payload';

const STATUS_CODES = {
  invalid_request: 400,
  [UNKNOWN_TOKEN_MESSAGE]: 404,
  outdated_request: 409,
  request_too_large: 413,
  state_unreadable: 503,
};

/** A refused request. Its message is sent to the client, so it holds no token and no health data. */
export class SyncError extends Error {
  readonly statusCode: number;

  constructor(code: keyof typeof STATUS_CODES, detail?: string) {
    super(detail ? `${code}: ${detail}` : code);
    this.statusCode = STATUS_CODES[code];
  }
}
