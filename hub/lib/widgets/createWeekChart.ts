import {formatCompactDuration, formatNumber} from '../../protocol/quantities';
import type {Metric} from '../metrics/Metric';
import type {WidgetContext} from './WidgetContext';
import type {WeekChart} from './WidgetModel';

/** Returns null if `metric` has no value in the last seven days. */
export function createWeekChart(
  metric: Metric,
  {snapshot, localizer}: WidgetContext,
): WeekChart | null {
  const history = snapshot.getHistory(metric.id);
  const values = history.map(day => day.value).filter(value => value !== null);
  if (values.length === 0) {
    return null;
  }

  const isSleep = metric.typeId === 'sleep';
  const formatLabel = (value: number) =>
    isSleep
      ? formatCompactDuration(localizer, value)
      : formatNumber(localizer, value);

  const style = metric.isDailyTotal || isSleep ? 'bars' : 'line';
  const lowest = style === 'bars' ? 0 : Math.min(...values);
  const range = Math.max(...values) - lowest;
  const constantFraction = style === 'bars' ? 0 : 0.5;
  const getFraction = (value: number) =>
    range > 0 ? (value - lowest) / range : constantFraction;

  return {
    style,
    days: history.map(({date, value}) => ({
      weekday: localizer.formatWeekday(date),
      label: value === null ? '' : formatLabel(value),
      fraction: value === null ? null : getFraction(value),
    })),
  };
}
