import {createCatalogLabels} from '../../protocol/createCatalogLabels';
import {createI18n} from '../../src/i18n/createI18n';

/** Creates a locale with English texts, by default British and with a 24-hour clock. */
export function createLocale(overrides = {}) {
  return {
    localeTag: 'en-GB',
    is24HourClock: true,
    labels: createCatalogLabels('en'),
    t: createI18n('en', 'en-GB').t,
    ...overrides,
  };
}
