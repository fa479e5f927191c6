import {searchMetrics} from '../flow/autocomplete';
import type {HubApp} from '../HubApp';
import type {AutocompleteListener, DashboardServices} from '../HubServices';
import {filterOptions} from '../text/filterOptions';
import {
  DEVICE_SETTING_ID,
  METRIC_SETTING_IDS,
  WIDGET_IDS,
} from './widgetSettings';

/** The device is an autocomplete setting, because the ids of Homey's device picker cannot be mapped to a device. */
export function registerWidgetSettings(
  dashboards: DashboardServices,
  app: HubApp,
): void {
  const listDevices: AutocompleteListener = query =>
    filterOptions(
      [...app.getDevices()].map(([id, device]) => ({
        id,
        name: device.getName(),
      })),
      query,
    );
  const listMetrics: AutocompleteListener = (query, deviceId) =>
    searchMetrics(query, app.localizer, app.getSnapshot(deviceId));

  for (const widgetId of WIDGET_IDS) {
    dashboards.registerAutocompleteListener(
      widgetId,
      DEVICE_SETTING_ID,
      listDevices,
    );
    for (const settingId of METRIC_SETTING_IDS[widgetId]) {
      dashboards.registerAutocompleteListener(widgetId, settingId, listMetrics);
    }
  }
}
