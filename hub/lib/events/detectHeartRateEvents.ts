import {MINUTE_MS} from '../../protocol/durations';
import type {HeartRatePoint, HeartRateValue} from '../../protocol/payload';
import type {HubState} from '../state/HubState';
import {isFresh, type EventContext} from './EventContext';
import type {ThresholdEvent} from './HubEvent';

/** A heart rate that hovers at a threshold must stay clear of it this long to fire again. */
const COOLDOWN_MS = 30 * MINUTE_MS;

const MAX_POINT_COUNT = 500;

type StoredPoint = HubState['heartRatePoints'][number];

/** Returns the points of `heartRate` that are later than `afterMs`, in time order. */
function getPointsAfter(
  heartRate: HeartRateValue | undefined,
  afterMs: number,
): (HeartRatePoint & StoredPoint)[] {
  if (!heartRate) {
    return [];
  }

  const {value, end, details} = heartRate;
  const extremes = details
    ? [details.min, details.max, ...(details.otherPoints ?? [])]
    : [];

  return [...extremes, {value, timestamp: end}]
    .map(point => ({...point, timeMs: Date.parse(point.timestamp)}))
    .filter(point => point.timeMs > afterMs)
    .sort((left, right) => left.timeMs - right.timeMs);
}

/** Returns an event if `point` is outside the range of `precedingValues`. */
function createThresholdEvent(
  point: HeartRatePoint,
  precedingValues: readonly number[],
  earlierEvents: readonly ThresholdEvent[],
): ThresholdEvent | null {
  const highest = Math.max(...precedingValues);
  const lowest = Math.min(...precedingValues);
  if (point.value >= lowest && point.value <= highest) {
    return null;
  }

  const kind = point.value > highest ? 'valueRose' : 'valueFell';
  return {
    kind,
    metricId: 'heartRate',
    baseline: kind === 'valueRose' ? highest : lowest,
    value: point.value,
    timestamp: point.timestamp,
    earlierChanges: earlierEvents
      .filter(event => event.kind === kind)
      .map(({baseline, value}) => ({baseline, value})),
  };
}

/** Compares each new, fresh point with its predecessor and with the points of the cooldown before it. */
export function detectHeartRateEvents(
  heartRate: HeartRateValue | undefined,
  context: EventContext,
): {events: ThresholdEvent[]; heartRatePoints: StoredPoint[]} {
  const record = context.state.records.heartRate;
  const previous = record?.type === 'heartRate' ? record : null;
  const previousMs = previous ? Date.parse(previous.end) : -Infinity;

  const knownPoints = [...context.state.heartRatePoints];
  const events: ThresholdEvent[] = [];
  let predecessorValue = previous?.value;

  for (const point of getPointsAfter(heartRate, previousMs)) {
    const {value, timeMs} = point;

    if (predecessorValue !== undefined && isFresh(timeMs, context)) {
      // Including `timeMs` itself keeps a point that is sent again from firing again.
      const cooldownValues = knownPoints
        .filter(known => known.timeMs >= timeMs - COOLDOWN_MS)
        .filter(known => known.timeMs <= timeMs)
        .map(known => known.value);
      const precedingValues = [predecessorValue, ...cooldownValues];

      const event = createThresholdEvent(point, precedingValues, events);
      if (event) {
        events.push(event);
      }
    }

    knownPoints.push({value, timeMs});
    predecessorValue = value;
  }

  const retentionMs = context.maxEventAgeMs + COOLDOWN_MS;
  const heartRatePoints = knownPoints
    .filter(({timeMs}) => context.hubNowMs - timeMs <= retentionMs)
    .slice(-MAX_POINT_COUNT);

  return {events, heartRatePoints};
}
