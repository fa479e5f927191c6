import Homey from 'homey';

import type {
  DashboardServices,
  HubServices,
  WebhookServices,
} from '../lib/HubServices';
import {
  DEVICE_SETTING_ID,
  WIDGET_REFRESH_EVENT,
} from '../lib/widgets/widgetSettings';
import type {HomeyInstance} from './getHubApp';

function createDashboardServices(homey: HomeyInstance): DashboardServices {
  return {
    registerAutocompleteListener(widgetId, settingId, listener) {
      homey.dashboards
        .getWidget(widgetId)
        .registerSettingAutocompleteListener(
          settingId,
          async (query, settings: Record<string, {id?: string} | null>) =>
            listener(query, settings[DEVICE_SETTING_ID]?.id ?? null),
        );
    },

    async refreshWidgets() {
      await homey.api.realtime(WIDGET_REFRESH_EVENT, null);
    },
  };
}

function createWebhookServices(homey: HomeyInstance): WebhookServices | null {
  const environment = Homey.env as Partial<Record<string, string>>;
  const {WEBHOOK_ID: id, WEBHOOK_SECRET: secret} = environment;
  if (!id || !secret) {
    return null;
  }

  return {
    id,
    async register(listener) {
      const webhook = await homey.cloud.createWebhook(id, secret, {});
      webhook.on('message', listener);

      return async () => {
        await webhook.unregister();
      };
    },
  };
}

export function createPlatform(homey: HomeyInstance): HubServices['platform'] {
  if (homey.platform === 'cloud') {
    return {kind: 'cloud', webhook: createWebhookServices(homey)};
  }

  return {
    kind: 'pro',
    dashboards: createDashboardServices(homey),
    getLocalAddress: () => homey.cloud.getLocalAddress(),
  };
}
