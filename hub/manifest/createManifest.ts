import {version} from '../package.json';
import {APP_ID} from './appId';
import {APP_ASSET_DIRECTORY, getImagePaths} from './assetPaths';
import {createCapabilities} from './createCapabilities';
import {createDriver} from './createDriver';
import {createFlowCards} from './createFlowCards';
import {createWidgets} from './createWidgets';
import {localizeKey, localizeText} from './localizeText';

/** Creates the content of `app.json` from the catalog, the Flow cards and `locales/`. */
export function createManifest() {
  return {
    id: APP_ID,
    version,
    // The first firmware with Node 22 on every model.
    compatibility: '>=12.9.0',
    sdk: 3,
    runtime: 'nodejs',
    platforms: ['local', 'cloud'],
    name: {en: 'Pulsehaus'},
    description: localizeKey('app.description'),
    tags: localizeText(({translate}) => translate('app.tags').split(/[,،] */)),
    category: ['tools'],
    brandColor: '#0074DB',
    author: {name: 'Pulsehaus'},
    permissions: [],
    images: getImagePaths(APP_ASSET_DIRECTORY),
    api: {receiveSync: {method: 'POST', path: '/sync/:token', public: true}},
    drivers: [createDriver()],
    flow: createFlowCards(),
    widgets: createWidgets(),
    capabilities: createCapabilities(),
  };
}
