import type {StatisticQuery} from '../../../src/lib/health/HealthSource';
import type {FakeSample} from './SampleTable';

/** Returns the share of the sample's duration within the queried range; 1 for an instant. */
function getShareInRange(sample: FakeSample, query: StatisticQuery): number {
  const overlapMs =
    Math.min(sample.endMs, query.endMs) -
    Math.max(sample.startMs, query.startMs);
  return sample.endMs === sample.startMs
    ? 1
    : overlapMs / (sample.endMs - sample.startMs);
}

/** HealthKit's way of merging sources is not public. The largest source is a close lower bound. */
function sumLargestSource(
  samples: FakeSample[],
  query: StatisticQuery,
): number {
  const totalsBySource = new Map<string | undefined, number>();
  for (const sample of samples) {
    const previousTotal = totalsBySource.get(sample.sourceName) ?? 0;
    totalsBySource.set(
      sample.sourceName,
      previousTotal + sample.value * getShareInRange(sample, query),
    );
  }

  return Math.max(...totalsBySource.values());
}

/** The equivalent continuous level, which is the average of each type that the catalog averages. */
function averageSoundLevel(samples: FakeSample[]): number {
  let totalEnergy = 0;
  let totalDurationMs = 0;
  for (const {startMs, endMs, value} of samples) {
    const durationMs = Math.max(endMs - startMs, 1);
    totalEnergy += 10 ** (value / 10) * durationMs;
    totalDurationMs += durationMs;
  }

  return 10 * Math.log10(totalEnergy / totalDurationMs);
}

export function computeStatistic(
  matchingSamples: FakeSample[],
  query: StatisticQuery,
): number | null {
  const samples = matchingSamples.filter(
    sample => getShareInRange(sample, query) > 0,
  );
  if (samples.length === 0) {
    return null;
  }

  switch (query.statistic) {
    case 'sum':
      return sumLargestSource(samples, query);
    case 'avg':
      return averageSoundLevel(samples);
    case 'min':
      return samples.reduce(
        (minimum, {value}) => Math.min(minimum, value),
        Infinity,
      );
    case 'max':
      return samples.reduce(
        (maximum, {value}) => Math.max(maximum, value),
        -Infinity,
      );
  }
}
