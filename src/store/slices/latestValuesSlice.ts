import {createSlice} from '@reduxjs/toolkit';

import type {TypeId} from '../../../protocol/catalog';
import type {SleepSummary, SyncValue} from '../../../protocol/payload';
import {disconnected, syncFinished, typesDisabled} from '../actions';

export type LatestValue = SyncValue & {sentAt: string};
export type LatestSleepSummary = SleepSummary & {sentAt: string};

/** What the hub last accepted of each enabled type. */
interface LatestValuesState {
  values: Partial<Record<TypeId, LatestValue>>;
  sleep: LatestSleepSummary | null;
}

const initialState: LatestValuesState = {values: {}, sleep: null};

function removeValues(
  state: LatestValuesState,
  typeIds: readonly TypeId[],
): void {
  for (const typeId of typeIds) {
    delete state.values[typeId];
  }
  if (typeIds.includes('sleep')) {
    state.sleep = null;
  }
}

export const latestValuesSlice = createSlice({
  name: 'latestValues',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(syncFinished, (state, {payload: {delivery}}) => {
        if (!delivery) {
          return;
        }
        const {readings, removedTypeIds, sentAt} = delivery;

        removeValues(state, removedTypeIds);
        for (const {typeId, values, sleep} of readings) {
          const latestValue = values.at(-1);
          if (latestValue) {
            state.values[typeId] = {...latestValue, sentAt};
          }
          if (sleep) {
            state.sleep = {...sleep, sentAt};
          }
        }
      })
      .addCase(typesDisabled, (state, action) =>
        removeValues(state, action.payload),
      )
      .addCase(disconnected, () => initialState);
  },
});
