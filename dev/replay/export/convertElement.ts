import type {HealthEntry} from '../../health/HealthEntry';
import {convertActivitySummary} from './convertActivitySummary';
import {convertRecord} from './convertRecord';
import {convertWorkout} from './convertWorkout';
import {AttributeError, type ExportElement} from './ExportElement';
import type {WarningLog} from './WarningLog';

/** Returns the health data in `element`. An element that cannot be read is skipped with a warning. */
export function convertElement(
  element: ExportElement,
  warningLog: WarningLog,
): HealthEntry[] {
  try {
    switch (element.name) {
      case 'Record':
        return [convertRecord(element, warningLog)];
      case 'Workout':
        return [convertWorkout(element, warningLog)];
      case 'ActivitySummary':
        return convertActivitySummary(element);
      default:
        return [];
    }
  } catch (error) {
    if (!(error instanceof AttributeError)) {
      throw error;
    }
    warningLog.addWarning(
      element,
      `${error.message}; the ${element.name} is skipped`,
    );
    return [];
  }
}
