import {RING_COLORS} from '../../protocol/dataColors';
import {RING_IDS, type Ring} from '../../protocol/payload';
import {formatNumber, type QuantityPart} from '../../protocol/quantities';
import {getRingPercent, getRingUnitLabelId} from '../../protocol/rings';
import {getMetric} from '../metrics';
import {RING_ICONS} from '../metrics/ringMetrics';
import type {Localizer} from '../text/Localizer';
import {createHeading} from './createHeading';
import {createNoDataContent} from './createNoDataContent';
import type {WidgetContext} from './WidgetContext';
import type {WidgetBody} from './WidgetModel';

function formatProgress(ring: Ring, localizer: Localizer): QuantityPart {
  const amount = formatNumber(localizer, Math.floor(ring.value));
  if (ring.goal === 0) {
    return {amount, unit: localizer.translate('widgets.paused')};
  }

  const goal = formatNumber(localizer, ring.goal);
  const unitLabelId = getRingUnitLabelId(ring);
  const unit = localizer.labels.getUnitLabel(unitLabelId, ring.goal);

  return {amount, unit: localizer.translate('widgets.ofGoal', {goal, unit})};
}

export function createActivityBody(context: WidgetContext): WidgetBody {
  const {snapshot, localizer} = context;
  const metric = getMetric('activityRings');
  const heading = {
    ...createHeading(metric, localizer),
    title: localizer.translate('widgets.names.activity'),
  };

  const record = snapshot.getRings();
  if (!record) {
    return {heading, content: createNoDataContent(context, metric)};
  }

  const closedCount = {
    amount: formatNumber(localizer, record.value),
    unit: localizer.translate('widgets.ofThreeClosed'),
  };
  const rings = RING_IDS.map(ringId => ({
    title: localizer.labels.getRingName(ringId),
    icon: RING_ICONS[ringId],
    color: RING_COLORS[ringId],
    percent: getRingPercent(record.details[ringId]),
    progress: formatProgress(record.details[ringId], localizer),
  }));

  return {
    heading,
    content: {kind: 'activity', quantities: [closedCount], rings},
  };
}
