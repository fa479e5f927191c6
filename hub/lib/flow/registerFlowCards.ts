import type {FlowCardKind, FlowRunListener, FlowServices} from '../HubServices';
import type {HealthSnapshot} from '../state/HealthSnapshot';
import type {Localizer} from '../text/Localizer';
import {ACTION_CARDS} from './actionCards';
import {ARGUMENT_SEARCHES} from './autocomplete';
import {CONDITION_CARDS} from './conditionCards';
import {FlowArguments} from './FlowArguments';
import type {FlowCard} from './FlowCard';
import {TRIGGER_CARDS} from './triggerCards';

export function registerFlowCards(
  flow: FlowServices,
  localizer: Localizer,
  getSnapshot: (deviceId: string | null) => HealthSnapshot,
): void {
  function registerCard(
    kind: FlowCardKind,
    card: FlowCard,
    listener: FlowRunListener,
  ): void {
    flow.registerRunListener(kind, card.id, listener);

    for (const name of card.argumentNames) {
      const searchOptions = ARGUMENT_SEARCHES[name];
      if (searchOptions) {
        flow.registerAutocompleteListener(
          kind,
          card.id,
          name,
          (query, deviceId) =>
            searchOptions(query, localizer, getSnapshot(deviceId)),
        );
      }
    }
  }

  for (const card of TRIGGER_CARDS) {
    registerCard('trigger', card, run => {
      const event = run.event && card.selectEvent(run.event);
      const flowArguments = new FlowArguments(run.argumentValues);
      return (
        event !== null && (card.matchesFlow?.(event, flowArguments) ?? true)
      );
    });
  }

  for (const card of CONDITION_CARDS) {
    registerCard('condition', card, ({argumentValues, deviceId}) =>
      card.isMet(new FlowArguments(argumentValues), getSnapshot(deviceId)),
    );
  }

  for (const card of ACTION_CARDS) {
    registerCard('action', card, ({argumentValues, deviceId}) =>
      card.runAction(new FlowArguments(argumentValues), {
        snapshot: getSnapshot(deviceId),
        localizer,
      }),
    );
  }
}
