import {randomUUID} from 'node:crypto';

import {startApp} from '../../src/store/startApp';
import {completeSetup} from '../../src/store/thunks/completeSetup';
import {connectHub} from '../../src/store/thunks/connectHub';
import {requestSync} from '../../src/store/thunks/requestSync';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';

export const SYNC_TOKEN = randomUUID();
export const SYNC_URL = `https://homey.example/sync/${SYNC_TOKEN}`;

/** Starts the app without a component. The result holds the store and each service. */
export async function launchApp(services = createFakeServices()) {
  const {store} = startApp(services);
  await flushPromises();

  return {store, ...services};
}

/** Goes through setup with `typeIds`, and waits for the first sync. */
export async function launchConnectedApp(
  typeIds,
  services = createFakeServices(),
) {
  const app = await launchApp(services);
  await app.store.dispatch(connectHub(SYNC_URL));
  await app.store.dispatch(enableTypes(typeIds));
  await app.store.dispatch(completeSetup());
  await flushPromises();

  return app;
}

/** Creates the services of a new process on the same phone. */
export function createRelaunchServices({
  clock,
  healthSource,
  keychain,
  storage,
}) {
  return {
    ...createFakeServices(clock.getNowMs()),
    healthSource,
    keychain,
    storage,
  };
}

export function relaunchApp(app) {
  return launchApp(createRelaunchServices(app));
}

/** Runs a sync to its end. The clock advances one minute, which covers all timeouts and retries. */
export async function runSyncToEnd(app, trigger = 'manual') {
  const previousPayloadCount = app.hubClient.payloads.length;
  const attemptPromise = app.store.dispatch(requestSync(trigger));
  await app.clock.advanceTime(60_000);

  const attempt = await attemptPromise;
  const payloads = app.hubClient.payloads.slice(previousPayloadCount);
  return {attempt, payloads, payload: payloads[0]};
}

/** Returns the first payload of a phone that shares `typeId` and holds `samples`. */
export async function getFirstPayload(
  typeId,
  samples,
  services = createFakeServices(),
) {
  for (const sample of samples) {
    services.healthSource.addSample(typeId, sample);
  }

  const app = await launchConnectedApp([typeId], services);
  return app.hubClient.payloads[0];
}
