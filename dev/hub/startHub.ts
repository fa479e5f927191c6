import {parseArgs} from 'node:util';

import {startStandInHub} from './startStandInHub';
import {TEST_SYNC_TOKEN} from './testSyncUrl';

const MAX_PORT = 65_535;

/** Prints the sync URL, and then one JSON line for each fired Flow. */
async function startHub(): Promise<void> {
  const {values} = parseArgs({options: {port: {type: 'string', default: '0'}}});
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > MAX_PORT) {
    throw new Error(
      `--port must be an integer from 0 to ${MAX_PORT}, but is "${values.port}"`,
    );
  }

  const hub = await startStandInHub({port, token: TEST_SYNC_TOKEN});
  console.log(hub.syncUrl);
  hub.onFlowFired(flow => console.log(JSON.stringify(flow)));
}

startHub().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
