import {NativeHealthKit} from 'pulsehaus-health-kit';
import type {Unsubscribe} from '../lib/services/Unsubscribe';

export function subscribeToDeliveries(
  listener: () => Promise<void>,
): Unsubscribe {
  let isSubscribed = true;

  async function handleDeliveries(deliveryIds: string[]): Promise<void> {
    if (!isSubscribed || deliveryIds.length === 0) {
      return;
    }

    try {
      await listener();
    } catch (error) {
      console.error('The delivery listener failed', error);
    }
    NativeHealthKit.acknowledgeDeliveries(deliveryIds);
  }

  // The subscription comes first, so that no delivery falls between the pending ids and the events.
  const subscription = NativeHealthKit.onDelivery(deliveryId =>
    handleDeliveries([deliveryId]),
  );
  void NativeHealthKit.startDeliveryEvents().then(handleDeliveries);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
