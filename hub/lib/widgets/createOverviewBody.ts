import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import {createValueSummary} from './createValueSummary';
import {getShownMetrics} from './getShownMetrics';
import type {WidgetContext} from './WidgetContext';
import type {WidgetBody} from './WidgetModel';
import {METRIC_SETTING_IDS} from './widgetSettings';

const ACCENT_COLOR = '#0091FF';

export function createOverviewBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;

  const rows = getShownMetrics(context)
    .slice(0, METRIC_SETTING_IDS.overview.length)
    .filter(metric => snapshot.isShared(metric))
    .map(metric => ({
      ...createHeading(metric, localizer),
      ...createValueSummary(metric, context),
    }));

  return {
    heading: {
      title: localizer.translate('widgets.names.overview'),
      icon: 'heart-pulse',
      color: ACCENT_COLOR,
    },
    content:
      rows.length > 0 ? {kind: 'overview', rows} : createNoDataContent(context),
  };
}
