import {
  DEVICE_SETTING_ID,
  METRIC_SETTING_IDS,
  WIDGET_IDS,
  type WidgetId,
} from '../lib/widgets/widgetSettings';
import {formatNumber} from '../protocol/quantities';
import {localizeKey, localizeText} from './localizeText';

function createMetricTitle(settingIndex: number, settingCount: number) {
  if (settingCount === 1) {
    return localizeKey('widgets.settings.metric');
  }

  return localizeText(localizer =>
    localizer.translate('widgets.settings.numberedMetric', {
      number: formatNumber(localizer, settingIndex + 1),
    }),
  );
}

function createWidget(widgetId: WidgetId) {
  const deviceSetting = {
    id: DEVICE_SETTING_ID,
    type: 'autocomplete',
    title: localizeKey('widgets.settings.device'),
  };
  const metricSettings = METRIC_SETTING_IDS[widgetId].map((id, index, ids) => ({
    id,
    type: 'autocomplete',
    title: createMetricTitle(index, ids.length),
  }));

  return {
    id: widgetId,
    name: localizeKey(`widgets.names.${widgetId}`),
    settings: [deviceSetting, ...metricSettings],
    api: {getModel: {method: 'GET', path: '/'}},
  };
}

export function createWidgets() {
  return Object.fromEntries(WIDGET_IDS.map(id => [id, createWidget(id)]));
}
