import type {SleepStage} from '../../../protocol/payload';
import type {Interval} from '../time/intervals';

export interface SleepSample extends Interval {
  stage: 'inBed' | 'awake' | SleepStage;
}

/** Indexed by the raw `HKCategoryValueSleepAnalysis`. */
export const SLEEP_SAMPLE_STAGES: readonly SleepSample['stage'][] = [
  'inBed',
  'unspecified',
  'awake',
  'core',
  'deep',
  'rem',
];
