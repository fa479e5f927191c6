import {getMetric} from '../metrics';
import {formatMetricValue} from '../metrics/formatMetricValue';
import {createWeekChart} from './createWeekChart';
import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import {formatReadingAge} from './formatReadingAge';
import {getShownMetrics} from './getShownMetrics';
import type {WidgetContext} from './WidgetContext';
import type {WidgetBody} from './WidgetModel';

export function createValueBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;
  const metric = getShownMetrics(context)[0] ?? getMetric('stepCount');
  const heading = createHeading(metric, localizer);

  const reading = snapshot.getReading(metric);
  const chart = createWeekChart(metric, context);
  if (!reading && !chart) {
    return {heading, content: createNoDataContent(context, metric)};
  }

  // A daily average has a week of history but no value until today's first sample.
  const summary = reading
    ? {
        quantities: formatMetricValue(metric, reading.value, localizer),
        caption: formatReadingAge(metric, reading, localizer),
      }
    : {
        quantities: [{amount: '–', unit: ''}],
        caption: localizer.translate('widgets.notRecorded'),
      };

  return {heading, content: {kind: 'value', ...summary, chart}};
}
