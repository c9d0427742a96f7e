import { PDFString, toHexString, utf8Encode, type PDFContext, type PDFDict } from 'pdf-lib';
import type { TextItem } from '../layout/page';
import { roundLength, toPdfY } from './operators';

const PRINT_FLAG = 4;

/** A URI action holds printable ASCII only, and `PDFString` does not escape its delimiters. */
function encodeUri(url: string): PDFString {
  const asciiUrl = url.replace(/[^!-~]+/g, characters =>
    Array.from(utf8Encode(characters, false), byte => `%${toHexString(byte)}`).join(''),
  );
  return PDFString.of(asciiUrl.replace(/[()\\]/g, '\\$&'));
}

export function createLinkAnnotation(context: PDFContext, item: TextItem, url: string): PDFDict {
  const { x, y, width, size } = item;
  return context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [roundLength(x), toPdfY(y + size * 0.25), roundLength(x + width), toPdfY(y - size * 0.9)],
    Border: [0, 0, 0],
    F: PRINT_FLAG,
    A: { S: 'URI', URI: encodeUri(url) },
  });
}
