import {build} from 'esbuild';
import path from 'node:path';

import {INTERFACE_ICON_NAMES} from '../views/common/ViewIconName';
import {
  METRIC_ICON_NAMES,
  PHONE_ASSET_DIRECTORY,
  readIconShapes,
  readLogoShapes,
} from './icons';

const VIEW_DIRECTORY = path.join(__dirname, '../views');

/** The source path of each file that a view expects beside its HTML, by file name. */
export const FONT_PATHS: ReadonlyMap<string, string> = new Map(
  ['Rubik-Regular.ttf', 'Rubik-SemiBold.ttf'].map(fileName => [
    fileName,
    path.join(PHONE_ASSET_DIRECTORY, 'fonts', fileName),
  ]),
);

/** Bundles a script or a style sheet for the web views of the Homey app. */
export async function bundleFile(entryPath: string): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    external: ['*.ttf'],
    target: ['safari15', 'chrome100'],
    // The nearest tsconfig.json may need packages that only the hub's own install provides.
    tsconfigRaw: {},
  });

  return outputFiles.map(file => file.text).join('');
}

function createIconSprite(): string {
  const symbols = [...METRIC_ICON_NAMES, ...INTERFACE_ICON_NAMES].map(
    name =>
      `<symbol id="icon-${name}" viewBox="0 0 24 24">${readIconShapes(name)}</symbol>`,
  );
  const logo = `<symbol id="icon-logo" viewBox="0 0 100 100">${readLogoShapes('currentColor')}</symbol>`;

  return `<svg style="display: none">${logo}${symbols.join('')}</svg>`;
}

async function buildFragment(viewName: 'widget' | 'pairing'): Promise<string> {
  const [style, script] = await Promise.all([
    bundleFile(path.join(VIEW_DIRECTORY, viewName, `${viewName}.css`)),
    bundleFile(path.join(VIEW_DIRECTORY, viewName, 'main.ts')),
  ]);

  return `<style>${style}</style>
${createIconSprite()}
<main id="pulsehaus"></main>
<script>${script}</script>`;
}

/** Returns the fragment that Homey inserts into its pairing or repair page. */
export function buildPairingHtml(): Promise<string> {
  return buildFragment('pairing');
}

/** Returns the page of every widget. What it draws depends on the model that its API returns. */
export async function buildWidgetHtml(): Promise<string> {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
</head>
<body class="homey-widget">${await buildFragment('widget')}</body>
</html>`;
}
