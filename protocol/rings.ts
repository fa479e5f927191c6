import type {UnitLabelId} from './catalog';
import type {Ring} from './payload';

const RING_UNIT_LABEL_IDS: ReadonlyMap<string, UnitLabelId> = new Map([
  ['kcal', 'kilocalories'],
  ['min', 'minutes'],
  ['hr', 'hours'],
] as const);

/** A ring with goal 0 is never closed. The phone sends a paused ring with goal 0. */
export function isRingClosed(ring: Ring): boolean {
  return ring.goal > 0 && ring.value >= ring.goal;
}

/** Returns whole percent of the goal, rounded down so that 100 or more means closed. */
export function getRingPercent(ring: Ring): number {
  return ring.goal > 0 ? Math.floor((ring.value * 100) / ring.goal) : 0;
}

export function getRingUnitLabelId(ring: Ring): UnitLabelId | null {
  return RING_UNIT_LABEL_IDS.get(ring.unit) ?? null;
}
