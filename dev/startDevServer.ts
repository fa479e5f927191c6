import path from 'node:path';
import {parseArgs} from 'node:util';

import {STAND_IN_PATH_PREFIX} from './hub/standInApi';
import {startStandInHub} from './hub/startStandInHub';
import {TEST_SYNC_TOKEN, TEST_SYNC_URL} from './hub/testSyncUrl';
import {parsePort} from './parsePort';
import {createSessionPlugin} from './session/createSessionPlugin';
import {OffsetClock} from './session/OffsetClock';

/** Starts the stand-in hub and the preview, which reaches the hub through a proxy. */
async function startDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '5173'},
      'no-watch': {type: 'boolean'},
    },
  });
  const port = parsePort(values.port);

  const hubClock = new OffsetClock(0);
  const hub = await startStandInHub({clock: hubClock, token: TEST_SYNC_TOKEN});

  // Vite is an ES module, and this file runs as CommonJS.
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    plugins: [createSessionPlugin(hub, hubClock)],
    server: {
      port,
      proxy: {'/api/': hub.origin, [STAND_IN_PATH_PREFIX]: hub.origin},
      watch: {ignored: values['no-watch'] ? () => true : []},
    },
  });
  await server.listen();

  console.log(`Pulsehaus preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Test sync URL:     ${TEST_SYNC_URL}`);
}

startDevServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
