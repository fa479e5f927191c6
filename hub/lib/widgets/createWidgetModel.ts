import {HOUR_MS} from '../../protocol/durations';
import type {HubApp} from '../HubApp';
import {getMetric} from '../metrics';
import type {Localizer} from '../text/Localizer';
import {createActivityBody} from './createActivityBody';
import {createOverviewBody} from './createOverviewBody';
import {createSleepBody} from './createSleepBody';
import {createValueBody} from './createValueBody';
import type {WidgetContext} from './WidgetContext';
import type {EmptyContent, WidgetBody, WidgetModel} from './WidgetModel';
import type {WidgetId} from './widgetSettings';

/** Longer than a night, during which a locked phone sends nothing. */
const STALE_AFTER_MS = 12 * HOUR_MS;

const BODY_FACTORIES: Record<WidgetId, (context: WidgetContext) => WidgetBody> =
  {
    overview: createOverviewBody,
    value: createValueBody,
    sleep: createSleepBody,
    activity: createActivityBody,
  };

/** A widget's settings, as the query parameters of its request. */
export interface WidgetQuery {
  /** If absent, the widget shows the first device. */
  deviceId?: string;
  /** Comma-separated. */
  metricIds?: string;
}

function createSyncStatus({
  snapshot: {silenceMs},
  localizer,
}: WidgetContext): WidgetModel['syncStatus'] {
  if (silenceMs === null) {
    return null;
  }

  const isStale = silenceMs >= STALE_AFTER_MS;
  const age = localizer.formatAge(silenceMs);

  return {
    text: localizer.translate('widgets.lastSync', {age}),
    staleRemedy: isStale ? localizer.translate('widgets.staleRemedy') : null,
  };
}

export function createWidgetModel(
  widgetId: WidgetId,
  query: WidgetQuery,
  app: Pick<HubApp, 'getDevices' | 'getSnapshot'>,
  localizer: Localizer,
): WidgetModel {
  const [firstDeviceId = ''] = app.getDevices().keys();
  const deviceId = query.deviceId || firstDeviceId;
  const device = app.getDevices().get(deviceId);
  const metricIds = query.metricIds ? query.metricIds.split(',') : [];

  const context = {
    snapshot: app.getSnapshot(deviceId),
    localizer,
    selectedMetrics: [...new Set(metricIds)].map(getMetric),
  };
  const {heading, content} = BODY_FACTORIES[widgetId](context);
  const noDeviceContent: EmptyContent = {
    kind: 'empty',
    message: localizer.translate('widgets.noDevice.message'),
    remedy: localizer.translate('widgets.noDevice.remedy'),
  };

  return {
    locale: localizer.viewLocale,
    deviceName: device?.getName() ?? '',
    syncStatus: createSyncStatus(context),
    heading,
    content: device ? content : noDeviceContent,
  };
}
