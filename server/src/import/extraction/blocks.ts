import { BULLET } from './glyphCleanup.js';
import { hasSameStyle, isSameRow } from './lines.js';
import { isSectionHeading } from './sectionHeadings.js';
import type { PageLink, TextBlock, TextRun } from './types.js';

/** Baseline distance in font sizes. */
const MAX_LINE_PITCH = 1.7;
const YEAR = /\b(19|20)\d\d\b/;

/** Groups `lines`, given in drawing order, into blocks, and gives each link to the nearest block. */
export function createBlocks(lines: TextRun[], links: PageLink[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  lines.forEach((line, index) => {
    const block = blocks.at(-1);
    const previousLine = lines[index - 1];
    const nextLine = lines[index + 1];
    const startsTableRow = nextLine !== undefined && isSameRow(line, nextLine);
    if (block && previousLine && isNextLine(previousLine, line) && !startsTableRow) {
      block.lines.push(line);
      block.left = Math.min(block.left, line.left);
      block.right = Math.max(block.right, line.right);
      block.bottom = line.baseline;
      block.hasYear ||= YEAR.test(line.text);
    } else {
      blocks.push(createBlock(line, blocks.length));
    }
  });
  for (const link of links) {
    findNearestBlock(blocks, link)?.urls.push(link.url);
  }
  return blocks;
}

function createBlock(line: TextRun, drawingIndex: number): TextBlock {
  const { left, right, baseline, fontSize } = line;
  const top = baseline - fontSize;
  return {
    lines: [line],
    urls: [],
    left,
    right,
    top,
    bottom: baseline,
    firstLine: line,
    isHeading: isSectionHeading(line.text),
    hasYear: YEAR.test(line.text),
    drawingIndex,
  };
}

function isNextLine(previous: TextRun, line: TextRun): boolean {
  const pitch = (line.baseline - previous.baseline) / line.fontSize;
  const overlapsHorizontally = line.left < previous.right && previous.left < line.right;
  return (
    pitch > 0 &&
    pitch <= MAX_LINE_PITCH &&
    overlapsHorizontally &&
    hasSameStyle(previous, line) &&
    !line.text.startsWith(BULLET)
  );
}

function findNearestBlock(blocks: TextBlock[], { centerX, centerY }: PageLink) {
  const distances = blocks.map(({ left, right, top, bottom }) =>
    Math.hypot(
      Math.max(left - centerX, 0, centerX - right),
      Math.max(top - centerY, 0, centerY - bottom),
    ),
  );
  return blocks[distances.indexOf(Math.min(...distances))];
}
