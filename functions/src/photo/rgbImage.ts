import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, UPLOAD_IMAGE_SIDE_PIXELS } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import sharp, { type Sharp } from 'sharp';
import { clamp, resizeBoxWithinImage, WHOLE_IMAGE, type Box } from './geometry';

// Uploads are untrusted, so no other decoder (SVG, TIFF, HEIF) may parse them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

/** An upright sRGB image with three bytes a pixel, in row order. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function createPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function rejectInvalidImage(cause: unknown): never {
  throw new ApiError('invalid_media', 'The image is not a complete JPEG, PNG or WebP file.', { cause });
}

/** Decodes `bytes` to at most `UPLOAD_IMAGE_SIDE_PIXELS` a side, with transparent areas in white. */
export async function decodeImage(bytes: Buffer): Promise<RgbImage> {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `The image has ${bytes.length} bytes; the limit is ${MAX_IMAGE_BYTES}.`,
    );
  }
  if (bytes.length === 0) throw new ApiError('invalid_media', 'The image file is empty.');

  // The header is checked here, because sharp's own pixel limit fails like a corrupt file.
  const source = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await source.metadata().catch(rejectInvalidImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `The image has ${width} × ${height} pixels; the limit is ${MAX_IMAGE_PIXELS}.`,
    );
  }
  const pipeline = source
    .resize(UPLOAD_IMAGE_SIDE_PIXELS, UPLOAD_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return renderImage(pipeline).catch(rejectInvalidImage);
}

/** Stretches the part of `image` in `box` to a square of `side` pixels. */
export function cropImage(image: RgbImage, box: Box, side: number): Promise<RgbImage> {
  const left = clamp(Math.round(box.x * image.width), 0, image.width - 1);
  const top = clamp(Math.round(box.y * image.height), 0, image.height - 1);
  const width = clamp(Math.round(box.w * image.width), 1, image.width - left);
  const height = clamp(Math.round(box.h * image.height), 1, image.height - top);
  return renderImage(
    createPipeline(image).extract({ left, top, width, height }).resize(side, side, { fit: 'fill' }),
  );
}

export function getCentreSquare({ width, height }: RgbImage): Box {
  const side = Math.min(width, height);
  return resizeBoxWithinImage(WHOLE_IMAGE, side / width, side / height);
}

/** Returns a square of `scale` times the longer side of `box`, at least `minSide` pixels, cut where the image is smaller. */
export function getSquareAround(box: Box, scale: number, { width, height }: RgbImage, minSide = 0): Box {
  const side = Math.max(minSide, scale * box.w * width, scale * box.h * height);
  return resizeBoxWithinImage(box, side / width, side / height);
}
