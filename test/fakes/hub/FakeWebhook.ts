import type {
  WebhookMessage,
  WebhookServices,
} from '../../../hub/lib/HubServices';
import {Emitter} from '../Emitter';

export class FakeWebhook
  extends Emitter<WebhookMessage>
  implements WebhookServices
{
  readonly id = 'fake-webhook-id';

  deliverMessage(message: WebhookMessage): void {
    this.emitValue(message);
  }

  async register(
    listener: (message: WebhookMessage) => void,
  ): Promise<() => Promise<void>> {
    const unsubscribe = this.subscribe(listener);
    return async () => unsubscribe();
  }
}
