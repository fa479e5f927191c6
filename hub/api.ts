import {DRIVER_ID} from './lib/device/deviceKeys';
import type {SyncReply} from './lib/HubApp';
import {getHubApp, type HomeyInstance} from './sdk/getHubApp';

interface SyncRouteRequest {
  homey: HomeyInstance;
  params: {token: string};
  body: unknown;
}

export = {
  async receiveSync({
    homey,
    params,
    body,
  }: SyncRouteRequest): Promise<SyncReply> {
    // During startup, a valid token must not be reported as unknown.
    const driver = homey.drivers.getDriver(DRIVER_ID);
    await driver.ready();
    await Promise.all(driver.getDevices().map(device => device.ready()));

    return getHubApp(homey).receiveRequest(params.token, body);
  },
};
