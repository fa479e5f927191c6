import {URL} from 'whatwg-url-minimum';

export const MAX_SYNC_URL_LENGTH = 2048;

/** Zero-width characters and direction marks, which copying from rich or right-to-left text adds. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

/** The WHATWG parser also accepts `https:host` and `https:///path`, whose host is a guess. */
const SCHEME_AND_HOST_PREFIX = /^[a-z][a-z\d+.-]*:\/\/[^/\\]/i;

export type SyncUrlErrorCode =
  | 'empty'
  | 'tooLong'
  | 'invalidFormat'
  | 'notHttps'
  | 'containsWhitespace'
  | 'containsCredentials'
  | 'missingPath';

export type SyncUrlValidation =
  {isValid: true; url: string} | {isValid: false; errorCode: SyncUrlErrorCode};

/** Checks pasted text. A valid result holds the URL with a lower-case scheme and host. */
export function validateSyncUrl(input: string): SyncUrlValidation {
  const text = input.replace(INVISIBLE_CHARACTERS, '').trim();
  if (text === '') {
    return {isValid: false, errorCode: 'empty'};
  }
  if (text.length > MAX_SYNC_URL_LENGTH) {
    return {isValid: false, errorCode: 'tooLong'};
  }

  const url = URL.parse(text);
  if (!url || !SCHEME_AND_HOST_PREFIX.test(text)) {
    return {isValid: false, errorCode: 'invalidFormat'};
  }
  if (url.protocol !== 'https:') {
    return {isValid: false, errorCode: 'notHttps'};
  }
  if (/\s/.test(text)) {
    return {isValid: false, errorCode: 'containsWhitespace'};
  }
  if (url.username !== '' || url.password !== '') {
    return {isValid: false, errorCode: 'containsCredentials'};
  }
  if (url.pathname === '/') {
    return {isValid: false, errorCode: 'missingPath'};
  }

  return {isValid: true, url: url.href};
}
