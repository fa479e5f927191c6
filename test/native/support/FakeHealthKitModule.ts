import type {Spec} from '../../../modules/health-kit/src/NativeHealthKit';

/** The HealthKit Turbo Module over an empty health store. */
export class FakeHealthKitModule implements Spec {
  isAvailable = jest.fn(async () => true);
  getSupportedIdentifiers = jest.fn(async identifiers => identifiers);
  requestReadAuthorization = jest.fn(async () => {});
  queryChanges = jest.fn(async () => ({
    addedSamples: [],
    deletedCount: 0,
    anchor: '',
  }));
  querySamples = jest.fn(async () => []);
  queryStatistic = jest.fn(async () => null);
  queryActivitySummaries = jest.fn(async () => []);
  setObservedIdentifiers = jest.fn(async () => {});

  readonly acknowledgedIds: string[] = [];
  private readonly deliveryIds: string[] = [];
  private readonly listeners = new Set<(deliveryId: string) => void>();
  private isEmitting = false;

  /** Simulates an observer query reporting a change. */
  addDelivery(deliveryId) {
    this.deliveryIds.push(deliveryId);
    if (this.isEmitting) {
      this.listeners.forEach(listener => listener(deliveryId));
    }
  }

  onDelivery(listener) {
    this.listeners.add(listener);
    return {remove: () => this.listeners.delete(listener)};
  }

  async startDeliveryEvents() {
    this.isEmitting = true;
    return this.deliveryIds.filter(id => !this.acknowledgedIds.includes(id));
  }

  acknowledgeDeliveries(deliveryIds) {
    this.acknowledgedIds.push(...deliveryIds);
  }
}
