import type { CvContent } from '../generated';
import { layoutCv } from './layoutCv';
import { writePdf } from './writer/writePdf';

export interface RenderedPdf {
  bytes: Uint8Array;
  pageCount: number;
  /** Characters of the CV that no bundled font has. They are left out of the PDF. */
  unsupportedCharacters: string[];
}

/** The same arguments give the same bytes on every engine. Rejects when `photo` is not a JPEG. */
export async function renderPdf(cv: CvContent, photo: Uint8Array | null): Promise<RenderedPdf> {
  const { pages, unsupportedCharacters } = layoutCv(cv, { hasPhoto: photo !== null });
  // `cv.title` is the owner's private label, so the recipient sees the name instead.
  const author = cv.fullName.normalize('NFC').trim();
  const title = author ? `${author} – CV` : 'CV';
  const bytes = await writePdf(pages, { title, author, language: cv.language }, photo);
  return { bytes, pageCount: pages.length, unsupportedCharacters };
}
