import {formatMetricValue} from '../metrics/formatMetricValue';
import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import {formatReadingAge} from './formatReadingAge';
import {getShownMetrics} from './getShownMetrics';
import type {WidgetContext} from './WidgetContext';
import type {OverviewRow, WidgetBody} from './WidgetModel';
import {METRIC_SETTING_IDS} from './widgetSettings';

const ACCENT_COLOR = '#0091FF';

export function createOverviewBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;

  const rows = getShownMetrics(context)
    .slice(0, METRIC_SETTING_IDS.overview.length)
    .flatMap((metric): OverviewRow[] => {
      const reading = snapshot.getReading(metric);
      if (!reading) {
        return [];
      }

      return [
        {
          ...createHeading(metric, localizer),
          caption: formatReadingAge(metric, reading, localizer),
          quantities: formatMetricValue(metric, reading.value, localizer),
        },
      ];
    });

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
