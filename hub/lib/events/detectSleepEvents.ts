import {parseInterval} from '../../protocol/Interval';
import {SLEEP_STAGES, type SleepSummary} from '../../protocol/payload';
import type {HealthRecord, WakeUp} from '../state/HubState';
import {findReplacedRecord} from './deletedRecords';
import {EVENT_RETENTION_MS, isFresh, type EventContext} from './EventContext';
import type {HubEvent} from './HubEvent';
import {isSameOccurrence} from './isSameOccurrence';

const MAX_WAKE_UP_COUNT = 100;

function isSameNight(left: WakeUp, right: WakeUp): boolean {
  return isSameOccurrence(
    parseInterval(left.bedtime, left.wakeTime),
    parseInterval(right.bedtime, right.wakeTime),
  );
}

/** Compares instants, because a time zone change rewrites the timestamps of the same night. */
function isSameWakeUp(left: WakeUp, right: WakeUp): boolean {
  return (
    Date.parse(left.bedtime) === Date.parse(right.bedtime) &&
    Date.parse(left.wakeTime) === Date.parse(right.wakeTime) &&
    left.asleepMinutes === right.asleepMinutes
  );
}

/** Whether `summary` is a later night than `previous`, or the same night with other figures. */
function isSummaryUpdate(
  previous: SleepSummary,
  summary: SleepSummary,
): boolean {
  if (!isSameNight(previous, summary)) {
    return Date.parse(summary.wakeTime) > Date.parse(previous.wakeTime);
  }

  return (
    !isSameWakeUp(previous, summary) ||
    previous.inBedMinutes !== summary.inBedMinutes ||
    previous.awakeMinutes !== summary.awakeMinutes ||
    SLEEP_STAGES.some(stage => previous.stages[stage] !== summary.stages[stage])
  );
}

export function detectSleepEvents(
  currentRecords: readonly HealthRecord[],
  context: EventContext,
): {events: HubEvent[]; wakeUps: WakeUp[]} {
  const events: HubEvent[] = [];
  const wakeUps = context.state.wakeUps.filter(
    ({wakeTime}) =>
      context.hubNowMs - Date.parse(wakeTime) <= EVENT_RETENTION_MS,
  );
  const record = currentRecords.find(current => current.type === 'sleep');
  if (!record) {
    return {events, wakeUps};
  }

  const summary = record.details;
  const replaced = findReplacedRecord(record, context.state);
  const previous = replaced?.type === 'sleep' ? replaced.details : null;
  if (previous && isSummaryUpdate(previous, summary)) {
    events.push({kind: 'sleepUpdated', summary});
  }

  const knownWakeUps = previous ? [previous, ...wakeUps] : wakeUps;
  const isKnown = knownWakeUps.some(known => isSameWakeUp(known, summary));
  if (!isKnown && isFresh(Date.parse(summary.wakeTime), context)) {
    const {bedtime, wakeTime, asleepMinutes} = summary;
    const earlierWakeUps = wakeUps.filter(known => isSameNight(known, summary));

    events.push({kind: 'wokeUp', summary, earlierWakeUps});
    wakeUps.push({bedtime, wakeTime, asleepMinutes});
  }

  return {events, wakeUps: wakeUps.slice(-MAX_WAKE_UP_COUNT)};
}
