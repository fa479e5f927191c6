import {rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {STAND_IN_PATH_PREFIX} from './hub/standInApi';
import {startStandInHub} from './hub/startStandInHub';
import {TEST_SYNC_TOKEN, TEST_SYNC_URL} from './hub/testSyncUrl';
import {parsePort} from './parsePort';
import {createSessionPlugin} from './session/createSessionPlugin';
import {OffsetClock} from './session/OffsetClock';
import {HUB_PROXY_PATH} from './session/serverPaths';

/** Returns a directory for this process alone, which is removed when it exits. */
function reserveCacheDirectory(): string {
  const directory = path.join(
    __dirname,
    `../node_modules/.vite/process-${process.pid}`,
  );
  process.on('exit', () => rmSync(directory, {recursive: true, force: true}));
  return directory;
}

/**
 * Starts the stand-in hub and the preview, which reaches the hub through a proxy. With `--isolated`,
 * neither a file change nor an outdated dependency cache reloads the page.
 */
async function startDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '5173'},
      isolated: {type: 'boolean'},
    },
  });
  const port = parsePort(values.port);

  const hubClock = new OffsetClock(0);
  const hub = await startStandInHub({clock: hubClock, token: TEST_SYNC_TOKEN});

  // Vite is an ES module, and this file runs as CommonJS.
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    cacheDir: values.isolated ? reserveCacheDirectory() : undefined,
    plugins: [createSessionPlugin(hub, hubClock)],
    server: {
      port,
      proxy: {
        [STAND_IN_PATH_PREFIX]: hub.origin,
        [HUB_PROXY_PATH]: {
          target: hub.origin,
          rewrite: url => url.slice(HUB_PROXY_PATH.length),
        },
      },
      watch: {ignored: values.isolated ? () => true : []},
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
