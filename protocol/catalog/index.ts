import {ACTIVITY_TYPES} from './activity';
import {BODY_TYPES} from './body';
import type {Category, TypeId} from './CatalogNames';
import {CYCLE_TYPES} from './cycle';
import type {DataType} from './DataType';
import {HEARING_TYPES} from './hearing';
import {HEART_TYPES} from './heart';
import {MINDFULNESS_TYPES} from './mindfulness';
import {MOBILITY_TYPES} from './mobility';
import {NUTRITION_TYPES} from './nutrition';
import {SLEEP_TYPES} from './sleep';
import {VITALS_TYPES} from './vitals';
import {WORKOUT_TYPES} from './workouts';

export type * from './CatalogNames';
export type * from './DataType';
export type {IconName} from './IconName';

/** Every data type, in display order. */
export const DATA_TYPES: readonly DataType[] = [
  ...ACTIVITY_TYPES,
  ...HEART_TYPES,
  ...SLEEP_TYPES,
  ...VITALS_TYPES,
  ...BODY_TYPES,
  ...NUTRITION_TYPES,
  ...MINDFULNESS_TYPES,
  ...CYCLE_TYPES,
  ...HEARING_TYPES,
  ...MOBILITY_TYPES,
  ...WORKOUT_TYPES,
];

/** Every category, in display order. */
export const CATEGORIES: readonly Category[] = [
  ...new Set(DATA_TYPES.map(dataType => dataType.category)),
];

const DATA_TYPES_BY_ID: ReadonlyMap<string, DataType> = new Map(
  DATA_TYPES.map(dataType => [dataType.typeId, dataType]),
);

export function isTypeId(text: string): text is TypeId {
  return DATA_TYPES_BY_ID.has(text);
}

export function getDataType(typeId: TypeId): DataType {
  const dataType = DATA_TYPES_BY_ID.get(typeId);
  if (!dataType) {
    throw new Error(`DATA_TYPES has no entry with typeId "${typeId}"`);
  }
  return dataType;
}

/** Whether the type's value is a number; otherwise it is a category value or a workout activity. */
export function isNumericType(dataType: DataType): boolean {
  return dataType.unit !== '';
}

/** Whether the type's value describes one local day, whose midnight is the value's `start`. */
export function isDailyType(dataType: DataType): boolean {
  return (
    dataType.aggregation !== 'latest' || dataType.reader === 'activityRings'
  );
}
