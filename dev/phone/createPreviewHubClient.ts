import axios from 'axios';

import {createAxiosHubClient} from '../../src/api/createAxiosHubClient';
import type {HubClient} from '../../src/api/HubClient';
import type {NetworkStatus} from '../../src/lib/services/AppServices';
import {TEST_HUB_ORIGIN} from '../hub/testSyncUrl';
import {HUB_PROXY_PATH} from '../session/serverPaths';

/** The real client, on a network in which only `TEST_HUB_ORIGIN` exists. */
export function createPreviewHubClient(
  networkStatus: NetworkStatus,
): HubClient {
  const axiosInstance = axios.create();

  axiosInstance.interceptors.request.use(async config => {
    const {origin, pathname, search} = new URL(axiosInstance.getUri(config));
    if (origin !== TEST_HUB_ORIGIN || !(await networkStatus.isConnected())) {
      throw new Error(`The origin ${origin} is unreachable`);
    }

    config.url = location.origin + HUB_PROXY_PATH + pathname + search;
    return config;
  });

  return createAxiosHubClient(axiosInstance);
}
