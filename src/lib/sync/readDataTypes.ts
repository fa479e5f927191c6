import type {DataType} from '../../../protocol/catalog';
import {SECOND_MS} from '../../../protocol/durations';
import {HealthError} from '../health/HealthError';
import {createReadContext, type ReadPosition} from '../health/ReadContext';
import {readDataType} from '../health/readDataType';
import type {TypeReading} from '../health/TypeReading';
import type {AppServices} from '../services/AppServices';
import {getLocalDayKey} from '../time/localTime';
import {waitForDelay} from '../time/waitForDelay';
import type {ReadFailure} from './SyncAttempt';
import type {SyncState} from './SyncState';

/** Leaves a background sync the time to post what it has read, and keeps a stalled query from blocking later syncs. */
const READ_TIMEOUT_MS = 15 * SECOND_MS;

interface ReadResults {
  /** One for each type that changed or was due for a full read. */
  readings: TypeReading[];
  readFailures: ReadFailure[];
}

function getReadPosition(
  state: SyncState,
  {typeId}: DataType,
  dayKey: string,
): ReadPosition {
  const queryAnchor = state.anchors[typeId];
  if (!queryAnchor) {
    throw new Error(`anchors has no entry for the enabled typeId "${typeId}"`);
  }

  return {
    anchor: queryAnchor.anchor,
    lowerBoundMs: queryAnchor.lowerBoundMs,
    isFullRead: queryAnchor.fullReadDayKey !== dayKey,
    previousValue: state.latestValues[typeId],
  };
}

/** Reads `dataTypes` concurrently. A failure of one does not affect the others. */
export async function readDataTypes(
  {healthSource, clock}: AppServices,
  state: SyncState,
  dataTypes: DataType[],
  nowMs: number,
): Promise<ReadResults> {
  const context = createReadContext(healthSource, nowMs);
  const dayKey = getLocalDayKey(nowMs);

  // Each type counts as failed until its read settles, which covers the reads that time out.
  const outcomes: (TypeReading | ReadFailure | null)[] = dataTypes.map(
    ({typeId}) => ({typeId, errorCode: 'queryFailed'}),
  );
  const reads = dataTypes.map(async (dataType, index) => {
    try {
      outcomes[index] = await readDataType(
        context,
        dataType,
        getReadPosition(state, dataType, dayKey),
      );
    } catch (error) {
      outcomes[index] = {
        typeId: dataType.typeId,
        errorCode: error instanceof HealthError ? error.code : 'queryFailed',
      };
    }
  });

  const timeoutController = new AbortController();
  await Promise.race([
    Promise.all(reads),
    waitForDelay(clock, READ_TIMEOUT_MS, timeoutController.signal),
  ]);
  timeoutController.abort();

  const changedOutcomes = outcomes.filter(outcome => outcome !== null);
  return {
    readings: changedOutcomes.filter(outcome => 'values' in outcome),
    readFailures: changedOutcomes.filter(outcome => 'errorCode' in outcome),
  };
}
