import type {Metric} from '../metrics/Metric';
import type {WidgetContext} from './WidgetContext';
import type {EmptyContent} from './WidgetModel';

/** Names the type to share if the widget is about one `metric`. */
export function createNoDataContent(
  {snapshot, localizer}: WidgetContext,
  metric?: Metric,
): EmptyContent {
  const {translate, labels} = localizer;

  if (snapshot.lastSyncAtMs === null) {
    return {
      kind: 'empty',
      message: translate('widgets.notConnected.message'),
      remedy: translate('widgets.notConnected.remedy'),
    };
  }

  return {
    kind: 'empty',
    message: translate('widgets.noData.message'),
    remedy: metric
      ? translate('widgets.noData.typeRemedy', {
          name: labels.getTypeName(metric.typeId),
        })
      : translate('widgets.noData.remedy'),
  };
}
