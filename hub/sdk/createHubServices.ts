import type Homey from 'homey';

import type {HubServices} from '../lib/HubServices';
import {isLanguage} from '../protocol/languages';
import {createFlowServices} from './createFlowServices';
import {createPlatform} from './createPlatform';

export function createHubServices(app: Homey.App): HubServices {
  const {homey} = app;
  const languageCode = homey.i18n.getLanguage();

  return {
    appId: app.id,
    language: isLanguage(languageCode) ? languageCode : 'en',
    platform: createPlatform(homey),
    flow: createFlowServices(homey),
    clock: {
      getNowMs: () => Date.now(),
      // Homey Cloud shares one process between users, and ends only its own timers with an app.
      startTimer(delayMs, callback) {
        const timer = homey.setTimeout(callback, delayMs);
        return () => homey.clearTimeout(timer);
      },
    },
    translate: (key, tags) => homey.__(key, tags),
    getHomeyId: () => homey.cloud.getHomeyId(),
    logError: (message, error = '') => app.error(message, error),
  };
}
