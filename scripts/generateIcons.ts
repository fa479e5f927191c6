import sharp from 'sharp';

const LOGO_PATH = 'src/assets/logo.svg';
const ASSET_CATALOG_PATH = 'ios/Pulsehaus/Images.xcassets';

const APP_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 96;
const LAUNCH_LOGO_RADIUS_PT = 24;

/** iOS rounds the icon's corners itself, and App Store Connect rejects an alpha channel. */
async function generateAppIcon(): Promise<void> {
  await sharp(LOGO_PATH)
    .resize(APP_ICON_SIZE_PX)
    .removeAlpha()
    .toFile(`${ASSET_CATALOG_PATH}/AppIcon.appiconset/AppIcon.png`);
}

async function generateLaunchLogo(scale: number): Promise<void> {
  const sizePx = LAUNCH_LOGO_SIZE_PT * scale;
  const radiusPx = LAUNCH_LOGO_RADIUS_PT * scale;
  const cornerMask = Buffer.from(
    `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="${radiusPx}"/></svg>`,
  );

  await sharp(LOGO_PATH)
    .resize(sizePx)
    .composite([{input: cornerMask, blend: 'dest-in'}])
    .toFile(
      `${ASSET_CATALOG_PATH}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
}

void Promise.all([
  generateAppIcon(),
  generateLaunchLogo(2),
  generateLaunchLogo(3),
]);
