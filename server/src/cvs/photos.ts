import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { runUserTransaction } from '../account/users.js';
import type { Queryable } from '../db/database.js';
import { photos } from '../db/schema/index.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { LIMITS } from '../limits.js';
import { findCvState, type CvReference } from './cvQueries.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 90;
/** Bounds the decoder's memory: a flat image of any size fits within the byte limit. */
const MAX_INPUT_PIXEL_COUNT = 5000 * 5000;

interface PhotoReference extends CvReference {
  photoKey: string;
}

/** Applies the EXIF orientation and crops to a square. Re-encoding drops all metadata, GPS included. */
async function normalizePhoto(bytes: Buffer): Promise<Buffer> {
  // sharp selects its decoder by content, so this keeps other formats away from theirs.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ProblemError('photo_invalid');
  }
  try {
    return await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .resize(LIMITS.photoSidePixelCount, LIMITS.photoSidePixelCount)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw new ProblemError('photo_invalid', { cause });
  }
}

async function assertCvHasPhotoKey(database: Queryable, reference: PhotoReference): Promise<void> {
  const cv = await findCvState(database, reference);
  if (!cv) {
    throw new ProblemError('cv_not_found');
  }
  if (cv.deletedAt) {
    throw new ProblemError('cv_deleted');
  }
  if (cv.photoKey !== reference.photoKey) {
    throw new ProblemError('photo_key_mismatch');
  }
}

export async function savePhoto(
  { database }: Dependencies,
  reference: PhotoReference,
  uploadedBytes: Buffer,
): Promise<void> {
  const photo = { photoKey: reference.photoKey, bytes: await normalizePhoto(uploadedBytes) };
  await runUserTransaction(database, reference.userId, async transaction => {
    await assertCvHasPhotoKey(transaction, reference);
    await transaction
      .insert(photos)
      .values({ cvId: reference.cvId, ...photo })
      .onConflictDoUpdate({ target: photos.cvId, set: photo });
  });
}

export async function getPhoto(
  { database }: Dependencies,
  reference: PhotoReference,
): Promise<Buffer> {
  await assertCvHasPhotoKey(database, reference);
  const [photo] = await database
    .select({ bytes: photos.bytes })
    .from(photos)
    .where(and(eq(photos.cvId, reference.cvId), eq(photos.photoKey, reference.photoKey)));
  if (!photo) {
    throw new ProblemError('photo_not_found');
  }
  return photo.bytes;
}
