import type {HubEvent} from '../events/HubEvent';
import type {FlowTokens} from '../HubServices';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';
import type {Texts} from '../text/Translate';
import type {ArgumentName, FlowArguments} from './FlowArguments';

export type TokenName = keyof Texts['flow']['tokens'];

export interface FlowContext {
  snapshot: HealthSnapshot;
  localizer: Localizer;
}

/** What the manifest declares. Users' Flows store these ids and names, so they never change. */
export interface FlowCard {
  id: keyof Texts['flow']['cards'];
  argumentNames: readonly ArgumentName[];
  tokenTypes?: Partial<Record<TokenName, 'number' | 'string'>>;
}

export interface TriggerCard<
  Event extends HubEvent = HubEvent,
> extends FlowCard {
  /** The argument in which a Flow chooses the value that it watches, if the card has one. */
  metricArgumentName?: ArgumentName;
  /** Returns `event` if it concerns this card. */
  selectEvent(event: HubEvent): Event | null;
  createTokens(event: Event, context: FlowContext): FlowTokens;
  /** Whether `event` starts a Flow with these arguments. If absent, it starts every Flow. */
  matchesFlow?(event: Event, flowArguments: FlowArguments): boolean;
}

export interface ConditionCard extends FlowCard {
  isMet(flowArguments: FlowArguments, snapshot: HealthSnapshot): boolean;
}

export interface ActionCard extends FlowCard {
  runAction(flowArguments: FlowArguments, context: FlowContext): FlowTokens;
}

/** Infers the event type of the card's functions from its `selectEvent`. */
export function defineTriggerCard<Event extends HubEvent>(
  card: TriggerCard<Event>,
): TriggerCard {
  return card;
}
