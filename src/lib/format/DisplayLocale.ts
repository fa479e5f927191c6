import type {TFunction} from 'i18next';

import type {CatalogLabels} from '../../../protocol/createCatalogLabels';

/** Everything that formatting depends on. */
export interface DisplayLocale {
  /** A BCP 47 tag, such as `de-CH`. */
  localeTag: string;
  is24HourClock: boolean;
  labels: CatalogLabels;
  t: TFunction;
}
