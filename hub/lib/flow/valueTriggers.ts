import type {ThresholdEvent, ValueUpdatedEvent} from '../events/HubEvent';
import type {FlowTokens} from '../HubServices';
import {getMetric} from '../metrics';
import type {ArgumentName} from './FlowArguments';
import {
  defineTriggerCard,
  type FlowContext,
  type TriggerCard,
} from './FlowCard';
import {crossesThreshold, selectThresholdEvent} from './thresholds';
import {createValueTokens, VALUE_TOKEN_TYPES} from './valueTokens';

const EVENT_TOKEN_TYPES = {...VALUE_TOKEN_TYPES, time: 'string'} as const;

function createEventTokens(
  event: ThresholdEvent | ValueUpdatedEvent,
  {localizer}: FlowContext,
): FlowTokens {
  return {
    ...createValueTokens(getMetric(event.metricId), event.value, localizer),
    time: localizer.formatTimestamp(event.timestamp, 'time'),
  };
}

function createHeartRateCard(
  id: TriggerCard['id'],
  eventKind: ThresholdEvent['kind'],
): TriggerCard {
  return defineTriggerCard({
    id,
    argumentNames: ['heartRate'],
    tokenTypes: {heartRate: 'number', time: 'string'},
    selectEvent: event => selectThresholdEvent(event, eventKind, 'heartRate'),
    createTokens: (event, {localizer}) => ({
      heartRate: event.value,
      time: localizer.formatTimestamp(event.timestamp, 'time'),
    }),
    matchesFlow: (event, flowArguments) =>
      crossesThreshold(event, flowArguments.getNumber('heartRate')),
  });
}

function createThresholdCard(
  id: TriggerCard['id'],
  eventKind: ThresholdEvent['kind'],
  metricArgumentName: ArgumentName,
): TriggerCard {
  return defineTriggerCard<ThresholdEvent>({
    id,
    argumentNames: [metricArgumentName, 'threshold'],
    metricArgumentName,
    tokenTypes: EVENT_TOKEN_TYPES,
    selectEvent: event => (event.kind === eventKind ? event : null),
    createTokens: createEventTokens,
    matchesFlow: (event, flowArguments) =>
      event.metricId === flowArguments.getAutocompleteId(metricArgumentName) &&
      crossesThreshold(event, flowArguments.getNumber('threshold')),
  });
}

export const VALUE_TRIGGERS = [
  createHeartRateCard('heart_rate_above_threshold', 'valueRose'),
  createHeartRateCard('heart_rate_below_threshold', 'valueFell'),

  defineTriggerCard<ValueUpdatedEvent>({
    id: 'value_updated',
    argumentNames: ['metric'],
    metricArgumentName: 'metric',
    tokenTypes: EVENT_TOKEN_TYPES,
    selectEvent: event => (event.kind === 'valueUpdated' ? event : null),
    createTokens: createEventTokens,
    matchesFlow: (event, flowArguments) =>
      event.metricId === flowArguments.getAutocompleteId('metric'),
  }),

  createThresholdCard('value_above_threshold', 'valueRose', 'numericMetric'),
  createThresholdCard('value_below_threshold', 'valueFell', 'fallingMetric'),
];
