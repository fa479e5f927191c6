import type {TypeId} from '../../protocol/catalog';
import {MINUTE_MS} from '../../protocol/durations';
import {RING_IDS} from '../../protocol/payload';
import {isRingClosed} from '../../protocol/rings';
import {isEmptyTotal, readNumber} from '../metrics/Metric';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import {isToday} from '../state/phoneTime';
import type {FlowArguments} from './FlowArguments';
import type {ConditionCard} from './FlowCard';

export const ALL_RINGS_OPTION_ID = 'all';

function getSelectedNumber(
  flowArguments: FlowArguments,
  snapshot: HealthSnapshot,
): number | null {
  const metric = flowArguments.getMetric('numericMetric');
  return readNumber(metric, snapshot.getRecord(metric.typeId));
}

function hasEndedToday(typeId: TypeId, snapshot: HealthSnapshot): boolean {
  const record = snapshot.getRecord(typeId);
  return record !== null && isToday(record.end, snapshot.time);
}

/** A condition on a value that the hub does not have is false. */
export const CONDITION_CARDS: readonly ConditionCard[] = [
  {
    id: 'value_is_above',
    argumentNames: ['numericMetric', 'threshold'],
    isMet(flowArguments, snapshot) {
      const value = getSelectedNumber(flowArguments, snapshot);
      return value !== null && value > flowArguments.getNumber('threshold');
    },
  },
  {
    id: 'value_is_below',
    argumentNames: ['numericMetric', 'threshold'],
    isMet(flowArguments, snapshot) {
      const value = getSelectedNumber(flowArguments, snapshot);
      return value !== null && value < flowArguments.getNumber('threshold');
    },
  },
  {
    id: 'value_is_recent',
    argumentNames: ['metric', 'ageMinutes'],
    isMet(flowArguments, snapshot) {
      const metric = flowArguments.getMetric('metric');
      const reading = snapshot.getReading(metric);
      const maxAgeMs = flowArguments.getNumber('ageMinutes') * MINUTE_MS;
      return (
        reading !== null &&
        !isEmptyTotal(metric, reading.value) &&
        reading.ageMs < maxAgeMs
      );
    },
  },
  {
    id: 'slept_less_than',
    argumentNames: ['sleepHours'],
    isMet(flowArguments, snapshot) {
      const summary = snapshot.getSleepSummary();
      return (
        summary !== null &&
        isToday(summary.wakeTime, snapshot.time) &&
        summary.asleepMinutes < flowArguments.getHoursAsMinutes('sleepHours')
      );
    },
  },
  {
    id: 'woke_up_today',
    argumentNames: [],
    isMet: (_, snapshot) => hasEndedToday('sleep', snapshot),
  },
  {
    id: 'worked_out_today',
    argumentNames: [],
    isMet: (_, snapshot) => hasEndedToday('workout', snapshot),
  },
  {
    id: 'rings_are_closed',
    argumentNames: ['rings'],
    isMet(flowArguments, snapshot) {
      const rings = snapshot.getRings();
      const optionId = flowArguments.getDropdownId('rings');
      const ringIds = RING_IDS.filter(ringId =>
        [ALL_RINGS_OPTION_ID, ringId].includes(optionId),
      );

      return (
        rings !== null &&
        ringIds.every(ringId => isRingClosed(rings.details[ringId]))
      );
    },
  },
];
