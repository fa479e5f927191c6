import type {TypeId} from '../../protocol/catalog';
import type {ActivitySummary} from '../../src/lib/health/HealthSource';
import type {FakeSample} from '../../test/fakes/health/SampleTable';

export interface SampleEntry extends FakeSample {
  typeId: TypeId;
  savedAtMs: number;
}

export interface SummaryEntry {
  summary: ActivitySummary;
  savedAtMs: number;
}

/** Health data, and the instant at which it reaches the health store. */
export type HealthEntry = SampleEntry | SummaryEntry;
