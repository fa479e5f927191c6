import type {TFunction} from 'i18next';

import type {QuantityLocale} from '../../../protocol/quantities';

/** Everything that formatting depends on. */
export interface DisplayLocale extends QuantityLocale {
  is24HourClock: boolean;
  t: TFunction;
}
