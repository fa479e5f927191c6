import {
  DRIVER_ID,
  FIXED_CAPABILITY_IDS,
  SETTING_IDS,
} from '../lib/device/deviceKeys';
import {SYNC_URL_KINDS} from '../lib/device/SyncUrl';
import {MAX_EVENT_AGE_MINUTES} from '../lib/events/EventContext';
import {
  DRIVER_ASSET_DIRECTORY,
  getImagePaths,
  PAIRING_VIEW_ID,
} from './assetPaths';
import {localizeKey, localizeText} from './localizeText';

const MAINTENANCE_ACTIONS = ['replaceToken', 'eraseData'] as const;

function createSettings(): object[] {
  const urlSettings = SYNC_URL_KINDS.map(kind => ({
    id: SETTING_IDS[kind],
    type: 'textarea',
    label: localizeKey(`settings.${kind}.label`),
    hint: localizeKey(`settings.${kind}.hint`),
    value: '',
  }));
  const maxEventAgeSetting = {
    id: SETTING_IDS.maxEventAge,
    type: 'number',
    label: localizeKey('settings.maxEventAge.label'),
    hint: localizeKey('settings.maxEventAge.hint'),
    units: localizeText(localizer => localizer.getUnitName('minutes')),
    value: MAX_EVENT_AGE_MINUTES.default,
    min: MAX_EVENT_AGE_MINUTES.min,
    max: MAX_EVENT_AGE_MINUTES.max,
  };

  return [
    {
      type: 'group',
      label: localizeKey('settings.syncUrlGroup'),
      children: urlSettings,
    },
    {
      type: 'group',
      label: localizeKey('settings.flowGroup'),
      children: [maxEventAgeSetting],
    },
  ];
}

export function createDriver() {
  const capabilitiesOptions = Object.fromEntries(
    MAINTENANCE_ACTIONS.map(action => [
      FIXED_CAPABILITY_IDS[action],
      {
        maintenanceAction: true,
        title: localizeKey(`device.${action}.title`),
        desc: localizeKey(`device.${action}.hint`),
      },
    ]),
  );

  return {
    id: DRIVER_ID,
    name: localizeKey('device.name'),
    class: 'sensor',
    platforms: ['local', 'cloud'],
    connectivity: ['cloud'],
    images: getImagePaths(DRIVER_ASSET_DIRECTORY),
    capabilities: Object.values(FIXED_CAPABILITY_IDS),
    capabilitiesOptions,
    pair: [{id: PAIRING_VIEW_ID}],
    repair: [{id: PAIRING_VIEW_ID}],
    settings: createSettings(),
  };
}
