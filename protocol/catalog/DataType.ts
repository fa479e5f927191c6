import type {
  Category,
  CategoryValue,
  TypeId,
  UnitLabelId,
} from './CatalogNames';
import type {IconName} from './IconName';

export type Statistic = 'sum' | 'avg' | 'min' | 'max';

/** The name that is sent for each raw value of a HealthKit category sample. */
export type CategoryValues = Readonly<Record<number, CategoryValue>>;

interface BaseDataType {
  /** The payload's `type`. A released id never changes. */
  typeId: TypeId;
  healthKitIdentifier: string;
  category: Category;
  kind: 'quantity' | 'category' | 'workout' | 'sleep';
  /** Anything but `latest` is computed over one local day. */
  aggregation: 'latest' | Statistic;
  /** The payload's `unit`, empty if the value is a name. A released unit never changes. */
  unit: string;
  /** The unit that users see; null if the value is shown without one. */
  unitLabelId: UnitLabelId | null;
  /** The number of fraction digits that a sent value is rounded to. */
  decimals: number;
  /** Whether new samples start a sync through HealthKit's background delivery. */
  live: boolean;
  icon: IconName;
  /** For documentation; absent if iOS 16 has the type. The app asks HealthKit at run time. */
  minimumIosVersion?: string;
}

interface BaseQuantityType extends BaseDataType {
  /** The `HKUnit` string that queries use. */
  healthKitUnit: string;
  /** The factor from `healthKitUnit` to `unit`; absent if it is 1. */
  scale?: number;
}

export interface DailyStatisticType extends BaseQuantityType {
  reader: 'dailyStatistic';
  aggregation: Statistic;
}

export interface LatestQuantityType extends BaseQuantityType {
  reader: 'latestQuantity' | 'heartRate';
}

export interface DailyCategoryType extends BaseDataType {
  reader: 'dailyDuration' | 'dailyEventCount' | 'dailyStandHours';
}

export interface LatestCategoryType extends BaseDataType {
  reader: 'latestCategory';
  categoryValues: CategoryValues;
}

interface OtherSampleType extends BaseDataType {
  reader: 'ongoingState' | 'workout' | 'sleep';
}

interface ActivityRingsType extends BaseDataType {
  reader: 'activityRings';
}

export type QuantityType = DailyStatisticType | LatestQuantityType;

/** A catalog entry. `reader` selects how the phone derives the value from HealthKit. */
export type DataType =
  | QuantityType
  | DailyCategoryType
  | LatestCategoryType
  | OtherSampleType
  | ActivityRingsType;
