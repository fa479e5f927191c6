import {createHash, randomBytes, timingSafeEqual} from 'node:crypto';

const TOKEN_BYTES = 24;

export function createSyncToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Compares in constant time. Hashing gives both sides the equal length that this requires. */
export function isSameToken(left: string, right: string): boolean {
  return timingSafeEqual(hashToken(left), hashToken(right));
}
