import type {SleepSummary} from '../../protocol/payload';
import {formatDuration, joinQuantityParts} from '../../protocol/quantities';
import type {WakeUp} from '../state/HubState';
import {getTimeOfDay} from '../state/phoneTime';
import type {Localizer} from '../text/Localizer';
import type {FlowArguments} from './FlowArguments';
import {defineTriggerCard} from './FlowCard';

const SLEEP_TOKEN_TYPES = {
  asleepText: 'string',
  asleepMinutes: 'number',
  inBedMinutes: 'number',
  awakeMinutes: 'number',
  deepMinutes: 'number',
  coreMinutes: 'number',
  remMinutes: 'number',
  bedtime: 'string',
  wakeTime: 'string',
} as const;

function createSleepTokens(summary: SleepSummary, localizer: Localizer) {
  return {
    asleepText: joinQuantityParts(
      formatDuration(localizer, summary.asleepMinutes),
    ),
    asleepMinutes: summary.asleepMinutes,
    inBedMinutes: summary.inBedMinutes,
    awakeMinutes: summary.awakeMinutes,
    deepMinutes: summary.stages.deep,
    coreMinutes: summary.stages.core,
    remMinutes: summary.stages.rem,
    bedtime: localizer.formatTimestamp(summary.bedtime, 'time'),
    wakeTime: localizer.formatTimestamp(summary.wakeTime, 'time'),
  };
}

function meetsArguments(wakeUp: WakeUp, flowArguments: FlowArguments): boolean {
  const time = getTimeOfDay(wakeUp.wakeTime);
  const earliestTime = flowArguments.getTimeOfDay('earliestTime');
  const latestTime = flowArguments.getTimeOfDay('latestTime');

  const spansMidnight = earliestTime > latestTime;
  const isInWindow = spansMidnight
    ? time >= earliestTime || time <= latestTime
    : time >= earliestTime && time <= latestTime;

  return (
    isInWindow &&
    wakeUp.asleepMinutes >= flowArguments.getHoursAsMinutes('sleepHours')
  );
}

export const SLEEP_TRIGGERS = [
  defineTriggerCard({
    id: 'sleep_ended',
    argumentNames: ['earliestTime', 'latestTime', 'sleepHours'],
    tokenTypes: SLEEP_TOKEN_TYPES,
    selectEvent: event => (event.kind === 'wokeUp' ? event : null),
    createTokens: ({summary}, {localizer}) =>
      createSleepTokens(summary, localizer),
    matchesFlow: ({summary, earlierWakeUps}, flowArguments) =>
      meetsArguments(summary, flowArguments) &&
      !earlierWakeUps.some(wakeUp => meetsArguments(wakeUp, flowArguments)),
  }),

  defineTriggerCard({
    id: 'sleep_updated',
    argumentNames: [],
    tokenTypes: SLEEP_TOKEN_TYPES,
    selectEvent: event => (event.kind === 'sleepUpdated' ? event : null),
    createTokens: ({summary}, {localizer}) =>
      createSleepTokens(summary, localizer),
  }),
];
