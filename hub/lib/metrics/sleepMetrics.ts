import {SLEEP_STAGES, type SleepSummary} from '../../protocol/payload';
import type {Texts} from '../text/Translate';
import {createTypeMetric, type Metric, type MetricValue} from './Metric';

function createSleepMetric(
  partName: keyof Texts['metrics']['sleep'],
  readPart: (summary: SleepSummary) => MetricValue | null,
  overrides: Partial<Metric> = {},
): Metric {
  return {
    ...createTypeMetric('sleep'),
    id: `sleep_${partName}`,
    getTitle: localizer => localizer.translate(`metrics.sleep.${partName}`),
    readValue: record =>
      record.type === 'sleep' ? readPart(record.details) : null,
    ...overrides,
  };
}

export const SLEEP_METRICS: readonly Metric[] = [
  createSleepMetric('asleep', summary => summary.asleepMinutes, {id: 'sleep'}),
  // In the payload, 0 means that no source recorded time in bed.
  createSleepMetric('inBed', summary => summary.inBedMinutes || null, {
    icon: 'bed',
  }),
  createSleepMetric('awake', summary => summary.awakeMinutes),
  createSleepMetric('bedtime', summary => summary.bedtime, {
    valueKind: 'time',
    unitLabelId: null,
    icon: 'bed',
  }),
  createSleepMetric('wakeTime', summary => summary.wakeTime, {
    valueKind: 'time',
    unitLabelId: null,
    icon: 'sun',
  }),
  ...SLEEP_STAGES.map(stage =>
    createSleepMetric(stage, summary => summary.stages[stage]),
  ),
];
