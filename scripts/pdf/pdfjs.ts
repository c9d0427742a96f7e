import type { Canvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

interface Raster {
  /** Red, green, blue and alpha of each pixel, row by row. */
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Node's own `require` loads ES modules such as pdf.js, and Jest's does not. */
export const requireFromNode = process.getBuiltinModule('module').createRequire(__filename);
const pdfjs: typeof import('pdfjs-dist') = requireFromNode('pdfjs-dist/legacy/build/pdf.mjs');
const { createCanvas }: { createCanvas(width: number, height: number): Canvas } =
  requireFromNode('@napi-rs/canvas');

/** Rejects a damaged file that a viewer would repair in silence. */
export function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  // pdf.js takes ownership of the buffer, so it gets a copy.
  return pdfjs.getDocument({ data: Array.from(bytes), stopAtErrors: true }).promise;
}

/** `scale` is in pixels a point. */
export async function rasterizePage(page: PDFPageProxy, scale: number): Promise<Raster> {
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
}
