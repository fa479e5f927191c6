import PolyfilledPluralRules from 'intl-pluralrules/plural-rules';

import {createCatalogLabels} from '../../protocol/createCatalogLabels';

it("selects the Arabic plural of a number above 1,000 with the phone's polyfill", () => {
  jest
    .spyOn(Intl, 'PluralRules')
    .mockImplementation((...args) => new PolyfilledPluralRules(...args));

  expect(createCatalogLabels('ar').getUnitLabel('steps', 1003)).toBe('خطوات');
});
