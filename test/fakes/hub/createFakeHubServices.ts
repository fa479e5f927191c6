import type {HubServices} from '../../../hub/lib/HubServices';
import {APP_ID} from '../../../hub/manifest/appId';
import {createTranslator} from '../../../hub/manifest/createTranslator';
import type {Clock} from '../../../protocol/Clock';
import type {Language} from '../../../protocol/languages';
import {FakeFlow} from './FakeFlow';
import {FakeProPlatform} from './FakeProPlatform';

export interface FakeHubOptions {
  clock: Clock;
  platform?: HubServices['platform'];
  language?: Language;
}

export interface FakeHubServices extends HubServices {
  flow: FakeFlow;
  loggedErrors: string[];
}

export function createFakeHubServices({
  clock,
  platform = new FakeProPlatform(),
  language = 'en',
}: FakeHubOptions): FakeHubServices {
  const loggedErrors: string[] = [];

  return {
    appId: APP_ID,
    language,
    platform,
    clock,
    flow: new FakeFlow(clock),
    translate: createTranslator(language),
    getHomeyId: async () => 'fake-homey-id',
    logError: (message, error) =>
      loggedErrors.push(
        error instanceof Error ? `${message}: ${error.message}` : message,
      ),
    loggedErrors,
  };
}
