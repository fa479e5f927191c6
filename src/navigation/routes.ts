import type {NavigatorScreenParams} from '@react-navigation/native';

import type {SyncAttempt} from '../lib/sync/SyncAttempt';

export type TabParamList = {
  Home: undefined;
  Data: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Connect: undefined;
  ChooseData: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  ReplaceUrl: undefined;
  /** The attempt itself, because the log can drop it while the screen is open. */
  AttemptDetail: {attempt: SyncAttempt};
  Language: undefined;
  Troubleshooting: undefined;
  About: undefined;
};
