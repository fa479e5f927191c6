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
import type {QuantityLocale} from '../../protocol/quantities';
import {getWallClockMs} from '../state/phoneTime';
import type {Translate} from './Translate';

export interface ViewLocale {
  languageTag: string;
  direction: 'ltr' | 'rtl';
}

/** A capability has one unit for every value. This amount selects the plural form that fits most numbers. */
const GENERIC_UNIT_AMOUNT = 100;

const DATE_FORMAT_OPTIONS = {
  time: {timeStyle: 'short', hourCycle: 'h23'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
  dateTime: {dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMAT_OPTIONS;

/** Produces text in Homey's language. It caches formats, which are slow to construct. */
export class Localizer implements QuantityLocale {
  readonly localeTag: string;
  readonly labels: CatalogLabels;
  readonly viewLocale: ViewLocale;
  readonly translate: Translate;
  private readonly ageFormat: Intl.RelativeTimeFormat;
  private readonly dateFormats = new Map<DateFormatName, Intl.DateTimeFormat>();

  constructor(language: Language, translate: Translate) {
    const languageTag = getLanguageTag(language);

    this.localeTag = languageTag;
    this.labels = createCatalogLabels(language);
    this.viewLocale = {languageTag, direction: getTextDirection(language)};
    this.translate = translate;
    this.ageFormat = new Intl.RelativeTimeFormat(languageTag, {style: 'short'});
  }

  getUnitName(unitLabelId: UnitLabelId | null): string {
    return this.labels.getUnitLabel(unitLabelId, GENERIC_UNIT_AMOUNT);
  }

  /** Formats a payload timestamp as the phone's clock showed it. */
  formatTimestamp(timestamp: string, formatName: DateFormatName): string {
    const format =
      this.dateFormats.get(formatName) ??
      new Intl.DateTimeFormat(this.localeTag, {
        ...DATE_FORMAT_OPTIONS[formatName],
        timeZone: 'UTC',
      });
    this.dateFormats.set(formatName, format);

    return format.format(getWallClockMs(timestamp));
  }

  /** Arabic has no short weekday names, and its full ones do not fit under a chart. */
  formatWeekday(date: string): string {
    const isArabic = this.localeTag === 'ar';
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
}
