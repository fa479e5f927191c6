import type Homey from 'homey';

import type {HubEvent} from '../lib/events/HubEvent';
import type {
  DeviceServices,
  FlowCardKind,
  FlowServices,
} from '../lib/HubServices';
import type {HomeyInstance} from './getHubApp';

export function createFlowServices({flow}: HomeyInstance): FlowServices {
  function getCard(kind: FlowCardKind, cardId: string): Homey.FlowCard {
    switch (kind) {
      case 'trigger':
        return flow.getDeviceTriggerCard(cardId);
      case 'condition':
        return flow.getConditionCard(cardId);
      case 'action':
        return flow.getActionCard(cardId);
    }
  }

  return {
    registerRunListener(kind, cardId, listener) {
      getCard(kind, cardId).registerRunListener(
        async (argumentValues: {device: DeviceServices}, state: HubEvent) =>
          listener({
            deviceId: argumentValues.device.getDeviceId(),
            argumentValues,
            event: kind === 'trigger' ? state : null,
          }),
      );
    },

    registerAutocompleteListener(kind, cardId, argumentName, listener) {
      getCard(kind, cardId).registerArgumentAutocompleteListener(
        argumentName,
        async (query, {device}: {device?: DeviceServices}) =>
          listener(query, device?.getDeviceId() ?? null),
      );
    },
  };
}
