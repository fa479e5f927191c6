import {FIXED_CAPABILITY_IDS} from '../lib/device/deviceKeys';
import {getCapabilityId, METRICS} from '../lib/metrics';
import type {Metric} from '../lib/metrics/Metric';
import {getIconPath} from './assetPaths';
import {localizeKey, localizeText} from './localizeText';

export const LAST_SYNC_ICON_NAME = 'refresh-cw';

const SENSOR_OPTIONS = {getable: true, setable: false, uiComponent: 'sensor'};

function createCapability(metric: Metric): object {
  const common = {
    ...SENSOR_OPTIONS,
    title: localizeText(localizer => metric.getTitle(localizer)),
    icon: getIconPath(metric.icon),
  };
  if (metric.valueKind !== 'number') {
    return {...common, type: 'string'};
  }

  const {unitLabelId, decimals} = metric;
  const units = unitLabelId
    ? localizeText(localizer => localizer.getUnitName(unitLabelId))
    : undefined;

  return {...common, type: 'number', units, decimals, insights: true};
}

export function createCapabilities(): Record<string, object> {
  return {
    [FIXED_CAPABILITY_IDS.lastSync]: {
      ...SENSOR_OPTIONS,
      type: 'string',
      title: localizeKey('device.lastSync'),
      icon: getIconPath(LAST_SYNC_ICON_NAME),
    },
    ...Object.fromEntries(
      METRICS.map(metric => [
        getCapabilityId(metric),
        createCapability(metric),
      ]),
    ),
  };
}
