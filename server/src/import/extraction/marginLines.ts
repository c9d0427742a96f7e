import { isSameRow } from './lines.js';
import type { TextRun } from './types.js';

interface PageLines {
  height: number;
  lines: TextRun[];
}

const MARGIN_HEIGHT_RATIO = 0.13;
/** Baseline distance, in font sizes, that sets a header or footer apart from the body. */
const MIN_BODY_DISTANCE = 2;
const PAGE_NUMBER =
  /(?:^|[\s|·–-]+)(?:(?:page|sayfa) \d{1,2}(?: ?(?:\/|of) ?\d{1,2})?|\d{1,2} ?(?:\/|of) ?\d{1,2})$|^[\s–-]*\d{1,2}[\s–-]*$/i;

/**
 * Finds running headers, footers and page numbers, which would interrupt an entry that continues
 * on the next page. The top of the first page is body text.
 */
export function findMarginLines(pages: PageLines[]): Set<TextRun> {
  const edgeRows = pages.flatMap(page => [findEdgeRow(page, 'top'), findEdgeRow(page, 'bottom')]);
  const marginRows = edgeRows
    .slice(1)
    .filter(row => row.some(line => PAGE_NUMBER.test(line.text) || isRepeated(line, edgeRows)));
  return new Set(marginRows.flat());
}

export function removePageNumber(text: string): string {
  return text.replace(PAGE_NUMBER, '');
}

/** Returns the outermost row, if it lies in the margin and apart from the other lines. */
function findEdgeRow({ height, lines }: PageLines, edge: 'top' | 'bottom'): TextRun[] {
  function getDepth(line: TextRun): number {
    return edge === 'top' ? line.baseline : height - line.baseline;
  }
  const sortedLines = [...lines].sort((first, second) => getDepth(first) - getDepth(second));
  const [outermost] = sortedLines;
  if (!outermost || getDepth(outermost) > height * MARGIN_HEIGHT_RATIO) {
    return [];
  }
  const row = sortedLines.filter(line => isSameRow(line, outermost));
  const bodyLine = sortedLines[row.length];
  const bodyDistance = bodyLine ? getDepth(bodyLine) - getDepth(outermost) : Infinity;
  return bodyDistance >= MIN_BODY_DISTANCE * outermost.fontSize ? row : [];
}

function isRepeated(line: TextRun, edgeRows: TextRun[][]): boolean {
  return edgeRows
    .flat()
    .some(other => other !== line && other.text === line.text && isSameRow(other, line));
}
