import sharp from 'sharp';
import { ApiError } from '../errors.js';

const AVATAR_SIZE_PX = 256;
const MAX_PIXEL_COUNT = 25_000_000;
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

function throwInvalidImage() {
  throw new ApiError('invalid_image', `avatar: Expected one of ${INPUT_FORMATS.join(', ')}`);
}

/** Returns a square JPEG of `upload`, upright and without metadata. */
export async function encodeAvatarImage(upload) {
  if (upload.length === 0) throwInvalidImage();
  // metadata() reads only the header, so the pixel limit applies before anything is decoded.
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidImage);
  if (!INPUT_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `avatar: Expected at most ${MAX_PIXEL_COUNT} pixels`);
  }
  return image
    .autoOrient()
    .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidImage);
}
