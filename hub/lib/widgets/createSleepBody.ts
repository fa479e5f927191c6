import {SLEEP_STAGE_COLORS} from '../../protocol/dataColors';
import {SLEEP_STAGES} from '../../protocol/payload';
import {formatDuration, joinQuantityParts} from '../../protocol/quantities';
import {getMetric} from '../metrics';
import {isToday} from '../state/phoneTime';
import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import {createWeekChart} from './createWeekChart';
import type {WidgetContext} from './WidgetContext';
import type {WidgetBody} from './WidgetModel';

export function createSleepBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;
  const {translate, labels} = localizer;
  const metric = getMetric('sleep');
  const summary = snapshot.getSleepSummary();

  const isLastNight = summary && isToday(summary.wakeTime, snapshot.time);
  const heading = {
    ...createHeading(metric, localizer),
    title: translate(isLastNight ? 'widgets.lastNight' : 'widgets.names.sleep'),
  };
  if (!summary) {
    return {heading, content: createNoDataContent(context, metric)};
  }

  const formatMinutes = (minutes: number) =>
    joinQuantityParts(formatDuration(localizer, minutes));
  const timeRange = [summary.bedtime, summary.wakeTime]
    .map(timestamp => localizer.formatTimestamp(timestamp, 'time'))
    .join(' – ');
  const age = localizer.formatAge(snapshot.getAgeMs(summary.wakeTime));

  const stages = SLEEP_STAGES.map(stage => ({
    name: labels.getSleepStageName(stage),
    color: SLEEP_STAGE_COLORS[stage],
    minutes: summary.stages[stage],
    duration: formatMinutes(summary.stages[stage]),
  })).filter(({minutes}) => minutes > 0);

  const details = [
    {
      name: translate('widgets.inBed'),
      duration:
        summary.inBedMinutes > 0
          ? formatMinutes(summary.inBedMinutes)
          : translate('widgets.notRecorded'),
    },
    {
      name: translate('widgets.awake'),
      duration: formatMinutes(summary.awakeMinutes),
    },
  ];

  return {
    heading,
    content: {
      kind: 'sleep',
      quantities: formatDuration(localizer, summary.asleepMinutes),
      caption: isLastNight ? timeRange : `${timeRange} (${age})`,
      stages,
      details,
      chart: createWeekChart(metric, context),
    },
  };
}
