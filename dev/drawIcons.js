/** Renders the app icons and launch images of both phone projects from mobile/assets/logo.svg. */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
const ANDROID_RESOURCES = path.join(MOBILE_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSETS = path.join(MOBILE_DIRECTORY, 'ios/TakkyuBiyori/Images.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_SIZE = 160;

// The logo's only <rect> is its rounded background.
const logo = await readFile(path.join(MOBILE_DIRECTORY, 'assets/logo.svg'), 'utf8');
const [backgroundElement, backgroundColor] = logo.match(/<rect [^>]*fill="([^"]+)"[^>]*\/>/);
const foreground = logo.replace(backgroundElement, '');

/** Rasterizes `svg` at `size` pixels square, with `margin` transparent pixels on each side. */
const renderSvg = (svg, size, margin = 0) =>
  sharp(Buffer.from(svg))
    .resize(size, size)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });

const writeImage = async (file, image) => {
  await mkdir(path.dirname(file), { recursive: true });
  await image.toFile(file);
};

const writeAndroidImages = async () => {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderSvg(logo, 44 * scale, 2 * scale),
    );
    // An adaptive icon layer is 108 dp; launchers may mask all but a central 66 dp circle.
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderSvg(foreground, 72 * scale, 18 * scale),
    );
    // A splash screen icon is 288 dp, masked to a central 192 dp circle.
    await writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      renderSvg(foreground, LAUNCH_LOGO_SIZE * scale, 64 * scale),
    );
  }
};

const writeIosImages = async () => {
  // The App Store rejects an icon that has an alpha channel; iOS rounds the corners.
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderSvg(foreground, 1024).flatten({ background: backgroundColor }).removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderSvg(foreground, LAUNCH_LOGO_SIZE * scale),
    );
  }
};

await writeAndroidImages();
await writeIosImages();
