import type {DataType} from '../../../protocol/catalog';
import type {Interval} from '../time/intervals';
import type {HealthSample, HealthSource, SampleType} from './HealthSource';
import type {ReadPosition} from './ReadContext';

const CHANGE_PAGE_SIZE = 2000;

/** Bounds one sync's work after months without a connection. The next sync continues at the anchor. */
const MAX_CHANGE_PAGE_COUNT = 25;

interface AnchoredChanges {
  addedSamples: HealthSample[];
  hasDeletions: boolean;
  anchor: string | null;
}

function getSampleType(dataType: DataType): SampleType {
  return {
    identifier: dataType.healthKitIdentifier,
    unit: 'healthKitUnit' in dataType ? dataType.healthKitUnit : undefined,
  };
}

export async function queryChangesSinceAnchor(
  healthSource: HealthSource,
  dataType: DataType,
  position: ReadPosition,
): Promise<AnchoredChanges> {
  const changes: AnchoredChanges = {
    addedSamples: [],
    hasDeletions: false,
    anchor: position.anchor,
  };

  for (let pageIndex = 0; pageIndex < MAX_CHANGE_PAGE_COUNT; pageIndex++) {
    const page = await healthSource.queryChanges({
      ...getSampleType(dataType),
      anchor: changes.anchor,
      startMs: position.lowerBoundMs,
      limit: CHANGE_PAGE_SIZE,
    });

    changes.addedSamples = changes.addedSamples.concat(page.addedSamples);
    changes.hasDeletions ||= page.deletedCount > 0;
    changes.anchor = page.anchor;

    if (page.addedSamples.length + page.deletedCount < CHANGE_PAGE_SIZE) {
      break;
    }
  }
  return changes;
}

/** Returns the samples that touch `interval`, by descending end date. */
export function querySamplesInInterval(
  healthSource: HealthSource,
  dataType: DataType,
  {startMs, endMs}: Interval,
): Promise<HealthSample[]> {
  return healthSource.querySamples({
    ...getSampleType(dataType),
    startMs,
    endMs,
  });
}

/** Of the samples that start before `endMs`, returns the one with the latest end date. */
export async function queryLatestSample(
  healthSource: HealthSource,
  dataType: DataType,
  endMs: number,
): Promise<HealthSample | undefined> {
  const samples = await healthSource.querySamples({
    ...getSampleType(dataType),
    endMs,
    limit: 1,
  });
  return samples[0];
}
