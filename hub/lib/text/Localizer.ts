import type {UnitLabelId} from '../../protocol/catalog';
import {
  createCatalogLabels,
  type CatalogLabels,
} from '../../protocol/createCatalogLabels';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../protocol/durations';
import {
  getLanguageTag,
  getTextDirection,
  type Language,
} from '../../protocol/languages';
import {getWallClockMs} from '../state/phoneTime';
import type {Translate} from './Translate';

/** A formatted number and its unit, which views draw in different sizes. */
export interface Quantity {
  amount: string;
  unit: string;
}

export interface ViewLocale {
  languageTag: string;
  direction: 'ltr' | 'rtl';
}

/** Selects the plural form that names a unit without a number before it, such as "steps". */
const GENERIC_UNIT_AMOUNT = 10;

const DATE_FORMAT_OPTIONS = {
  time: {timeStyle: 'short', hourCycle: 'h23'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
  dateTime: {dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMAT_OPTIONS;

/** Produces text in Homey's language. It caches formats, which are slow to construct. */
export class Localizer {
  readonly labels: CatalogLabels;
  readonly locale: ViewLocale;
  readonly translate: Translate;
  private readonly ageFormat: Intl.RelativeTimeFormat;
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();
  private readonly dateFormats = new Map<DateFormatName, Intl.DateTimeFormat>();

  constructor(language: Language, translate: Translate) {
    const languageTag = getLanguageTag(language);

    this.labels = createCatalogLabels(language);
    this.locale = {languageTag, direction: getTextDirection(language)};
    this.translate = translate;
    this.ageFormat = new Intl.RelativeTimeFormat(languageTag, {style: 'short'});
  }

  getUnitName(unitLabelId: UnitLabelId | null): string {
    return this.labels.getUnitLabel(unitLabelId, GENERIC_UNIT_AMOUNT);
  }

  formatNumber(value: number, maximumFractionDigits = 0): string {
    const format =
      this.numberFormats.get(maximumFractionDigits) ??
      new Intl.NumberFormat(this.locale.languageTag, {maximumFractionDigits});
    this.numberFormats.set(maximumFractionDigits, format);

    return format.format(value);
  }

  /** Formats a payload timestamp as the phone's clock showed it. */
  formatTimestamp(timestamp: string, formatName: DateFormatName): string {
    const format =
      this.dateFormats.get(formatName) ??
      new Intl.DateTimeFormat(this.locale.languageTag, {
        ...DATE_FORMAT_OPTIONS[formatName],
        timeZone: 'UTC',
      });
    this.dateFormats.set(formatName, format);

    return format.format(getWallClockMs(timestamp));
  }

  /** Arabic has no short weekday names, and its full ones do not fit under a chart. */
  formatWeekday(date: string): string {
    const isArabic = this.locale.languageTag === 'ar';
    return this.formatTimestamp(
      `${date}T00:00:00Z`,
      isArabic ? 'narrowWeekday' : 'shortWeekday',
    );
  }

  formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) {
      return this.translate('widgets.justNow');
    }
    if (ageMs < HOUR_MS) {
      return this.ageFormat.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
    }
    if (ageMs < 2 * DAY_MS) {
      return this.ageFormat.format(-Math.floor(ageMs / HOUR_MS), 'hour');
    }
    return this.ageFormat.format(-Math.floor(ageMs / DAY_MS), 'day');
  }

  /** Returns hours and minutes, without the part that is 0. */
  formatDuration(totalMinutes: number): Quantity[] {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const hourPart = {
      amount: this.formatNumber(hours),
      unit: this.labels.getUnitLabel('hours', hours),
    };
    const minutePart = {
      amount: this.formatNumber(minutes),
      unit: this.labels.getUnitLabel('minutes', minutes),
    };

    if (hours === 0) {
      return [minutePart];
    }
    return minutes === 0 ? [hourPart] : [hourPart, minutePart];
  }

  /** Returns `h:mm`, for a label that has no room for units. */
  formatShortDuration(totalMinutes: number): string {
    const hours = this.formatNumber(Math.floor(totalMinutes / 60));
    const minutes = this.formatNumber(totalMinutes % 60);

    return `${hours}:${minutes.padStart(2, this.formatNumber(0))}`;
  }
}

export function joinQuantities(quantities: readonly Quantity[]): string {
  return quantities
    .map(({amount, unit}) => `${amount} ${unit}`.trim())
    .join(' ');
}
