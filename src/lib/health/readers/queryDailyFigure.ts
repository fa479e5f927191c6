import type {
  DailyCategoryType,
  DailyStatisticType,
} from '../../../../protocol/catalog';
import {HOUR_MS, MINUTE_MS} from '../../../../protocol/durations';
import {
  clipIntervals,
  containsInstant,
  getUnionDurationMs,
} from '../../time/intervals';
import type {LocalDay} from '../../time/localTime';
import type {HealthSample, HealthSource} from '../HealthSource';
import {querySamplesInInterval} from '../sampleQueries';
import {convertQuantity, roundToDecimals} from './valueFields';

export type DailyType = DailyStatisticType | DailyCategoryType;

/** `HKCategoryValueAppleStandHour.stood`; an idle hour is a sample too. */
const STOOD_VALUE = 0;

function countStandHours(samples: HealthSample[], day: LocalDay): number {
  const hourIndexes = samples
    .filter(
      sample =>
        sample.value === STOOD_VALUE && containsInstant(day, sample.startMs),
    )
    .map(sample => Math.floor((sample.startMs - day.startMs) / HOUR_MS));

  return new Set(hourIndexes).size;
}

function aggregateCategorySamples(
  dataType: DailyCategoryType,
  samples: HealthSample[],
  day: LocalDay,
): number {
  switch (dataType.reader) {
    case 'dailyDuration':
      return roundToDecimals(
        getUnionDurationMs(clipIntervals(samples, day)) / MINUTE_MS,
        dataType.decimals,
      );
    case 'dailyEventCount':
      // An event can cover weeks of observation. It counts once, on the day on which it ends.
      return samples.filter(sample => containsInstant(day, sample.endMs))
        .length;
    case 'dailyStandHours':
      return countStandHours(samples, day);
  }
}

/** Returns the type's figure for `day`. Without samples a total is 0, and any other statistic is null. */
export async function queryDailyFigure(
  healthSource: HealthSource,
  dataType: DailyType,
  day: LocalDay,
): Promise<number | null> {
  if (dataType.reader !== 'dailyStatistic') {
    const samples = await querySamplesInInterval(healthSource, dataType, day);
    return aggregateCategorySamples(dataType, samples, day);
  }

  // Summing samples would count the steps that an iPhone and a Watch both recorded twice.
  const quantity = await healthSource.queryStatistic({
    identifier: dataType.healthKitIdentifier,
    unit: dataType.healthKitUnit,
    statistic: dataType.aggregation,
    startMs: day.startMs,
    endMs: day.endMs,
  });

  if (quantity === null) {
    return dataType.aggregation === 'sum' ? 0 : null;
  }
  return convertQuantity(dataType, quantity);
}
