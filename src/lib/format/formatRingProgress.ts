import type {Ring} from '../../../protocol/payload';
import {
  formatAmount,
  formatNumber,
  joinQuantityParts,
} from '../../../protocol/quantities';
import {getRingUnitLabelId} from '../../../protocol/rings';
import type {DisplayLocale} from './DisplayLocale';

/** Returns text such as `362/500 kcal`. */
export function formatRingProgress(locale: DisplayLocale, ring: Ring): string {
  if (ring.goal === 0) {
    return locale.t('home:goals.noGoal');
  }

  const goal = formatAmount(locale, ring.goal, getRingUnitLabelId(ring));
  return `${formatNumber(locale, ring.value)}/${joinQuantityParts([goal])}`;
}
