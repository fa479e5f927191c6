import axios from 'axios';

import {DATA_TYPES} from '../../protocol/catalog';
import {MINUTE_MS} from '../../protocol/durations';
import {createAxiosHubClient} from '../../src/api/createAxiosHubClient';
import type {Interval} from '../../src/lib/time/intervals';
import {formatLocalTimestamp} from '../../src/lib/time/localTime';
import type {AppStore} from '../../src/store/createAppStore';
import {startApp} from '../../src/store/startApp';
import {completeSetup} from '../../src/store/thunks/completeSetup';
import {requestSync} from '../../src/store/thunks/requestSync';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {flushPromises} from '../../test/fakes/FakeClock';
import {HealthEntryQueue} from '../health/HealthEntryQueue';
import type {FiredFlow} from '../hub/standInApi';
import {startStandInHub} from '../hub/startStandInHub';
import type {LoadedExport} from './loadExport';

type ReplayEvent = {timestamp: string; payload: unknown} | FiredFlow;

function* generateSyncTimes(
  periods: Interval[],
  intervalMs: number,
): Generator<number> {
  for (const {startMs, endMs} of periods) {
    for (let timeMs = startMs; timeMs < endMs; timeMs += intervalMs) {
      yield timeMs;
    }
    yield endMs;
  }
}

/** Starts the app in the background, where it syncs only on request, with every type shared. */
async function startConnectedApp(
  services: FakeServices,
  syncUrl: string,
): Promise<AppStore> {
  // A proxy from the environment would receive the export's health data.
  const hubClient = createAxiosHubClient(axios.create({proxy: false}));

  services.appState.setActive(false);
  const {store} = startApp({...services, hubClient});
  await flushPromises();

  // Connect would refuse the stand-in hub's http URL.
  await services.keychain.setSyncUrl(syncUrl);
  await store.dispatch(enableTypes(DATA_TYPES.map(({typeId}) => typeId)));
  await store.dispatch(completeSetup());

  return store;
}

/** Runs interval syncs against the stand-in hub, and reports each request and each fired Flow. */
export async function runReplay(
  {entries, periods}: LoadedExport,
  intervalMinutes: number,
  reportEvent: (event: ReplayEvent) => void,
): Promise<void> {
  const services = createFakeServices(periods[0]?.startMs);
  const queue = new HealthEntryQueue(services.healthSource);
  queue.enqueueEntries(entries);

  const hub = await startStandInHub({clock: services.clock});
  hub.onRequest(({timestamp, body}) => reportEvent({timestamp, payload: body}));
  hub.onFlowFired(reportEvent);

  try {
    const store = await startConnectedApp(services, hub.syncUrl);

    for (const timeMs of generateSyncTimes(
      periods,
      intervalMinutes * MINUTE_MS,
    )) {
      services.clock.setTime(timeMs);
      queue.saveDueEntries(timeMs);

      const attempt = await store.dispatch(requestSync('interval'));
      await hub.waitUntilIdle();

      if (attempt?.result !== 'ok' || attempt.readFailures.length > 0) {
        throw new Error(
          `The sync at ${formatLocalTimestamp(timeMs)} failed: ${JSON.stringify(attempt)}`,
        );
      }
    }
  } finally {
    await hub.close();
  }
}
