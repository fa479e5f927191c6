import {MINUTE_MS} from '../../protocol/durations';
import type {ActionCard} from './FlowCard';
import {createValueTokens, VALUE_TOKEN_TYPES} from './valueTokens';

export const ACTION_CARDS: readonly ActionCard[] = [
  {
    id: 'get_value',
    argumentNames: ['metric'],
    tokenTypes: {...VALUE_TOKEN_TYPES, ageMinutes: 'number'},
    runAction(flowArguments, {snapshot, localizer}) {
      const metric = flowArguments.getMetric('metric');
      const reading = snapshot.getReading(metric);
      if (!reading) {
        const name = metric.getTitle(localizer);
        const key = snapshot.isShared(metric)
          ? 'flow.notRecorded'
          : 'flow.noValue';
        throw new Error(localizer.translate(key, {name}));
      }

      return {
        ...createValueTokens(metric, reading.value, localizer),
        ageMinutes: Math.floor(reading.ageMs / MINUTE_MS),
      };
    },
  },
];
