import {parseArgs} from 'node:util';

import {parsePort} from '../parsePort';
import {startStandInHub} from './startStandInHub';
import {TEST_SYNC_TOKEN} from './testSyncUrl';

/** Prints the sync URL, and then one JSON line for each fired Flow. */
async function startHub(): Promise<void> {
  const {values} = parseArgs({options: {port: {type: 'string', default: '0'}}});
  const port = parsePort(values.port);

  const hub = await startStandInHub({port, token: TEST_SYNC_TOKEN});
  console.log(hub.syncUrl);
  hub.onFlowFired(flow => console.log(JSON.stringify(flow)));
}

startHub().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
