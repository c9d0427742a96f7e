import type { PDFDocument, PDFRef } from 'pdf-lib';
import { stripJpegMetadata } from './jpeg';

export interface EmbeddedPhoto {
  ref: PDFRef;
  /** Maps image space to an upright picture that covers the unit square, centred on it. */
  matrix: number[];
}

type LinearMap = [a: number, b: number, c: number, d: number];

const UPRIGHT: LinearMap = [1, 0, 0, 1];
const MAP_BY_ORIENTATION: Record<number, LinearMap> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, -1, -1, 0],
  6: [0, -1, 1, 0],
  7: [0, 1, 1, 0],
  8: [0, 1, -1, 0],
};

export async function embedPhoto(document: PDFDocument, jpeg: Uint8Array): Promise<EmbeddedPhoto> {
  const { bytes, orientation } = stripJpegMetadata(jpeg);
  const { ref, width, height } = await document.embedJpg(bytes);
  const xScale = width / Math.min(width, height);
  const yScale = height / Math.min(width, height);
  const map = MAP_BY_ORIENTATION[orientation] ?? UPRIGHT;
  const [a, b, c, d] = [map[0] * xScale, map[1] * xScale, map[2] * yScale, map[3] * yScale];
  return { ref, matrix: [a, b, c, d, (1 - a - c) / 2, (1 - b - d) / 2] };
}
