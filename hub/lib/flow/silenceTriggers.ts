import {defineTriggerCard} from './FlowCard';
import {reachesGoal} from './thresholds';

export const SILENCE_TRIGGERS = [
  defineTriggerCard({
    id: 'data_stopped',
    argumentNames: ['silenceHours'],
    tokenTypes: {silenceHours: 'number'},
    selectEvent: event => (event.kind === 'silenceGrew' ? event : null),
    createTokens: event => ({silenceHours: event.hours}),
    matchesFlow: (event, flowArguments) =>
      reachesGoal(
        {baseline: event.previousHours, value: event.hours},
        flowArguments.getNumber('silenceHours'),
      ),
  }),

  defineTriggerCard({
    id: 'data_resumed',
    argumentNames: ['silenceHours'],
    tokenTypes: {silenceHours: 'number'},
    selectEvent: event => (event.kind === 'dataResumed' ? event : null),
    createTokens: event => ({silenceHours: event.hours}),
    matchesFlow: (event, flowArguments) =>
      event.hours >= flowArguments.getNumber('silenceHours'),
  }),
];
