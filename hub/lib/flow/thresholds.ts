import type {HubEvent, ThresholdEvent, ValueChange} from '../events/HubEvent';

export function selectThresholdEvent(
  event: HubEvent,
  kind: ThresholdEvent['kind'],
  metricId: string,
): ThresholdEvent | null {
  return event.kind === kind && event.metricId === metricId ? event : null;
}

/** Whether `event` is the first change of its request that goes past `threshold`. */
export function crossesThreshold(
  event: ThresholdEvent,
  threshold: number,
): boolean {
  const isCrossing = ({baseline, value}: ValueChange) =>
    event.kind === 'valueRose'
      ? baseline <= threshold && value > threshold
      : baseline >= threshold && value < threshold;

  return isCrossing(event) && !event.earlierChanges.some(isCrossing);
}

/** Unlike a threshold, a goal is met by an equal value. */
export function reachesGoal(change: ValueChange, goal: number): boolean {
  return change.baseline < goal && change.value >= goal;
}
