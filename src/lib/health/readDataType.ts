import type {DataType} from '../../../protocol/catalog';
import type {ReadContext, ReadPosition, SampleChanges} from './ReadContext';
import {readActivityRings} from './readers/readActivityRings';
import {readDailyValues} from './readers/readDailyValues';
import {readHeartRate} from './readers/readHeartRate';
import {
  readLatestCategory,
  readLatestQuantity,
  readOngoingState,
} from './readers/latestSampleReaders';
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

/** Reads what the hub needs to know of one type. Returns null if nothing changed. */
export async function readDataType(
  context: ReadContext,
  dataType: DataType,
  position: ReadPosition,
): Promise<TypeReading | null> {
  const {healthSource, today} = context;

  if (dataType.reader === 'activityRings') {
    return readActivityRings(context, dataType, position);
  }

  // Access that is granted later can reveal samples from before the anchored query's lower bound.
  if (
    position.anchor === null &&
    !(await queryLatestSample(healthSource, dataType, today.endMs))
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
    today.endMs,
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
