// Renders every raster copy of src/assets/images/logo.svg. The output is committed.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../src/assets/colors.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const LOGO_PATH = path.join(PROJECT_ROOT, 'src/assets/images/logo.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Yardkey/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const TRANSPARENT = '#FFFFFF00';

// Sizes are in dp. Android can mask the launcher icon to a 66 dp circle and the launch logo to a
// 192 dp circle.
const ANDROID_IMAGES = [
  { resourceType: 'mipmap', name: 'ic_launcher_foreground', size: 108, logoSize: 48 },
  { resourceType: 'drawable', name: 'launch_logo', size: 288, logoSize: 128 },
  { resourceType: 'drawable', name: 'ic_notification', size: 24, logoSize: 24 },
];

const IMAGES = [
  { outputPath: 'src/assets/images/logo.png', size: 384 },
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoSize: 700,
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: 128 * scale,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ resourceType, name, size, logoSize }) => ({
      outputPath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
      size: size * scale,
      logoSize: logoSize * scale,
    })),
  ),
];

const renderImage = async ({ outputPath, size, logoSize = size, isOpaque = false }) => {
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  const background = isOpaque ? colors.primary : TRANSPARENT;
  const margin = (size - logoSize) / 2;

  await mkdir(path.dirname(absolutePath), { recursive: true });
  await sharp(LOGO_PATH)
    .resize(logoSize)
    .flatten(isOpaque && { background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .png({ compressionLevel: 9 })
    .toFile(absolutePath);
};

await Promise.all(IMAGES.map(renderImage));
console.log(`Wrote ${IMAGES.length} images.`);
