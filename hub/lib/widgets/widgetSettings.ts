export const WIDGET_IDS = ['overview', 'value', 'sleep', 'activity'] as const;

export type WidgetId = (typeof WIDGET_IDS)[number];

/** The realtime event that makes open widgets request their content again. It carries no data. */
export const WIDGET_REFRESH_EVENT = 'refresh';

export const DEVICE_SETTING_ID = 'device';

/** Each widget's settings that select a metric. Users' dashboards store these ids. */
export const METRIC_SETTING_IDS: Readonly<Record<WidgetId, readonly string[]>> =
  {
    overview: ['metric1', 'metric2', 'metric3', 'metric4', 'metric5'],
    value: ['metric'],
    sleep: [],
    activity: [],
  };
