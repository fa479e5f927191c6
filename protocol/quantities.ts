import type {UnitLabelId} from './catalog';
import type {CatalogLabels} from './createCatalogLabels';

const MINUTES_PER_HOUR = 60;

export interface QuantityLocale {
  /** A BCP 47 tag, such as `de-CH`. */
  localeTag: string;
  labels: CatalogLabels;
}

/** The amount and the unit are separate because they are drawn in different sizes. */
export interface QuantityPart {
  amount: string;
  /** Empty if the amount has no unit. */
  unit: string;
}

export function formatNumber(locale: QuantityLocale, amount: number): string {
  return amount.toLocaleString(locale.localeTag);
}

export function formatAmount(
  locale: QuantityLocale,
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
  locale: QuantityLocale,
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
  locale: QuantityLocale,
  totalMinutes: number,
): string {
  const {hours, minutes} = splitMinutes(totalMinutes);
  const paddedMinutes = formatNumber(locale, minutes).padStart(
    2,
    formatNumber(locale, 0),
  );

  return `${formatNumber(locale, hours)}:${paddedMinutes}`;
}

/** Korean attaches a unit in Hangul to its number. */
export function getUnitSeparator(unit: string): string {
  return unit === '' || /^[가-힣]/.test(unit) ? '' : ' ';
}

export function joinQuantityParts(parts: readonly QuantityPart[]): string {
  return parts
    .map(({amount, unit}) => amount + getUnitSeparator(unit) + unit)
    .join(' ');
}
