/** The extracted text and the size in points of each page. */
export async function readPdfPages(bytes: Uint8Array) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const text = items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
    pages.push({ text, width, height });
  }
  await pdf.destroy();
  return pages;
}
