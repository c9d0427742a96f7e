import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createDeflate } from 'node:zlib';
import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  setCharacterSpacing,
  StandardFonts,
} from 'pdf-lib';

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const LINE_PITCH = 14;

export const CV_LINES = [
  'Deniz Whitfield',
  'deniz@example.com',
  'Experience',
  'Head of Mobile, Northgate Retail, Jan 2021 – Present',
];

/** Lines of text that run down from `y`, measured from the top of the page. */
export function createText(x, y, lines, style = {}) {
  return [lines].flat().map((text, index) => ({ text, x, y: y + index * LINE_PITCH, ...style }));
}

export function createHeading(x, y, text, size = 13) {
  return createText(x, y, text, { size, font: StandardFonts.HelveticaBold });
}

async function drawText(document, page, { text, x, y, size = 10, tracking = 0, url, ...style }) {
  const font = await document.embedFont(style.font ?? StandardFonts.Helvetica);
  page.pushOperators(setCharacterSpacing(tracking));
  page.drawText(text, { x, y: PAGE_HEIGHT - y, size, font });
  if (url) {
    const right = x + font.widthOfTextAtSize(text, size);
    const annotation = document.context.obj({
      Subtype: 'Link',
      Rect: [x, PAGE_HEIGHT - y, right, PAGE_HEIGHT - y + size],
      A: { S: 'URI', URI: PDFString.of(url) },
    });
    page.node.addAnnot(document.context.register(annotation));
  }
}

async function createDocument(pages) {
  const document = await PDFDocument.create();
  for (const texts of pages) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    for (const text of texts.flat()) {
      await drawText(document, page, text);
    }
  }
  return document;
}

async function saveDocument(document) {
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** Each page is a list of `createText` results, drawn in the given order. */
export async function createPdf(pages, producer = 'Microsoft Word') {
  const document = await createDocument(pages);
  document.setProducer(producer);
  return saveDocument(document);
}

export function createTextPdf(lines = CV_LINES, pageCount = 1) {
  return createPdf(Array.from({ length: pageCount }, () => [createText(50, 150, lines)]));
}

export async function createScannedPdf(watermark = []) {
  const document = await createDocument([[createText(400, 820, watermark)]]);
  const image = document.context.flateStream(new Uint8Array(64).fill(200), {
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  });
  const { node } = document.getPage(0);
  node.setXObject(PDFName.of('Scan'), document.context.register(image));
  const content = document.context.stream('q 595 0 0 842 0 0 cm /Scan Do Q');
  node.addContentStream(document.context.register(content));
  return saveDocument(document);
}

/** pdf-lib cannot encrypt, but a reader stops at password hashes that the empty password fails. */
export async function createPasswordProtectedPdf() {
  const document = await createDocument([[createText(50, 150, CV_LINES)]]);
  const { context } = document;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 }),
  );
  return saveDocument(document);
}

export async function createInflatingPdf(inflatedMegabyteCount) {
  const megabyte = Buffer.alloc(1024 * 1024, ' ');
  const chunks = Readable.from(Array(inflatedMegabyteCount).fill(megabyte));
  const compressed = await buffer(chunks.pipe(createDeflate({ level: 1 })));
  const document = await createDocument([[createText(50, 150, CV_LINES)]]);
  const stream = document.context.stream(compressed, { Filter: 'FlateDecode' });
  document.getPage(0).node.addContentStream(document.context.register(stream));
  return saveDocument(document);
}
