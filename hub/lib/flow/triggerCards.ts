import {ACTIVITY_TRIGGERS} from './activityTriggers';
import type {TriggerCard} from './FlowCard';
import {SILENCE_TRIGGERS} from './silenceTriggers';
import {SLEEP_TRIGGERS} from './sleepTriggers';
import {VALUE_TRIGGERS} from './valueTriggers';

export const TRIGGER_CARDS: readonly TriggerCard[] = [
  ...SLEEP_TRIGGERS,
  ...ACTIVITY_TRIGGERS,
  ...VALUE_TRIGGERS,
  ...SILENCE_TRIGGERS,
];
