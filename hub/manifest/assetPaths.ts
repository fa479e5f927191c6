import {DRIVER_ID} from '../lib/device/deviceKeys';

// Paths are relative to the app's root, as the manifest writes them.

export const IMAGE_SIZES = ['small', 'large', 'xlarge'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

export const APP_ASSET_DIRECTORY = '/assets';
export const DRIVER_ASSET_DIRECTORY = `/drivers/${DRIVER_ID}/assets`;

/** Homey loads `pair/<id>.html` and `repair/<id>.html` from the driver's directory. */
export const PAIRING_VIEW_ID = 'connect';

export function getImagePaths(directory: string): Record<ImageSize, string> {
  return {
    small: `${directory}/images/small.png`,
    large: `${directory}/images/large.png`,
    xlarge: `${directory}/images/xlarge.png`,
  };
}

export function getIconPath(iconName: string): string {
  return `${APP_ASSET_DIRECTORY}/icons/${iconName}.svg`;
}
