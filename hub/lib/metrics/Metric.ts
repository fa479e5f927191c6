import {
  getDataType,
  isNumericType,
  type Category,
  type IconName,
  type TypeId,
  type UnitLabelId,
} from '../../protocol/catalog';
import type {HealthRecord} from '../state/HubState';
import type {Localizer} from '../text/Localizer';

export type MetricValue = number | string;

/** One value on the hub, with its own capability. Sleep, rings and workouts each have several. */
export interface Metric {
  /** Saved in users' Flows and widgets, and part of the capability id, so it never changes. */
  id: string;
  typeId: TypeId;
  category: Category;
  /** A `name` is a category value or workout activity; a `time` is a timestamp. */
  valueKind: 'number' | 'name' | 'time';
  /** Whether it starts each day at 0 and falls only through a correction. */
  isDailyTotal: boolean;
  unitLabelId: UnitLabelId | null;
  decimals: number;
  icon: IconName;
  getTitle(localizer: Localizer): string;
  /** Returns null if `record` lacks this part, such as the distance of a yoga workout. */
  readValue(record: HealthRecord): MetricValue | null;
}

/** Creates the metric for the `value` field of a type's records. */
export function createTypeMetric(typeId: TypeId): Metric {
  const dataType = getDataType(typeId);

  return {
    id: typeId,
    typeId,
    category: dataType.category,
    valueKind: isNumericType(dataType) ? 'number' : 'name',
    isDailyTotal: dataType.aggregation === 'sum' || typeId === 'activityRings',
    unitLabelId: dataType.unitLabelId,
    decimals: dataType.decimals,
    icon: dataType.icon,
    getTitle: localizer => localizer.labels.getTypeName(typeId),
    readValue: record => record.value,
  };
}

/** A daily total of 0 has no sample, and therefore no age. */
export function isEmptyTotal(metric: Metric, value: MetricValue): boolean {
  return metric.isDailyTotal && value === 0;
}

/** Returns null unless the value is a finite number, which is all that JSON can store. */
export function readNumber(
  metric: Metric,
  record: HealthRecord | null,
): number | null {
  const value = record && metric.readValue(record);
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}
