import {DATA_SCENARIOS} from './data';
import {HISTORY_SCENARIOS} from './history';
import {HOME_SCENARIOS} from './home';
import {SETTINGS_SCENARIOS} from './settings';
import {SETUP_SCENARIOS} from './setup';

export const SCENARIOS = {
  ...SETUP_SCENARIOS,
  ...DATA_SCENARIOS,
  ...HOME_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
