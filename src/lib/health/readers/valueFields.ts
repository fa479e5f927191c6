import type {DataType, QuantityType} from '../../../../protocol/catalog';
import {isScalarTypeId, type ScalarValue} from '../../../../protocol/payload';
import type {Interval} from '../../time/intervals';
import {formatLocalTimestamp} from '../../time/localTime';
import type {ReadContext} from '../ReadContext';

export function roundToDecimals(value: number, decimals: number): number {
  const factor = 10 ** decimals;

  // toPrecision removes the binary error that would round 1.005 * 100 down.
  return Math.round(Number((value * factor).toPrecision(15))) / factor;
}

/** Converts a quantity from the type's `healthKitUnit` to its payload unit and decimals. */
export function convertQuantity(
  dataType: QuantityType,
  quantity: number,
): number {
  return roundToDecimals(quantity * (dataType.scale ?? 1), dataType.decimals);
}

/** A sample that is still in progress, such as a pregnancy, ends in the distant future. It is dated by its start. */
export function getSampleInterval(
  {today}: ReadContext,
  {startMs, endMs}: Interval,
): Interval {
  return {startMs, endMs: endMs > today.endMs ? startMs : endMs};
}

export function formatInterval({startMs, endMs}: Interval): {
  start: string;
  end: string;
} {
  return {
    start: formatLocalTimestamp(startMs),
    end: formatLocalTimestamp(endMs),
  };
}

export function createScalarValue(
  {typeId, unit}: DataType,
  value: number | string,
  interval: Interval,
): ScalarValue {
  if (!isScalarTypeId(typeId)) {
    throw new Error(`typeId "${typeId}" does not have a scalar value`);
  }
  return {type: typeId, value, unit, ...formatInterval(interval)};
}
