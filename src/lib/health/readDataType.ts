import type {DataType} from '../../../protocol/catalog';
import {MAX_CLOCK_SKEW_MS} from '../../../protocol/timestamps';
import type {ReadContext, ReadPosition, SampleChanges} from './ReadContext';
import {
  readLatestCategory,
  readLatestQuantity,
  readOngoingState,
} from './readers/latestSampleReaders';
import {readActivityRings} from './readers/readActivityRings';
import {readDailyValues} from './readers/readDailyValues';
import {readHeartRate} from './readers/readHeartRate';
import {readSleep} from './readers/readSleep';
import {readWorkouts} from './readers/readWorkouts';
import {queryChangesSinceAnchor, queryLatestSample} from './sampleQueries';
import {
  createNoDataReading,
  type TypeReading,
  type TypeValues,
} from './TypeReading';

type SampleDataType = Exclude<DataType, {reader: 'activityRings'}>;

async function readValues(
  context: ReadContext,
  dataType: SampleDataType,
  changes: SampleChanges,
): Promise<TypeValues> {
  switch (dataType.reader) {
    case 'dailyStatistic':
    case 'dailyDuration':
    case 'dailyEventCount':
    case 'dailyStandHours':
      return readDailyValues(context, dataType, changes);
    case 'latestQuantity':
      return readLatestQuantity(context, dataType, changes);
    case 'latestCategory':
      return readLatestCategory(context, dataType, changes);
    case 'ongoingState':
      return readOngoingState(context, dataType, changes);
    case 'heartRate':
      return readHeartRate(context, dataType, changes);
    case 'workout':
      return readWorkouts(context, dataType, changes);
    case 'sleep':
      return readSleep(context, dataType, changes);
  }
}

/**
 * Returns the instant from which a sample does not count yet. An entry for a whole day can be dated
 * later today, but a heart rate from a fast clock would hide every real one until its time.
 */
function getSampleCutoffMs(context: ReadContext, dataType: DataType): number {
  return dataType.reader === 'heartRate'
    ? context.nowMs + MAX_CLOCK_SKEW_MS
    : context.today.endMs;
}

/** Reads what the hub needs to know of one type. Returns null if nothing changed. */
export async function readDataType(
  context: ReadContext,
  dataType: DataType,
  position: ReadPosition,
): Promise<TypeReading | null> {
  const {healthSource} = context;
  const sampleCutoffMs = getSampleCutoffMs(context, dataType);

  if (dataType.reader === 'activityRings') {
    return readActivityRings(context, dataType, position);
  }

  // Access that is granted later can reveal samples from before the anchored query's lower bound.
  if (
    position.anchor === null &&
    !(await queryLatestSample(healthSource, dataType, sampleCutoffMs))
  ) {
    return createNoDataReading(dataType.typeId);
  }

  const {addedSamples, hasDeletions, anchor} = await queryChangesSinceAnchor(
    healthSource,
    dataType,
    position,
  );
  if (addedSamples.length === 0 && !hasDeletions && !position.isFullRead) {
    return null;
  }

  // Values are read after the anchor, so a sample that is saved in between is read again, not lost.
  const latestSample = await queryLatestSample(
    healthSource,
    dataType,
    sampleCutoffMs,
  );
  if (!latestSample) {
    return createNoDataReading(dataType.typeId);
  }

  const typeValues = await readValues(context, dataType, {
    ...position,
    addedSamples,
    hasDeletions,
    latestSample,
  });
  return {...typeValues, typeId: dataType.typeId, hasData: true, anchor};
}
