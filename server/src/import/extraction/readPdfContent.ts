import { fileURLToPath } from 'node:url';
import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api.js';
import { SOFT_HYPHEN } from './drawnText.js';
import type { PageContent, PageLink, PdfContent, TextRun } from './types.js';

type Matrix = [number, number, number, number, number, number];

// pdf.js types these structures as `any`.
interface Annotation {
  url?: string;
  rect: [number, number, number, number];
}
interface Glyph {
  unicode: string;
  width: number;
}
type ShowTextArguments = [glyphsAndKerning: (Glyph | number)[]];
interface DocumentInfo {
  Producer?: string;
  Creator?: string;
}

const HYPHENATING_PRODUCER = /TeX|dvip|Typst/;
const LINK_SCHEME = /^(https?|mailto|tel):/i;

export function openPdf(data: Uint8Array): Promise<PDFDocumentProxy> {
  return getDocument({
    data,
    cMapUrl: fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json'))),
    isEvalSupported: false,
    // Skips the decoding of images, which hold no text.
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

export async function readPdfContent(document: PDFDocumentProxy): Promise<PdfContent> {
  const pages: PageContent[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  const info: DocumentInfo = (await document.getMetadata()).info;
  return { pages, isHyphenated: HYPHENATING_PRODUCER.test(`${info.Producer} ${info.Creator}`) };
}

async function readPage(page: PDFPageProxy): Promise<PageContent> {
  // Building the operator list also loads the fonts, whose names `createRun` reads.
  const glyphText = await readGlyphText(page);
  const { items } = await page.getTextContent({ disableNormalization: true });
  return {
    height: page.getViewport({ scale: 1 }).height,
    runs: items.flatMap(item => ('str' in item && item.str.trim() ? createRun(item, page) : [])),
    links: await readLinks(page),
    glyphText,
  };
}

async function readGlyphText(page: PDFPageProxy): Promise<string> {
  const { fnArray, argsArray } = await page.getOperatorList();
  return fnArray
    .flatMap((code, index) =>
      code === OPS.showText ? (argsArray[index] as ShowTextArguments)[0] : [],
    )
    .map(glyph => (typeof glyph === 'number' || isHiddenHyphen(glyph) ? '' : glyph.unicode))
    .join('');
}

function isHiddenHyphen({ unicode, width }: Glyph): boolean {
  return unicode === SOFT_HYPHEN && width === 0;
}

function createRun(item: TextItem, page: PDFPageProxy): TextRun {
  const { transform } = page.getViewport({ scale: 1 });
  const [a, b, c, d, left, baseline] = Util.transform(transform, item.transform) as Matrix;
  const fontSize = Math.hypot(c, d);
  const isHorizontal = Math.abs(a) >= Math.abs(b);
  const font = page.commonObjs.has(item.fontName)
    ? (page.commonObjs.get(item.fontName) as { name?: string })
    : null;
  return {
    text: item.str,
    left,
    right: left + (isHorizontal ? item.width : fontSize),
    baseline,
    fontSize,
    fontName: font?.name ?? item.fontName,
  };
}

async function readLinks(page: PDFPageProxy): Promise<PageLink[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = (await page.getAnnotations()) as Annotation[];
  return annotations.flatMap(({ url, rect: [x1, y1, x2, y2] }) => {
    if (!url || !LINK_SCHEME.test(url)) {
      return [];
    }
    const center = viewport.convertToViewportPoint((x1 + x2) / 2, (y1 + y2) / 2);
    const [centerX, centerY] = center as [number, number];
    return { url, centerX, centerY };
  });
}
