import path from 'node:path';
import {parseArgs} from 'node:util';

import {STAND_IN_PATH_PREFIX} from './hub/standInApi';
import {startStandInHub} from './hub/startStandInHub';
import {TEST_SYNC_TOKEN, TEST_SYNC_URL} from './hub/testSyncUrl';
import {parsePort} from './parsePort';
import {createSessionPlugin} from './session/createSessionPlugin';
import {OffsetClock} from './session/OffsetClock';
import {HUB_PROXY_PATH} from './session/serverPaths';
import {serveBundle, serveSources} from './viteServers';

/** Starts the stand-in hub and the preview, which reaches the hub through a proxy. */
async function startDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '5173'},
      bundle: {type: 'boolean'},
    },
  });
  const port = parsePort(values.port);

  const hubClock = new OffsetClock(0);
  const hub = await startStandInHub({clock: hubClock, token: TEST_SYNC_TOKEN});

  const servePages = values.bundle ? serveBundle : serveSources;
  const server = await servePages({
    configFile: path.join(__dirname, 'vite.config.mts'),
    plugins: [createSessionPlugin(hub, hubClock)],
    preview: {port},
    server: {
      port,
      proxy: {
        [STAND_IN_PATH_PREFIX]: hub.origin,
        [HUB_PROXY_PATH]: {
          target: hub.origin,
          rewrite: url => url.slice(HUB_PROXY_PATH.length),
        },
      },
    },
  });

  console.log(`Pulsehaus preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Test sync URL:     ${TEST_SYNC_URL}`);
}

startDevServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
