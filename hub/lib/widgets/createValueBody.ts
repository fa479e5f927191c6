import {getMetric} from '../metrics';
import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import {createValueSummary} from './createValueSummary';
import {createWeekChart} from './createWeekChart';
import {getShownMetrics} from './getShownMetrics';
import type {WidgetContext} from './WidgetContext';
import type {WidgetBody} from './WidgetModel';

export function createValueBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;
  const metric = getShownMetrics(context)[0] ?? getMetric('stepCount');
  const heading = createHeading(metric, localizer);

  if (!snapshot.isShared(metric)) {
    return {heading, content: createNoDataContent(context, metric)};
  }

  const summary = createValueSummary(metric, context);
  const chart = createWeekChart(metric, context);
  return {heading, content: {kind: 'value', ...summary, chart}};
}
