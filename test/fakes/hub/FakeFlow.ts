import type {HubEvent} from '../../../hub/lib/events/HubEvent';
import type {
  AutocompleteListener,
  AutocompleteOption,
  FlowCardKind,
  FlowRunListener,
  FlowServices,
  FlowTokens,
} from '../../../hub/lib/HubServices';
import type {Clock} from '../../../protocol/Clock';
import {Emitter} from '../Emitter';

/** A trigger card as a user has filled it in. */
export interface FlowDefinition {
  triggerId: string;
  argumentValues: Record<string, unknown>;
}

export interface FiredFlow {
  /** ISO 8601, in UTC. */
  timestamp: string;
  triggerId: string;
  tokens: FlowTokens;
}

/** Homey's Flow engine: it asks a trigger's run listener once for each Flow that uses the card. */
export class FakeFlow extends Emitter<FiredFlow> implements FlowServices {
  readonly firedFlows: FiredFlow[] = [];
  private readonly flowsByDeviceId = new Map<string, FlowDefinition[]>();
  private readonly runListeners = new Map<string, FlowRunListener>();
  private readonly autocompleteListeners = new Map<
    string,
    AutocompleteListener
  >();

  constructor(private readonly clock: Clock) {
    super();
  }

  registerRunListener(
    _kind: FlowCardKind,
    cardId: string,
    listener: FlowRunListener,
  ): void {
    this.runListeners.set(cardId, listener);
  }

  registerAutocompleteListener(
    _kind: FlowCardKind,
    cardId: string,
    argumentName: string,
    listener: AutocompleteListener,
  ): void {
    this.autocompleteListeners.set(`${cardId}.${argumentName}`, listener);
  }

  setFlows(deviceId: string, flows: FlowDefinition[]): void {
    this.flowsByDeviceId.set(deviceId, flows);
  }

  getArgumentValues(
    deviceId: string,
    triggerId: string,
  ): Record<string, unknown>[] {
    return (this.flowsByDeviceId.get(deviceId) ?? [])
      .filter(flow => flow.triggerId === triggerId)
      .map(flow => flow.argumentValues);
  }

  triggerCard(
    deviceId: string,
    triggerId: string,
    tokens: FlowTokens,
    event: HubEvent,
  ): void {
    for (const argumentValues of this.getArgumentValues(deviceId, triggerId)) {
      if (this.runCard(deviceId, triggerId, argumentValues, event)) {
        const timestamp = new Date(this.clock.getNowMs()).toISOString();
        const firedFlow = {timestamp, triggerId, tokens};

        this.firedFlows.push(firedFlow);
        this.emitValue(firedFlow);
      }
    }
  }

  runCard(
    deviceId: string,
    cardId: string,
    argumentValues: Record<string, unknown>,
    event: HubEvent | null = null,
  ): boolean | FlowTokens {
    const listener = this.runListeners.get(cardId);
    if (!listener) {
      throw new Error(`No run listener is registered for card "${cardId}"`);
    }
    return listener({deviceId, argumentValues, event});
  }

  /** `argumentPath` is `<card id>.<argument name>`. */
  searchOptions(
    argumentPath: string,
    query: string,
    deviceId: string | null,
  ): AutocompleteOption[] {
    return (
      this.autocompleteListeners.get(argumentPath)?.(query, deviceId) ?? []
    );
  }
}
