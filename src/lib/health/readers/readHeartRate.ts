import type {LatestQuantityType} from '../../../../protocol/catalog';
import {MINUTE_MS} from '../../../../protocol/durations';
import type {
  HeartRatePoint,
  HeartRateValue,
} from '../../../../protocol/payload';
import {formatLocalTimestamp} from '../../time/localTime';
import type {HealthSample} from '../HealthSource';
import type {ReadContext, SampleChanges} from '../ReadContext';
import type {TypeValues} from '../TypeReading';
import {
  convertQuantity,
  formatInterval,
  getSampleInterval,
} from './valueFields';

/** An older peak or dip is too late to start an automation. */
const EXTREMES_WINDOW_MS = 90 * MINUTE_MS;

function createPoint(
  dataType: LatestQuantityType,
  sample: HealthSample,
): HeartRatePoint {
  return {
    value: convertQuantity(dataType, sample.value),
    timestamp: formatLocalTimestamp(sample.endMs),
  };
}

/** Adds the extremes of the new samples, because the latest one alone hides a peak between two syncs. */
export function readHeartRate(
  context: ReadContext,
  dataType: LatestQuantityType,
  {addedSamples, latestSample}: SampleChanges,
): TypeValues {
  const value: HeartRateValue = {
    type: 'heartRate',
    value: convertQuantity(dataType, latestSample.value),
    unit: dataType.unit,
    ...formatInterval(getSampleInterval(context, latestSample)),
  };

  const windowStartMs = context.nowMs - EXTREMES_WINDOW_MS;
  const recentSamples = addedSamples
    .filter(({endMs}) => endMs >= windowStartMs && endMs <= latestSample.endMs)
    .sort((first, second) => first.endMs - second.endMs);
  const hasOtherSamples = recentSamples.some(
    sample =>
      sample.endMs !== latestSample.endMs ||
      sample.value !== latestSample.value,
  );

  if (hasOtherSamples) {
    // The later sample wins a tie, because the hub ignores points from before its previous value.
    const lowestSample = recentSamples.reduce((lowest, sample) =>
      sample.value <= lowest.value ? sample : lowest,
    );
    const highestSample = recentSamples.reduce((highest, sample) =>
      sample.value >= highest.value ? sample : highest,
    );
    value.details = {
      min: createPoint(dataType, lowestSample),
      max: createPoint(dataType, highestSample),
    };
  }

  return {values: [value]};
}
