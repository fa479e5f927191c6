import {getStoredState, type PersistedState, type Storage} from 'redux-persist';
import * as v from 'valibot';

/** All slices share one key, because AsyncStorage has no transaction over several. */
export const STATE_KEY = 'pulsehaus';

/** A change to the shape of a persisted slice raises this and adds a migration to `readStoredState`. */
export const STATE_FORMAT_VERSION = 1;

const sliceSchema = v.looseObject({});

const storedStateSchema = v.optional(
  v.object({
    _persist: v.object({
      version: v.literal(STATE_FORMAT_VERSION),
      rehydrated: v.boolean(),
    }),
    config: sliceSchema,
    selections: sliceSchema,
    syncProgress: sliceSchema,
    latestValues: sliceSchema,
    attempts: v.array(v.unknown()),
  }),
);

/**
 * Resolves undefined on a fresh install. Rejects if storage is inaccessible, or if the state is
 * damaged or has a newer format.
 */
export async function readStoredState(
  storage: Storage,
): Promise<PersistedState> {
  return v.parse(
    storedStateSchema,
    await getStoredState({key: STATE_KEY, storage}),
  );
}
