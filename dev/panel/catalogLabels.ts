import {createCatalogLabels} from '../../protocol/createCatalogLabels';

/** The panel is in English, whatever the app's language. */
export const catalogLabels = createCatalogLabels('en');
