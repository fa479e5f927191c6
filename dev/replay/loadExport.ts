import type {Interval} from '../../src/lib/time/intervals';
import type {HealthEntry} from '../health/HealthEntry';
import {EntryBuffer} from './EntryBuffer';
import {convertElement} from './export/convertElement';
import type {ExportElement} from './export/ExportElement';
import {streamExportElements} from './export/streamExportElements';
import {WarningLog} from './export/WarningLog';
import {ReplayWindow, type TimeBounds} from './ReplayWindow';

export interface LoadedExport {
  entries: HealthEntry[];
  periods: Interval[];
  warnings: string[];
}

/** Apple writes the Records of a Correlation a second time at the top level. */
function mergeEntries(
  topLevelEntries: HealthEntry[],
  correlatedEntries: HealthEntry[],
): HealthEntry[] {
  const getKey = ({savedAtMs, ...content}: HealthEntry) =>
    JSON.stringify(content);
  const topLevelKeys = new Set(topLevelEntries.map(getKey));

  return topLevelEntries.concat(
    correlatedEntries.filter(entry => !topLevelKeys.has(getKey(entry))),
  );
}

/** Reads an export in one pass, keeping only what a replay within `bounds` needs. */
export async function loadExport(
  xmlChunks: AsyncIterable<string> | Iterable<string>,
  bounds: TimeBounds = {},
): Promise<LoadedExport> {
  const replayWindow = new ReplayWindow(bounds);
  const topLevelBuffer = new EntryBuffer(replayWindow);
  const correlatedBuffer = new EntryBuffer(replayWindow);
  const warningLog = new WarningLog();
  let entryCount = 0;

  function addElement(element: ExportElement, buffer: EntryBuffer): void {
    for (const entry of convertElement(element, warningLog)) {
      buffer.addEntry(entry);
      entryCount++;
    }
  }

  await streamExportElements(xmlChunks, element => {
    if (element.name === 'Correlation') {
      element.children.forEach(child => addElement(child, correlatedBuffer));
    } else {
      addElement(element, topLevelBuffer);
    }
  });

  const warnings = warningLog.getMessages();
  if (entryCount === 0) {
    throw new Error(
      ['The export holds no readable record', ...warnings.slice(0, 1)].join(
        '. ',
      ),
    );
  }

  return {
    entries: mergeEntries(
      topLevelBuffer.getEntries(),
      correlatedBuffer.getEntries(),
    ),
    periods: replayWindow.getPeriods(),
    warnings,
  };
}
