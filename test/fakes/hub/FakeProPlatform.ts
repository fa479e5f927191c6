import type {
  AutocompleteListener,
  DashboardServices,
  ProPlatform,
} from '../../../hub/lib/HubServices';

export class FakeProPlatform implements ProPlatform {
  readonly kind = 'pro';
  localAddress = '192.168.1.100:80';
  widgetRefreshCount = 0;
  /** By `<widget id>.<setting id>`. */
  readonly settingListeners = new Map<string, AutocompleteListener>();

  readonly dashboards: DashboardServices = {
    registerAutocompleteListener: (widgetId, settingId, listener) => {
      this.settingListeners.set(`${widgetId}.${settingId}`, listener);
    },
    refreshWidgets: async () => {
      this.widgetRefreshCount += 1;
    },
  };

  async getLocalAddress(): Promise<string> {
    return this.localAddress;
  }
}
