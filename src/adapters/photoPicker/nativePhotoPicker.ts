import { toByteArray } from 'base64-js';
import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { removePickerFiles } from '../files/nativeDirectories';
import { hasErrorCode } from '../hasErrorCode';
import { PHOTO_JPEG_QUALITY, PHOTO_SIZE } from './photoFormat';
import type { CropLabels, PhotoPicker, PhotoPickResult } from './types';

// Keeps a 48-megapixel photo from exhausting memory, and leaves pixels to zoom into.
const MAX_SOURCE_SIZE = 5 * PHOTO_SIZE;

/** The cropper re-encodes the pixels, which drops the source's EXIF data. */
async function cropPhoto(path: string, labels: CropLabels): Promise<PhotoPickResult> {
  try {
    const { data } = await openCropper({
      path,
      mediaType: 'photo',
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      compressImageQuality: PHOTO_JPEG_QUALITY,
      includeBase64: true,
      cropperCircleOverlay: true,
      showCropFrame: false,
      showCropGuidelines: false,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    if (!data) {
      throw new Error('openCropper returned no data');
    }
    return { status: 'picked', jpegBytes: toByteArray(data) };
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return { status: 'cancelled' };
    }
    if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
      return { status: 'denied' };
    }
    throw error;
  }
}

// The cropper has a picker too, but it asks for the whole library. The system picker needs no
// permission.
async function pickAndCropPhoto(labels: CropLabels): Promise<PhotoPickResult> {
  const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_SOURCE_SIZE,
    maxHeight: MAX_SOURCE_SIZE,
  });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return cropPhoto(uri, labels);
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: labels =>
    // A failed cleanup must not lose the photo; emptying the cache at the next launch repeats it.
    pickAndCropPhoto(labels).finally(() => removePickerFiles().catch(() => {})),
};
