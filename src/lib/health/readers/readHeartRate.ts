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

/** A Watch measures about this often at rest, and every few seconds during a workout. */
const BUCKET_DURATION_MS = 5 * MINUTE_MS;

function createPoint(
  dataType: LatestQuantityType,
  sample: HealthSample,
): HeartRatePoint {
  return {
    value: convertQuantity(dataType, sample.value),
    timestamp: formatLocalTimestamp(sample.endMs),
  };
}

/** The later sample wins a tie, because the hub ignores points from before its previous value. */
function findExtremes(
  samples: HealthSample[],
): [lowest: HealthSample, highest: HealthSample] {
  return [
    samples.reduce((lowest, sample) =>
      sample.value <= lowest.value ? sample : lowest,
    ),
    samples.reduce((highest, sample) =>
      sample.value >= highest.value ? sample : highest,
    ),
  ];
}

/** Keeps the extremes of each bucket, which show when the rate passed any threshold. */
function downsampleToExtremes(samples: HealthSample[]): HealthSample[] {
  const buckets = new Map<number, HealthSample[]>();
  for (const sample of samples) {
    const bucketIndex = Math.floor(sample.endMs / BUCKET_DURATION_MS);
    const bucket = buckets.get(bucketIndex) ?? [];
    bucket.push(sample);
    buckets.set(bucketIndex, bucket);
  }

  const extremes = new Set([...buckets.values()].flatMap(findExtremes));
  return samples.filter(sample => extremes.has(sample));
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
    const [lowestSample, highestSample] = findExtremes(recentSamples);
    value.details = {
      min: createPoint(dataType, lowestSample),
      max: createPoint(dataType, highestSample),
    };

    const otherPoints = downsampleToExtremes(recentSamples)
      .filter(sample => sample !== lowestSample && sample !== highestSample)
      .filter(sample => sample.endMs < latestSample.endMs)
      .map(sample => createPoint(dataType, sample));
    if (otherPoints.length > 0) {
      value.details.otherPoints = otherPoints;
    }
  }

  return {values: [value]};
}
