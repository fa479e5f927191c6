import {DRIVER_ID} from '../lib/device/deviceKeys';
import {ACTION_CARDS} from '../lib/flow/actionCards';
import {ALL_RINGS_OPTION_ID, CONDITION_CARDS} from '../lib/flow/conditionCards';
import {ANY_OPTION_ID, type ArgumentName} from '../lib/flow/FlowArguments';
import type {FlowCard, TokenName} from '../lib/flow/FlowCard';
import {TRIGGER_CARDS} from '../lib/flow/triggerCards';
import type {TextKey} from '../lib/text/Translate';
import {RING_IDS} from '../protocol/payload';
import {localizeKey} from './localizeText';

const DEVICE_ARGUMENT = {
  name: 'device',
  type: 'device',
  filter: `driver_id=${DRIVER_ID}`,
};

function createRingDropdown(firstId: string, firstTitleKey: TextKey) {
  const ringOptions = RING_IDS.map(id => ({
    id,
    title: localizeKey(`metrics.rings.${id}`),
  }));

  return {
    type: 'dropdown',
    values: [{id: firstId, title: localizeKey(firstTitleKey)}, ...ringOptions],
  };
}

const ARGUMENT_INPUTS = {
  activity: {type: 'autocomplete'},
  ageMinutes: {type: 'number', min: 1, step: 1},
  earliestTime: {type: 'time'},
  fallingMetric: {type: 'autocomplete'},
  heartRate: {type: 'number', min: 20, max: 250, step: 1},
  latestTime: {type: 'time'},
  metric: {type: 'autocomplete'},
  numericMetric: {type: 'autocomplete'},
  ring: createRingDropdown(ANY_OPTION_ID, 'flow.options.anyRing'),
  rings: createRingDropdown(ALL_RINGS_OPTION_ID, 'flow.options.allRings'),
  silenceHours: {type: 'number', min: 1, step: 1},
  sleepHours: {type: 'number', min: 0, max: 24, step: 0.25},
  steps: {type: 'number', min: 1, step: 1},
  threshold: {type: 'number', step: 0.001},
} satisfies Record<ArgumentName, object>;

function createCard({id, argumentNames, tokenTypes}: FlowCard) {
  const args = argumentNames.map(name => ({
    name,
    title: localizeKey(`flow.arguments.${name}`),
    ...ARGUMENT_INPUTS[name],
  }));
  const tokens =
    tokenTypes &&
    Object.entries(tokenTypes).map(([name, type]) => ({
      name,
      type,
      title: localizeKey(`flow.tokens.${name as TokenName}`),
    }));

  // Only a card with arguments has this text.
  const titleFormatted =
    args.length > 0
      ? localizeKey(`flow.cards.${id}.titleFormatted` as TextKey)
      : undefined;

  return {
    id,
    title: localizeKey(`flow.cards.${id}.title`),
    titleFormatted,
    hint: localizeKey(`flow.cards.${id}.hint`),
    platforms: ['local', 'cloud'],
    args: [DEVICE_ARGUMENT, ...args],
    tokens,
  };
}

export function createFlowCards() {
  return {
    triggers: TRIGGER_CARDS.map(createCard),
    conditions: CONDITION_CARDS.map(createCard),
    actions: ACTION_CARDS.map(createCard),
  };
}
