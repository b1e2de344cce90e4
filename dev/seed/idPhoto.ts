import sharp from 'sharp';
import { SPECIMEN_CARD_SVG } from './specimenCard';

/** Draws a specimen ID card. Returns the JPEG in base64. */
export async function drawIdPhoto(): Promise<string> {
  return (await sharp(Buffer.from(SPECIMEN_CARD_SVG)).jpeg().toBuffer()).toString('base64');
}
