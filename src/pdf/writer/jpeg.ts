import { mergeUint8Arrays } from 'pdf-lib';

interface CleanJpeg {
  bytes: Uint8Array;
  /** The EXIF orientation, from 1 (upright) to 8. */
  orientation: number;
}

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const EXIF_MARKER = 0xffe1;
const ADOBE_MARKER = 0xffee;
const COMMENT_MARKER = 0xfffe;
const EXIF_SIGNATURE = 0x45786966;
const TIFF_OFFSET = 10;
const TIFF_LITTLE_ENDIAN = 0x4949;
const TIFF_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** APP1 to APP15 and comments, except Adobe's segment, which says how to decode the colours. */
function isMetadataMarker(marker: number): boolean {
  const isApplicationMarker = marker >= EXIF_MARKER && marker <= 0xffef;
  return (isApplicationMarker && marker !== ADOBE_MARKER) || marker === COMMENT_MARKER;
}

function readOrientation(segment: Uint8Array): number | null {
  if (segment.length < TIFF_OFFSET + 8 || createView(segment).getUint32(4) !== EXIF_SIGNATURE) {
    return null;
  }
  const tiff = createView(segment.subarray(TIFF_OFFSET));
  const isLittleEndian = tiff.getUint16(0) === TIFF_LITTLE_ENDIAN;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.byteLength) {
    return null;
  }
  const entriesLength = tiff.getUint16(directoryOffset, isLittleEndian) * TIFF_ENTRY_LENGTH;
  const end = Math.min(tiff.byteLength, directoryOffset + 2 + entriesLength);
  for (
    let offset = directoryOffset + 2;
    offset + TIFF_ENTRY_LENGTH <= end;
    offset += TIFF_ENTRY_LENGTH
  ) {
    if (tiff.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(offset + 8, isLittleEndian);
    }
  }
  return null;
}

/** A PDF embeds a JPEG as it is, so its metadata, such as where it was taken, is removed first. */
export function stripJpegMetadata(jpeg: Uint8Array): CleanJpeg {
  const view = createView(jpeg);
  if (jpeg.length < 2 || view.getUint16(0) !== START_OF_IMAGE) {
    throw new Error('photo is not a JPEG: it has no start-of-image marker');
  }
  const keptSegments = [jpeg.subarray(0, 2)];
  let orientation: number | null = null;
  let offset = 2;
  while (offset + 4 <= jpeg.length) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN) {
      const bytes = mergeUint8Arrays([...keptSegments, jpeg.subarray(offset)]);
      return { bytes, orientation: orientation ?? 1 };
    }
    const segment = jpeg.subarray(offset, offset + 2 + view.getUint16(offset + 2));
    if (marker === EXIF_MARKER) {
      orientation ??= readOrientation(segment);
    }
    if (!isMetadataMarker(marker)) {
      keptSegments.push(segment);
    }
    offset += segment.length;
  }
  throw new Error(`photo is not a JPEG: its ${jpeg.length} bytes hold no image data`);
}
