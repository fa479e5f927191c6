import type {UnitLabelId} from '../../../protocol/catalog';
import type {Ring} from '../../../protocol/payload';
import {getRingUnitLabelId} from '../../../protocol/rings';
import type {DisplayLocale} from './DisplayLocale';

const MINUTES_PER_HOUR = 60;

/** The amount and the unit are separate because they are drawn in different sizes. */
export interface QuantityPart {
  amount: string;
  /** Empty if the amount has no unit. */
  unit: string;
}

export function formatNumber(locale: DisplayLocale, amount: number): string {
  return amount.toLocaleString(locale.localeTag);
}

export function formatAmount(
  locale: DisplayLocale,
  amount: number,
  unitLabelId: UnitLabelId | null,
): QuantityPart {
  return {
    amount: formatNumber(locale, amount),
    unit: locale.labels.getUnitLabel(unitLabelId, amount),
  };
}

function splitMinutes(totalMinutes: number): {hours: number; minutes: number} {
  const wholeMinutes = Math.round(totalMinutes);

  return {
    hours: Math.floor(wholeMinutes / MINUTES_PER_HOUR),
    minutes: wholeMinutes % MINUTES_PER_HOUR,
  };
}

/** Returns the parts of `7 h 42 min`, `8 h` or `2.5 min`. */
export function formatDuration(
  locale: DisplayLocale,
  totalMinutes: number,
): QuantityPart[] {
  const {hours, minutes} = splitMinutes(totalMinutes);
  if (hours === 0) {
    return [formatAmount(locale, totalMinutes, 'minutes')];
  }

  const hoursPart = formatAmount(locale, hours, 'hours');
  return minutes === 0
    ? [hoursPart]
    : [hoursPart, formatAmount(locale, minutes, 'minutes')];
}

/** Returns `1:05` for 65 minutes, for places where units do not fit. */
export function formatCompactDuration(
  locale: DisplayLocale,
  totalMinutes: number,
): string {
  const {hours, minutes} = splitMinutes(totalMinutes);
  const paddedMinutes = formatNumber(locale, minutes).padStart(
    2,
    formatNumber(locale, 0),
  );

  return `${formatNumber(locale, hours)}:${paddedMinutes}`;
}

export function joinQuantityParts(parts: readonly QuantityPart[]): string {
  return parts.map(({amount, unit}) => `${amount} ${unit}`.trim()).join(' ');
}

/** Returns text such as `362/500 kcal`. */
export function formatRingProgress(locale: DisplayLocale, ring: Ring): string {
  if (ring.goal === 0) {
    return locale.t('home:goals.noGoal');
  }

  const goal = formatAmount(locale, ring.goal, getRingUnitLabelId(ring));
  return `${formatNumber(locale, ring.value)}/${joinQuantityParts([goal])}`;
}
