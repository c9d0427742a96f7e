import { alignBox, arrangeRow, EMPTY_BOX, isEmptyBox, stackBoxes } from './box';
import type { Alignment, Box } from './box';
import { breakIntoBalancedLines, breakIntoLines } from './lineBreaking';

interface FlowOptions {
  /** Between two boxes, or on each side of `separator`. */
  gap: number;
  /** Drawn between neighbours only, so that no row starts or ends with it. */
  separator?: Box;
  align?: Alignment;
}

/** Sets `boxes` like the words of a paragraph, and returns one box for each row. */
export function createFlowRows(boxes: Box[], maxWidth: number, options: FlowOptions): Box[] {
  const { gap, separator = EMPTY_BOX, align } = options;
  const gapBefore = isEmptyBox(separator) ? gap : 2 * gap + separator.width;
  const tokens = boxes
    .filter(box => !isEmptyBox(box))
    .map(box => ({ box, width: box.width, gapBefore }));
  const breakLines = align === 'center' ? breakIntoBalancedLines : breakIntoLines;
  return breakLines(tokens, maxWidth).map(line => {
    const cells: { box: Box; x: number }[] = [];
    let x = 0;
    for (const { box } of line) {
      if (cells.length > 0) {
        cells.push({ box: separator, x: x - gap - separator.width });
      }
      cells.push({ box, x });
      x += box.width + gapBefore;
    }
    return align === 'center' ? alignBox(arrangeRow(cells), maxWidth, align) : arrangeRow(cells);
  });
}

export function createFlow(boxes: Box[], maxWidth: number, options: FlowOptions): Box {
  return stackBoxes(createFlowRows(boxes, maxWidth, options));
}
