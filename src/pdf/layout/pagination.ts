import { positionBox, type Box, type LayoutNode } from './box';
import { CONTENT_BOTTOM, CONTENT_HEIGHT, MARGIN } from './page';

/** The unit of pagination: a block is never split. It is measured only when its page is needed. */
export interface Block {
  /** Dropped at the top of a page. */
  spaceBefore: number;
  /** How much of `spaceBefore` may be given up to keep a column on one page. */
  spareSpace: number;
  /** Returns a box no taller than `maxHeight`. */
  createBox(maxHeight: number): Box;
}

/** The part of a column that lies on one page. */
export interface ColumnPage {
  nodes: LayoutNode[];
  top: number;
  bottom: number;
}

interface ColumnFrame {
  x: number;
  /** Where the column starts on the first page. */
  top: number;
}

interface MeasuredBlock {
  block: Block;
  box: Box;
}

const HEIGHT_TOLERANCE = 0.01;

/** Stops after the block that takes the total height beyond `heightLimit`. */
function measureBlocks(blocks: Block[], top: number, heightLimit: number): MeasuredBlock[] {
  const measuredBlocks: MeasuredBlock[] = [];
  let totalHeight = 0;
  for (const block of blocks) {
    // The first block shares its page with the header, which must not be left alone on it.
    const box = block.createBox(
      measuredBlocks.length === 0 ? CONTENT_BOTTOM - top : CONTENT_HEIGHT,
    );
    measuredBlocks.push({ block, box });
    totalHeight += box.height;
    if (totalHeight > heightLimit) {
      break;
    }
  }
  return measuredBlocks;
}

/** The share of the spare space to give up so that a slightly long column fits one page. */
function getCompression(measuredBlocks: MeasuredBlock[], top: number): number {
  let overflow = top - CONTENT_BOTTOM;
  let spareSpace = 0;
  measuredBlocks.forEach(({ block, box }, index) => {
    overflow += box.height + (index > 0 ? block.spaceBefore : 0);
    spareSpace += index > 0 ? block.spareSpace : 0;
  });
  return overflow > 0 && overflow <= spareSpace ? overflow / spareSpace : 0;
}

/** With `isFirstPageOnly`, only the first of the returned pages is complete. */
export function paginateColumn(
  blocks: Block[],
  { x, top }: ColumnFrame,
  isFirstPageOnly: boolean,
): ColumnPage[] {
  const heightLimit = isFirstPageOnly ? CONTENT_HEIGHT : Infinity;
  const measuredBlocks = measureBlocks(blocks, top, heightLimit);
  const compression = getCompression(measuredBlocks, top);
  let page: ColumnPage = { nodes: [], top, bottom: top };
  const pages = [page];
  for (const { block, box } of measuredBlocks) {
    const space = page.nodes.length > 0 ? block.spaceBefore - block.spareSpace * compression : 0;
    let y = page.bottom + space;
    if (y + box.height > CONTENT_BOTTOM + HEIGHT_TOLERANCE) {
      page = { nodes: [], top: MARGIN, bottom: MARGIN };
      pages.push(page);
      y = MARGIN;
    }
    page.nodes.push(positionBox(box, x, y));
    page.bottom = y + box.height;
  }
  return pages;
}
