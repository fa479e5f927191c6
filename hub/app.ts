import Homey from 'homey';

import {HubApp} from './lib/HubApp';
import {createHubServices} from './sdk/createHubServices';

class PulsehausApp extends Homey.App {
  hubApp?: HubApp;

  override async onInit(): Promise<void> {
    this.hubApp = new HubApp(createHubServices(this));
    await this.hubApp.start();
  }

  override async onUninit(): Promise<void> {
    await this.hubApp?.stop();
  }
}

export = PulsehausApp;
