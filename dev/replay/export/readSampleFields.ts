import type {SampleEntry} from '../../health/HealthEntry';
import type {ExportElement} from './ExportElement';

/** Reads what a Record and a Workout share. Without a creationDate, a sample is saved as it ends. */
export function readSampleFields(
  element: ExportElement,
): Omit<SampleEntry, 'typeId' | 'value'> {
  const startMs = element.readTimeMs('startDate');
  const endMs = element.readTimeMs('endDate');
  if (endMs < startMs) {
    throw element.createError('endDate', 'is earlier than startDate');
  }

  return {
    startMs,
    endMs,
    savedAtMs: element.hasAttribute('creationDate')
      ? element.readTimeMs('creationDate')
      : endMs,
    sourceName: element.readText('sourceName', ''),
  };
}
