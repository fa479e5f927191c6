import {DATA_TYPES, getDataType, type TypeId} from '../../../protocol/catalog';
import {HealthError} from '../../../src/lib/health/HealthError';
import type {
  ActivitySummary,
  ActivitySummaryQuery,
  ChangePage,
  ChangeQuery,
  HealthSample,
  HealthSource,
  SampleQuery,
  SampleType,
  StatisticQuery,
} from '../../../src/lib/health/HealthSource';
import type {Unsubscribe} from '../../../src/lib/services/Unsubscribe';
import {computeStatistic} from './computeStatistic';
import {SampleTable, type FakeSample} from './SampleTable';

const DATA_TYPES_BY_IDENTIFIER = new Map(
  DATA_TYPES.map(dataType => [dataType.healthKitIdentifier, dataType]),
);

/** An in-memory health store with HealthKit's observable behavior. */
export class FakeHealthSource implements HealthSource {
  isHealthDataAvailable = true;
  isLocked = false;
  isAuthorizationFailing = false;
  /** These types look empty. */
  readonly deniedTypeIds = new Set<TypeId>();
  readonly unsupportedTypeIds = new Set<TypeId>();
  /** Queries of these types reject with `queryFailed`. */
  readonly failingTypeIds = new Set<TypeId>();
  /** Queries of any other identifier reject with `neverRequested`. */
  readonly requestedIdentifiers = new Set<string>();

  readonly authorizationRequests: string[][] = [];
  observedIdentifiers: string[] = [];
  queryCount = 0;

  private readonly tables = new Map<TypeId, SampleTable>();
  private readonly mergedTotals = new Map<string, number>();
  private readonly activitySummaries = new Map<string, ActivitySummary>();
  private deliveryListener: (() => Promise<void>) | null = null;
  private hasPendingDelivery = false;

  /** Returns the stored sample, which `deleteSample` takes. */
  addSample(typeId: TypeId, sample: FakeSample): FakeSample {
    const storedSample = {...sample};
    this.getTable(typeId).addSample(storedSample);
    return storedSample;
  }

  deleteSample(typeId: TypeId, storedSample: FakeSample): void {
    this.getTable(typeId).deleteSample(storedSample);
  }

  /** Scripts the figure that HealthKit reports over all sources for the day starting at `dayStartMs`. */
  setMergedTotal(typeId: TypeId, dayStartMs: number, total: number): void {
    this.mergedTotals.set(
      `${getDataType(typeId).healthKitIdentifier}/${dayStartMs}`,
      total,
    );
  }

  setActivitySummary(summary: ActivitySummary): void {
    this.activitySummaries.set(summary.date, summary);
  }

  /** Fires the type's observer, if it has one. With a subscriber, resolves on acknowledgement. */
  async fireObserver(typeId: TypeId): Promise<void> {
    if (
      this.observedIdentifiers.includes(getDataType(typeId).healthKitIdentifier)
    ) {
      this.hasPendingDelivery = this.deliveryListener === null;
      await this.deliveryListener?.();
    }
  }

  async isAvailable(): Promise<boolean> {
    return this.isHealthDataAvailable;
  }

  async getSupportedIdentifiers(identifiers: string[]): Promise<string[]> {
    return identifiers.filter(identifier => {
      const dataType = DATA_TYPES_BY_IDENTIFIER.get(identifier);
      return (
        dataType !== undefined && !this.unsupportedTypeIds.has(dataType.typeId)
      );
    });
  }

  async requestReadAuthorization(identifiers: string[]): Promise<void> {
    if (this.isAuthorizationFailing || identifiers.length === 0) {
      throw new HealthError(
        'queryFailed',
        `Authorization of ${identifiers.length} identifiers failed`,
      );
    }

    this.authorizationRequests.push(identifiers);
    for (const identifier of identifiers) {
      this.requestedIdentifiers.add(identifier);
    }
  }

  async queryChanges(query: ChangeQuery): Promise<ChangePage> {
    const typeId = this.startQuery(query);
    const page = this.getTable(typeId).queryChanges(query);

    return this.deniedTypeIds.has(typeId)
      ? {addedSamples: [], deletedCount: 0, anchor: page.anchor}
      : page;
  }

  async querySamples(query: SampleQuery): Promise<HealthSample[]> {
    return this.findReadableSamples(query);
  }

  async queryStatistic(query: StatisticQuery): Promise<number | null> {
    const statistic = computeStatistic(this.findReadableSamples(query), query);
    if (statistic === null) {
      return null;
    }
    return (
      this.mergedTotals.get(`${query.identifier}/${query.startMs}`) ?? statistic
    );
  }

  async queryActivitySummaries({
    startDate,
    endDate,
  }: ActivitySummaryQuery): Promise<ActivitySummary[]> {
    const typeId = this.startQuery({
      identifier: getDataType('activityRings').healthKitIdentifier,
    });
    if (this.deniedTypeIds.has(typeId)) {
      return [];
    }
    return [...this.activitySummaries.values()].filter(
      ({date}) => date >= startDate && date <= endDate,
    );
  }

  async setObservedIdentifiers(identifiers: string[]): Promise<void> {
    this.observedIdentifiers = identifiers;
  }

  subscribeToDeliveries(listener: () => Promise<void>): Unsubscribe {
    this.deliveryListener = listener;
    if (this.hasPendingDelivery) {
      this.hasPendingDelivery = false;
      void listener();
    }

    return () => {
      this.deliveryListener = null;
    };
  }

  private getTable(typeId: TypeId): SampleTable {
    const table = this.tables.get(typeId) ?? new SampleTable();
    this.tables.set(typeId, table);
    return table;
  }

  private findReadableSamples(query: SampleQuery): FakeSample[] {
    const typeId = this.startQuery(query);
    return this.deniedTypeIds.has(typeId)
      ? []
      : this.getTable(typeId).querySamples(query);
  }

  /** Counts the query and throws the error that HealthKit would answer it with. */
  private startQuery({identifier, unit}: SampleType): TypeId {
    this.queryCount++;
    const dataType = DATA_TYPES_BY_IDENTIFIER.get(identifier);

    if (!dataType || this.unsupportedTypeIds.has(dataType.typeId)) {
      throw new HealthError(
        'unsupported',
        `Unknown identifier "${identifier}"`,
      );
    }
    if (!this.requestedIdentifiers.has(identifier)) {
      throw new HealthError(
        'neverRequested',
        `Authorization of "${identifier}" is not determined`,
      );
    }
    if (this.isLocked) {
      throw new HealthError('locked', 'The health database is inaccessible');
    }

    const expectedUnit =
      'healthKitUnit' in dataType ? dataType.healthKitUnit : undefined;
    if (unit !== expectedUnit || this.failingTypeIds.has(dataType.typeId)) {
      throw new HealthError(
        'queryFailed',
        `The query of "${identifier}" with unit "${unit}" failed`,
      );
    }
    return dataType.typeId;
  }
}
