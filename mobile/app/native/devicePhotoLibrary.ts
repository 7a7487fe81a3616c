import { UPLOAD_IMAGE_SIDE_PIXELS } from '@fernlark/contract';
import { readGalleryOrigin } from '@fernlark/mobile/app/datatypes/exif';
import type { PhotoLibrary, PickedPhoto } from '@fernlark/mobile/app/dependencies';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const THUMBNAIL_SIDE_PIXELS = 320;
const JPEG_QUALITY = 0.85;

function toPickedPhoto({ assets }: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, origin: readGalleryOrigin(asset.exif ?? {}) } : null;
}

/** The caller releases the result: a decoded camera photo takes 50 MB or more outside the JavaScript heap. */
async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** `resize` also enlarges, and distorts when given both sides. */
function getReducedSize({ width, height }: ImageRef, maxSidePixels: number) {
  if (Math.max(width, height) <= maxSidePixels) return undefined;
  return width >= height ? { width: maxSidePixels } : { height: maxSidePixels };
}

/** Encodes `image` again, which drops its metadata. */
async function saveJpeg(image: ImageRef, maxSidePixels: number): Promise<string> {
  const resizedImage = await renderImage(image, getReducedSize(image, maxSidePixels));
  try {
    return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    resizedImage.release();
  }
}

export const devicePhotoLibrary: PhotoLibrary = {
  // The system picker runs outside the app and needs no permission.
  pickPhoto: async () =>
    toPickedPhoto(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', exif: true })),

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhoto(result) : null;
  },

  async preparePhoto(uri) {
    // Rendering applies the EXIF orientation. The picker's own width and height can be 0.
    const image = await renderImage(uri);
    try {
      return {
        aspectRatio: image.width / image.height,
        uri: await saveJpeg(image, UPLOAD_IMAGE_SIDE_PIXELS),
        thumbnailUri: await saveJpeg(image, THUMBNAIL_SIDE_PIXELS),
      };
    } finally {
      image.release();
    }
  },
};
