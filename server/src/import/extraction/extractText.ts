import { LIMITS } from '../../limits.js';
import { composeText } from './composeText.js';
import { openPdf, readPdfContent } from './readPdfContent.js';
import type { ExtractionResult, PdfContent, RefusalCode } from './types.js';

/** Below this, the text is a scanner's watermark or a page number, not a CV. */
const MIN_LETTER_COUNT = 40;
/** Ten pages of dense 8 pt text. Bounds the size of the prompt. */
const MAX_TEXT_LENGTH = 80_000;

/** Parses untrusted bytes without a time or memory limit. Requests use `createPdfParser`. */
export async function extractText(data: Uint8Array): Promise<ExtractionResult> {
  const content = await readContent(data);
  if (typeof content === 'string') {
    return { refusalCode: content };
  }
  const text = composeText(content);
  if (text.length > MAX_TEXT_LENGTH) {
    return { refusalCode: 'pdf_too_complex' };
  }
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return letterCount < MIN_LETTER_COUNT ? { refusalCode: 'pdf_no_text' } : { text };
}

async function readContent(data: Uint8Array): Promise<PdfContent | RefusalCode> {
  try {
    const document = await openPdf(data);
    return document.numPages > LIMITS.importPageCount
      ? 'pdf_too_many_pages'
      : await readPdfContent(document);
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return needsPassword ? 'pdf_password_protected' : 'pdf_corrupt';
  }
}
