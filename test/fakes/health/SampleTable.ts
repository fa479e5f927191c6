import type {
  ChangePage,
  ChangeQuery,
  HealthSample,
  SampleQuery,
} from '../../../src/lib/health/HealthSource';

/** `value` is in the type's `healthKitUnit`. */
export interface FakeSample extends HealthSample {
  sourceName?: string;
}

/** The samples of one type. An anchor is an index into the change log. */
export class SampleTable {
  private readonly changeLog: {sample: FakeSample; isDeletion: boolean}[] = [];
  private readonly deletedSamples = new Set<FakeSample>();
  private samples: FakeSample[] = [];
  private isSortedByEnd = true;

  addSample(sample: FakeSample): void {
    this.isSortedByEnd &&=
      sample.endMs >= (this.samples.at(-1)?.endMs ?? -Infinity);
    this.samples.push(sample);
    this.changeLog.push({sample, isDeletion: false});
  }

  deleteSample(sample: FakeSample): void {
    this.samples = this.samples.filter(otherSample => otherSample !== sample);
    this.deletedSamples.add(sample);
    this.changeLog.push({sample, isDeletion: true});
  }

  queryChanges({anchor, startMs, limit}: ChangeQuery): ChangePage {
    const addedSamples: FakeSample[] = [];
    let deletedCount = 0;
    let index = Number(anchor) || 0;

    for (
      ;
      index < this.changeLog.length &&
      addedSamples.length + deletedCount < limit;
      index++
    ) {
      const change = this.changeLog[index];
      if (!change || change.sample.endMs < startMs) {
        continue;
      }

      if (change.isDeletion) {
        deletedCount++;
      } else if (!this.deletedSamples.has(change.sample)) {
        addedSamples.push(change.sample);
      }
    }
    return {addedSamples, deletedCount, anchor: String(index)};
  }

  querySamples({
    startMs = -Infinity,
    endMs,
    limit = Infinity,
  }: SampleQuery): FakeSample[] {
    if (!this.isSortedByEnd) {
      this.samples.sort((first, second) => first.endMs - second.endMs);
      this.isSortedByEnd = true;
    }

    const matchingSamples: FakeSample[] = [];
    for (
      let index = this.samples.length - 1;
      matchingSamples.length < limit;
      index--
    ) {
      const sample = this.samples[index];
      if (!sample || sample.endMs < startMs) {
        break;
      }
      if (sample.startMs < endMs) {
        matchingSamples.push(sample);
      }
    }
    return matchingSamples;
  }
}
