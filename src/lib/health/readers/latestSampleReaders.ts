import type {
  CategoryValue,
  DataType,
  LatestCategoryType,
  LatestQuantityType,
} from '../../../../protocol/catalog';
import type {ReadContext, SampleChanges} from '../ReadContext';
import type {TypeValues} from '../TypeReading';
import {
  convertQuantity,
  createScalarValue,
  getSampleInterval,
} from './valueFields';

export function readLatestQuantity(
  context: ReadContext,
  dataType: LatestQuantityType,
  {latestSample}: SampleChanges,
): TypeValues {
  const quantity = convertQuantity(dataType, latestSample.value);
  const interval = getSampleInterval(context, latestSample);

  return {values: [createScalarValue(dataType, quantity, interval)]};
}

export function readLatestCategory(
  context: ReadContext,
  dataType: LatestCategoryType,
  {latestSample}: SampleChanges,
): TypeValues {
  // A later iOS version can add raw values.
  const name = dataType.categoryValues[latestSample.value] ?? 'unspecified';
  const interval = getSampleInterval(context, latestSample);

  return {values: [createScalarValue(dataType, name, interval)]};
}

export function readOngoingState(
  context: ReadContext,
  dataType: DataType,
  {latestSample}: SampleChanges,
): TypeValues {
  const state: CategoryValue =
    latestSample.endMs > context.nowMs ? 'ongoing' : 'ended';
  const interval = getSampleInterval(context, latestSample);

  return {values: [createScalarValue(dataType, state, interval)]};
}
