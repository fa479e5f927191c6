import fc from 'fast-check';

import {validateSyncUrl} from '../../src/api/validateSyncUrl';

const CLEAN_URL = 'https://homey.example/sync/aB3_-x';

describe('validateSyncUrl', () => {
  it.each([
    ['no change', CLEAN_URL],
    ['surrounding spaces', `  ${CLEAN_URL} `],
    ['surrounding line ends', `\n${CLEAN_URL}\r\n`],
    ['a no-break space and a byte order mark', `\uFEFF${CLEAN_URL}\u00A0`],
    ['direction marks', `\u202A${CLEAN_URL}\u202C\u200F`],
    ['an upper-case scheme and host', 'HTTPS://HOMEY.Example/sync/aB3_-x'],
    ['the default port', 'https://homey.example:443/sync/aB3_-x'],
  ])('returns the clean URL for input with %s', (_description, input) => {
    expect(validateSyncUrl(input)).toEqual({isValid: true, url: CLEAN_URL});
  });

  it.each([
    ['a port', 'https://homey.example:8443/sync/aB3'],
    ['a query', 'https://homey.example/webhook/5f?homey=6a&token=aB3%2B+='],
    ['an IPv6 host', 'https://[2001:db8::1]:8443/sync/aB3'],
  ])('keeps a URL with %s unchanged', (_description, url) => {
    expect(validateSyncUrl(url)).toEqual({isValid: true, url});
  });

  it.each([
    [' \n', 'empty'],
    ['http://homey.example/sync/aB3', 'notHttps'],
    ['HTTP://homey.example', 'notHttps'],
    ['ftp://homey.example/sync/aB3', 'notHttps'],
    ['not a url', 'invalidFormat'],
    ['homey.example/sync/aB3', 'invalidFormat'],
    ['homey.example:443/sync/aB3', 'invalidFormat'],
    ['https://', 'invalidFormat'],
    ['https:///sync/aB3', 'invalidFormat'],
    ['https://homey.example:99999/sync/aB3', 'invalidFormat'],
    ['https://homey.example', 'missingPath'],
    ['https://homey.example/?token=aB3', 'missingPath'],
    ['https://homey.example/sync/aB\n3', 'containsWhitespace'],
    ['https://homey.example/sync/aB3 thanks', 'containsWhitespace'],
    ['https://user:secret@homey.example/sync/aB3', 'containsCredentials'],
  ])('rejects %j as %s', (input, errorCode) => {
    expect(validateSyncUrl(input)).toEqual({isValid: false, errorCode});
  });

  it('accepts 2,048 characters after trimming', () => {
    expect(validateSyncUrl(` ${CLEAN_URL.padEnd(2048, 'a')} `).isValid).toBe(
      true,
    );
  });

  it('rejects 2,049 characters', () => {
    expect(validateSyncUrl(CLEAN_URL.padEnd(2049, 'a'))).toEqual({
      isValid: false,
      errorCode: 'tooLong',
    });
  });

  it('returns an error code or an HTTPS URL for any text', () => {
    const anyText = fc.string({unit: 'binary'});
    const prefix = fc.constantFrom(
      '',
      'https://',
      'https://[',
      'https://homey.example/',
    );

    fc.assert(
      fc.property(prefix, anyText, (prefixText, text) => {
        const validation = validateSyncUrl(prefixText + text);

        expect(validation.url ?? validation.errorCode).toMatch(
          /^https:\/\/\S+\/\S+$|^[a-zA-Z]+$/,
        );
      }),
      {numRuns: 2000, seed: 1},
    );
  });

  it('keeps any URL-safe token unchanged', () => {
    const token = fc.stringMatching(/^[\w~-]{1,200}$/);
    const whitespace = fc.stringMatching(/^[ \t\r\n]{0,3}$/);

    fc.assert(
      fc.property(token, whitespace, (tokenText, padding) => {
        const url = `https://homey.example/sync/${tokenText}?token=${tokenText}`;

        expect(validateSyncUrl(padding + url + padding)).toEqual({
          isValid: true,
          url,
        });
      }),
      {seed: 1},
    );
  });
});
