import type {HubEvent} from '../events/HubEvent';
import type {DeviceServices} from '../HubServices';
import {FlowArguments} from './FlowArguments';
import type {TriggerCard} from './FlowCard';
import {TRIGGER_CARDS} from './triggerCards';

interface TriggerCall {
  card: TriggerCard;
  event: HubEvent;
}

/** Pairs each event with every card that it concerns. */
export function createTriggerCalls(events: readonly HubEvent[]): TriggerCall[] {
  const calls: TriggerCall[] = [];

  for (const hubEvent of events) {
    for (const card of TRIGGER_CARDS) {
      const event = card.selectEvent(hubEvent);
      if (event) {
        calls.push({card, event});
      }
    }
  }

  return calls;
}

/** Returns null for a card on which a Flow chooses no value. */
async function findWatchedMetricIds(
  {id, metricArgumentName}: TriggerCard,
  device: DeviceServices,
): Promise<string[] | null> {
  if (!metricArgumentName) {
    return null;
  }

  const flows = await device.getFlowArgumentValues(id);
  return flows.map(values =>
    new FlowArguments(values).getAutocompleteId(metricArgumentName),
  );
}

/**
 * Removes the calls for values that no Flow watches. Homey disables a Flow whose card is triggered
 * too often, and counts the calls that its run listener declines; one meal can update 40 values.
 */
export async function removeUnwatchedCalls(
  calls: readonly TriggerCall[],
  device: DeviceServices,
): Promise<TriggerCall[]> {
  const metricIdsByCard = new Map<TriggerCard, string[] | null>();
  for (const card of new Set(calls.map(call => call.card))) {
    metricIdsByCard.set(card, await findWatchedMetricIds(card, device));
  }

  return calls.filter(({card, event}) => {
    const metricIds = metricIdsByCard.get(card);
    return metricIds && 'metricId' in event
      ? metricIds.includes(event.metricId)
      : true;
  });
}
