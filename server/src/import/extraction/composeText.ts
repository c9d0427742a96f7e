import { createBlocks } from './blocks.js';
import { composeAccents } from './glyphCleanup.js';
import { createLines } from './lines.js';
import { findMarginLines, removePageNumber } from './marginLines.js';
import { arrangeInRows } from './readingOrder.js';
import type { PageLink, PdfContent, TextBlock, TextRun } from './types.js';
import { joinWrappedWords } from './wrappedWords.js';

/**
 * Returns the document as plain text in reading order. A tab separates the cells of a row, a link
 * target follows its block in angle brackets, and headers and footers come once, at the end.
 */
export function composeText({ pages, isHyphenated }: PdfContent): string {
  const linedPages = pages.map(page => ({ ...page, lines: createLines(page) }));
  const marginLines = findMarginLines(linedPages);

  // The pages are stacked into one, so that a column is read to its end across page breaks.
  const bodyLines: TextRun[] = [];
  const links: PageLink[] = [];
  let pageTop = 0;
  for (const page of linedPages) {
    for (const line of page.lines.filter(pageLine => !marginLines.has(pageLine))) {
      bodyLines.push({ ...line, baseline: pageTop + line.baseline });
    }
    for (const link of page.links) {
      links.push({ ...link, centerY: pageTop + link.centerY });
    }
    pageTop += page.height;
  }

  const rows = arrangeInRows(createBlocks(bodyLines, links));
  const marginTexts = new Set([...marginLines].map(line => removePageNumber(line.text)));
  const text = [...rows.map(row => row.map(formatBlock).join('\t')), ...marginTexts]
    .filter(Boolean)
    .join('\n');
  return joinWrappedWords(composeAccents(text), isHyphenated);
}

function formatBlock({ lines, urls }: TextBlock): string {
  const linkTargets = [...new Set(urls)].map(url => ` <${url}>`);
  return lines.map(line => line.text).join('\n') + linkTargets.join('');
}
