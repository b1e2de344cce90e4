// Draws the icon, the adaptive icon and the splash image into mobile/assets.
import path from 'node:path';
import { LOGO_PATH, PALETTE } from '@cornerpost/contracts';
import sharp from 'sharp';

const IMAGE_SIZE = 1024;
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');

/** `logoFraction` is the width of the logo's view box as a fraction of the image's. */
async function drawImage(fileName: string, background: string, logoFraction: number): Promise<void> {
  const logoSize = IMAGE_SIZE * logoFraction;
  const offset = (IMAGE_SIZE - logoSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
      ${background}
      <svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" viewBox="0 0 24 24">
        <path d="${LOGO_PATH}" fill="${PALETTE.background}" />
      </svg>
    </svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}

await drawImage('icon.png', `<rect width="100%" height="100%" fill="${PALETTE.selectionStrong}" />`, 0.72);
// Android's masks keep only a centred circle of 61% of the width.
await drawImage('adaptive-icon.png', '', 0.46);
await drawImage('splash.png', `<circle cx="50%" cy="50%" r="50%" fill="${PALETTE.selectionStrong}" />`, 0.58);
