import { openPdf, rasterizePage } from '../../../scripts/pdf/pdfjs';
import { layoutCv } from '../../../src/pdf/layoutCv';
import { renderPdf } from '../../../src/pdf/renderPdf';

// Both readers return pages of `{text, runs}`, so the same fault finders serve either.

export async function inspectPdf(bytes, inspect) {
  const document = await openPdf(bytes);
  try {
    return await inspect(document);
  } finally {
    await document.destroy();
  }
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const runs = items
    .filter(item => item.str.trim() !== '')
    .map(({ str, transform, width: runWidth }) => ({
      text: str,
      x: transform[4],
      y: height - transform[5],
      width: runWidth,
      size: transform[0],
    }));
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  const urls = (await page.getAnnotations()).map(annotation => annotation.unsafeUrl);
  return { width, height, text: text.replace(/\s+/g, ' ').trim(), runs, urls };
}

/** The pages as pdf.js, an independent reader, extracts them. */
export function readPdfPages(bytes) {
  return inspectPdf(bytes, async document => {
    const pageNumbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
    return Promise.all(pageNumbers.map(async number => readPage(await document.getPage(number))));
  });
}

export async function exportPages(cv) {
  return readPdfPages((await renderPdf(cv, null)).bytes);
}

export async function exportText(cv) {
  return (await exportPages(cv)).map(page => page.text).join(' ');
}

export function rasterizeFirstPage(bytes, scale) {
  return inspectPdf(bytes, async document => rasterizePage(await document.getPage(1), scale));
}

export function getTextItems(page) {
  return page.items.filter(item => item.kind === 'text');
}

/** The pages as laid out, which is fast enough for hundreds of CVs. */
export function layoutPages(cv) {
  return layoutCv(cv, { hasPhoto: false }).pages.map(page => {
    const runs = getTextItems(page);
    return { text: runs.map(run => run.text).join(''), runs };
  });
}

export function findPageIndex(pages, text) {
  return pages.findIndex(page => page.text.includes(text));
}
