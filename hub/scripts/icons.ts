import {readFileSync} from 'node:fs';
import path from 'node:path';

import {METRICS} from '../lib/metrics';

/** The logo and fonts are the phone app's. */
export const PHONE_ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');

export const METRIC_ICON_NAMES = [
  ...new Set(METRICS.map(metric => metric.icon)),
];

export const STROKE_ATTRIBUTES =
  'fill="none" stroke-linecap="round" stroke-linejoin="round"';

/** Returns the shapes of a Lucide icon, without paint, for a 24 × 24 view box. */
export function readIconShapes(iconName: string): string {
  const iconPath = require.resolve(`lucide-static/icons/${iconName}.svg`);

  return readFileSync(iconPath, 'utf8')
    .replace(/^.*?<svg[^>]*>|<\/svg>/gs, '')
    .trim();
}

/** Returns the logo's paths in `color`, for a 100 × 100 view box. */
export function readLogoShapes(color: string): string {
  const svg = readFileSync(
    path.join(PHONE_ASSET_DIRECTORY, 'logo.svg'),
    'utf8',
  );
  const paths = svg.match(/<path[^>]+>/g) ?? [];

  return `<g ${STROKE_ATTRIBUTES} stroke="${color}">${paths.join('')}</g>`;
}
