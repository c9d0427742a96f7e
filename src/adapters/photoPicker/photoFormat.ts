import { LIMITS } from '../../generated';

/** Width and height of a cropped photo, in pixels. */
export const PHOTO_SIZE = LIMITS.photoSidePixelCount;

export const PHOTO_JPEG_QUALITY = 0.88;
