import type {IconName} from '../../protocol/catalog';
import {RING_IDS, type RingId} from '../../protocol/payload';
import {getRingPercent} from '../../protocol/rings';
import {createTypeMetric, type Metric} from './Metric';

export const RING_ICONS: Readonly<Record<RingId, IconName>> = {
  move: 'flame',
  exercise: 'timer',
  stand: 'person-standing',
};

export function getRingMetricId(ringId: RingId): string {
  return `activityRings_${ringId}`;
}

function createRingMetric(ringId: RingId): Metric {
  return {
    ...createTypeMetric('activityRings'),
    id: getRingMetricId(ringId),
    unitLabelId: 'percent',
    icon: RING_ICONS[ringId],
    getTitle: localizer => localizer.translate(`metrics.rings.${ringId}`),
    readValue: record =>
      record.type === 'activityRings'
        ? getRingPercent(record.details[ringId])
        : null,
  };
}

export const RING_METRICS: readonly Metric[] = [
  {
    ...createTypeMetric('activityRings'),
    getTitle: localizer => localizer.translate('metrics.rings.closed'),
  },
  ...RING_IDS.map(createRingMetric),
];
