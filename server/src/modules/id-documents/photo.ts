import { MAX_ID_PHOTO_BYTES } from '@cornerpost/contracts';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { DomainError } from '../../errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 1600;
const MAX_CONCURRENT_PHOTOS = 2;

// Each photo is decoded once, so the operation cache would only keep IDs in memory.
sharp.cache(false);
// Threads for each photo. Every further one needs buffers of its own, and takes a core from requests.
sharp.concurrency(1);

// Bounds the memory of decoded photos, and leaves two of Node's four pool threads for DNS, files and compression.
const encodingQueue = pLimit(MAX_CONCURRENT_PHOTOS);

/** Re-encodes the photo. That removes its metadata and, unlike reading the header, detects a truncated file. */
export async function sanitizeIdPhoto(base64Photo: string): Promise<Buffer> {
  const photo = Buffer.from(base64Photo, 'base64');
  if (photo.length > MAX_ID_PHOTO_BYTES) {
    throw new DomainError('payload_too_large', `photo has ${photo.length} bytes; the limit is ${MAX_ID_PHOTO_BYTES}`);
  }
  if (!photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new DomainError('invalid_photo', 'photo is not a JPEG');
  }
  try {
    return await encodingQueue(() =>
      sharp(photo, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
        .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        // Optimized Huffman tables would need the whole decoded photo in memory at once.
        .jpeg({ quality: 75, optimizeCoding: false })
        .toBuffer(),
    );
  } catch {
    throw new DomainError(
      'invalid_photo',
      `photo is a truncated or damaged JPEG, or exceeds ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}
