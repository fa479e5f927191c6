import {combineReducers} from '@reduxjs/toolkit';

import {attemptsSlice} from './slices/attemptsSlice';
import {configSlice} from './slices/configSlice';
import {latestValuesSlice} from './slices/latestValuesSlice';
import {selectionsSlice} from './slices/selectionsSlice';
import {sessionSlice} from './slices/sessionSlice';
import {syncProgressSlice} from './slices/syncProgressSlice';

export const rootReducer = combineReducers({
  config: configSlice.reducer,
  selections: selectionsSlice.reducer,
  syncProgress: syncProgressSlice.reducer,
  latestValues: latestValuesSlice.reducer,
  attempts: attemptsSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
