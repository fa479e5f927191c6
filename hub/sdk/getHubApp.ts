import type Homey from 'homey';

import type PulsehausApp from '../app';
import type {HubApp} from '../lib/HubApp';

export type HomeyInstance = Homey.App['homey'];

export function getHubApp(homey: HomeyInstance): HubApp {
  const app: PulsehausApp = homey.app;
  if (!app.hubApp) {
    throw new Error('getHubApp was called before App.onInit');
  }
  return app.hubApp;
}
