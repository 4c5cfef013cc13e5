// Renders assets/images from assets/svg.
import { mkdir, readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INPUT_DIRECTORY = fileURLToPath(new URL('../../assets/svg', import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../assets/images', import.meta.url));
const APP_ICON_SIZE = 1024;
const PORTRAIT_SIZE = 264;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

// Android crops an adaptive icon to a circle of 61% of its width, and a splash icon to 67%.
const LOGO_IMAGES = [
  { fileName: 'logo.png', size: 360, padding: 0 },
  { fileName: 'splash-icon.png', size: 1024, padding: 192 },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, padding: 256 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, padding: 256, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, padding: 4, isMonochrome: true },
];

function loadSvg(fileName, size) {
  return sharp(`${INPUT_DIRECTORY}/${fileName}`).resize(size, size);
}

// The App Store rejects an icon with an alpha channel.
async function writeAppIcon() {
  await loadSvg('app-icon.svg', APP_ICON_SIZE)
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/icon.png`);
}

async function writeLogoImage({ fileName, size, padding, isMonochrome }) {
  const logo = await loadSvg('logo-on-dark.svg', size - 2 * padding)
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: TRANSPARENT,
    })
    .toBuffer();
  // linear(0, 255) sets every colour channel to white and keeps the alpha channel.
  const image = isMonochrome ? sharp(logo).linear(0, 255) : sharp(logo);
  await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

async function writePortrait(fileName) {
  await loadSvg(`instructors/${fileName}`, PORTRAIT_SIZE)
    .webp({ quality: 90, effort: 6, smartSubsample: true })
    .toFile(`${OUTPUT_DIRECTORY}/instructors/${basename(fileName, '.svg')}.webp`);
}

const portraitFileNames = await readdir(`${INPUT_DIRECTORY}/instructors`);
await mkdir(`${OUTPUT_DIRECTORY}/instructors`, { recursive: true });
const results = await Promise.all([
  writeAppIcon(),
  ...LOGO_IMAGES.map(writeLogoImage),
  ...portraitFileNames.map(writePortrait),
]);
console.log(`Rendered ${results.length} images`);
