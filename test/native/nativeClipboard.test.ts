import {clipboardModule} from './support/nativeModules';

import {nativeClipboard} from '../../src/native/nativeClipboard';

it.each(['https://hub.test/sync/token', ''])(
  'returns the text "%s"',
  async expected => {
    clipboardModule.getString.mockResolvedValue(expected);

    await expect(nativeClipboard.getText()).resolves.toBe(expected);
  },
);
