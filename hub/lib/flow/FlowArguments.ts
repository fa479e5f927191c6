import * as v from 'valibot';

import {getMetric} from '../metrics';
import type {Metric} from '../metrics/Metric';
import type {Texts} from '../text/Translate';

export type ArgumentName = keyof Texts['flow']['arguments'];

/** The option that stands for every ring or every activity. */
export const ANY_OPTION_ID = 'any';

const timeOfDaySchema = v.pipe(v.string(), v.isoTime());
const autocompleteOptionSchema = v.object({id: v.string()});

/** The values that a user entered on one Flow card. Each getter throws for a value of another type. */
export class FlowArguments {
  constructor(private readonly values: Record<string, unknown>) {}

  getNumber(name: ArgumentName): number {
    return v.parse(v.number(), this.values[name]);
  }

  /** Rounds to whole minutes, because 8.3 × 60 is not exactly 498 in floating point. */
  getHoursAsMinutes(name: ArgumentName): number {
    return Math.round(this.getNumber(name) * 60);
  }

  /** Returns `HH:mm`. */
  getTimeOfDay(name: ArgumentName): string {
    return v.parse(timeOfDaySchema, this.values[name]);
  }

  getDropdownId(name: ArgumentName): string {
    return v.parse(v.string(), this.values[name]);
  }

  getAutocompleteId(name: ArgumentName): string {
    return v.parse(autocompleteOptionSchema, this.values[name]).id;
  }

  getMetric(name: ArgumentName): Metric {
    return getMetric(this.getAutocompleteId(name));
  }
}
