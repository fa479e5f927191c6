import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {DRIVER_ID} from '../lib/device/deviceKeys';
import {WIDGET_IDS} from '../lib/widgets/widgetSettings';
import {
  APP_ASSET_DIRECTORY,
  DRIVER_ASSET_DIRECTORY,
  getIconPath,
  getImagePaths,
  IMAGE_SIZES,
  PAIRING_VIEW_ID,
} from '../manifest/assetPaths';
import {LAST_SYNC_ICON_NAME} from '../manifest/createCapabilities';
import {createManifest} from '../manifest/createManifest';
import {drawWidgetPreview, PREVIEW_THEMES} from './artwork/drawWidgetPreview';
import {drawDocument, drawIcon} from './artwork/shapes';
import {drawAppImage, drawDriverImage} from './artwork/storeImages';
import {buildPairingHtml, buildWidgetHtml, FONT_PATHS} from './buildViews';
import {
  METRIC_ICON_NAMES,
  PHONE_ASSET_DIRECTORY,
  readLogoShapes,
} from './icons';

// Writes the files that the Homey CLI expects and Git ignores: the manifest, icons, images and views.

const APP_IMAGE_WIDTHS_PX = {small: 250, large: 500, xlarge: 1000};
const DRIVER_IMAGE_WIDTHS_PX = {small: 75, large: 500, xlarge: 1000};
const WIDGET_PREVIEW_WIDTH_PX = 1024;

async function writeAppFile(
  appPath: string,
  content: string | Buffer,
): Promise<void> {
  const filePath = path.join(__dirname, '..', appPath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, content);
}

async function writeImage(
  appPath: string,
  svg: string,
  widthPx: number,
): Promise<void> {
  const png = await sharp(Buffer.from(svg)).resize(widthPx).png().toBuffer();
  await writeAppFile(appPath, png);
}

async function writeView(appPath: string, html: string): Promise<void> {
  await writeAppFile(appPath, html);

  for (const [fileName, sourcePath] of FONT_PATHS) {
    const fontPath = path.join(path.dirname(appPath), fileName);
    await writeAppFile(fontPath, await readFile(sourcePath));
  }
}

function drawIconDocument(iconName: string): string {
  const icon = drawIcon(iconName, '#000000', {x: 12, y: 12}, 24);
  return drawDocument('0 0 24 24', icon);
}

async function generateIcons(): Promise<void> {
  await writeAppFile(
    `${APP_ASSET_DIRECTORY}/icon.svg`,
    drawDocument('16 16 68 68', readLogoShapes('#000000')),
  );
  await writeAppFile(
    `${DRIVER_ASSET_DIRECTORY}/icon.svg`,
    drawIconDocument('heart-pulse'),
  );

  for (const iconName of [...METRIC_ICON_NAMES, LAST_SYNC_ICON_NAME]) {
    await writeAppFile(getIconPath(iconName), drawIconDocument(iconName));
  }
}

async function generateStoreImages(): Promise<void> {
  for (const size of IMAGE_SIZES) {
    await writeImage(
      getImagePaths(APP_ASSET_DIRECTORY)[size],
      drawAppImage(),
      APP_IMAGE_WIDTHS_PX[size],
    );
    await writeImage(
      getImagePaths(DRIVER_ASSET_DIRECTORY)[size],
      drawDriverImage(),
      DRIVER_IMAGE_WIDTHS_PX[size],
    );
  }
}

async function generateWidgets(): Promise<void> {
  const html = await buildWidgetHtml();

  for (const widgetId of WIDGET_IDS) {
    await writeView(`/widgets/${widgetId}/public/index.html`, html);

    for (const theme of PREVIEW_THEMES) {
      await writeImage(
        `/widgets/${widgetId}/preview-${theme.name}.png`,
        drawWidgetPreview(widgetId, theme),
        WIDGET_PREVIEW_WIDTH_PX,
      );
    }
  }
}

async function generatePairingViews(): Promise<void> {
  const html = await buildPairingHtml();

  for (const sessionKind of ['pair', 'repair']) {
    const directory = `/drivers/${DRIVER_ID}/${sessionKind}`;
    await writeView(`${directory}/${PAIRING_VIEW_ID}.html`, html);
  }
}

/** The font's license requires that it is distributed with the font. */
async function copyFontLicense(): Promise<void> {
  const license = await readFile(
    path.join(PHONE_ASSET_DIRECTORY, 'fonts/OFL.txt'),
  );
  await writeAppFile(`${APP_ASSET_DIRECTORY}/Rubik-OFL.txt`, license);
}

void Promise.all([
  writeAppFile('/app.json', JSON.stringify(createManifest(), null, 2)),
  generateIcons(),
  generateStoreImages(),
  generateWidgets(),
  generatePairingViews(),
  copyFontLicense(),
]);
