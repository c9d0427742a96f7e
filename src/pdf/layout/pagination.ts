import { positionBox, type Box, type LayoutNode } from './box';
import { CONTENT_BOTTOM } from './page';

export interface AvailableSpace {
  width: number;
  maxHeight: number;
}

/** The unit of pagination: a block is never split. It is measured only when its page is needed. */
export interface Block {
  /** Dropped at the top of a page. */
  spaceBefore: number;
  /** How much of `spaceBefore` may be given up to fit more on the page. */
  spareSpace: number;
  /** Returns a box no taller than `maxHeight`. */
  createBox(space: AvailableSpace): Box;
}

/** Where a column lies on one page. It ends at the bottom margin. */
export interface ColumnFrame {
  x: number;
  width: number;
  top: number;
}

/** The part of a column that lies on one page. */
export interface ColumnPage {
  nodes: LayoutNode[];
  top: number;
  bottom: number;
  /** How many blocks are left for later pages. */
  remainingBlockCount: number;
}

/** A block at its position with full spacing. `spareSpace` is that of all blocks up to it. */
interface PositionedBlock {
  box: Box;
  bottom: number;
  spareSpace: number;
}

/** A larger gap at the foot of a page looks like a fault, so spacing is tightened to fill it. */
const MAX_BOTTOM_GAP = 70;
/** Keeps shrinking finite when a draft beyond the field limits has a header that fills the page. */
const MIN_FRAME_HEIGHT = 100;
const HEIGHT_TOLERANCE = 0.01;

/** The leading `blocks` that fit `frame` when all their spare space is given up. */
function takeFittingBlocks(blocks: Block[], { width, top }: ColumnFrame): PositionedBlock[] {
  const fittingBlocks: PositionedBlock[] = [];
  for (const block of blocks) {
    const previous = fittingBlocks[fittingBlocks.length - 1];
    // Only the first block may shrink to this frame. The others move whole to the next page.
    const maxHeight = previous ? Infinity : Math.max(CONTENT_BOTTOM - top, MIN_FRAME_HEIGHT);
    const box = block.createBox({ width, maxHeight });
    const bottom = (previous ? previous.bottom + block.spaceBefore : top) + box.height;
    const spareSpace = previous ? previous.spareSpace + block.spareSpace : 0;
    if (previous && bottom - spareSpace > CONTENT_BOTTOM) {
      break;
    }
    fittingBlocks.push({ box, bottom, spareSpace });
  }
  return fittingBlocks;
}

/** Spacing is tightened only to end the column on this page, or to avoid a large gap. */
function selectPageBlocks(blocks: Block[], frame: ColumnFrame): PositionedBlock[] {
  const tightBlocks = takeFittingBlocks(blocks, frame);
  const looseBlocks = tightBlocks.filter(
    ({ bottom }) => bottom <= CONTENT_BOTTOM + HEIGHT_TOLERANCE,
  );
  const looseBottom = looseBlocks[looseBlocks.length - 1]?.bottom ?? frame.top;
  const isTight =
    tightBlocks.length === blocks.length || CONTENT_BOTTOM - looseBottom > MAX_BOTTOM_GAP;
  return isTight ? tightBlocks : looseBlocks;
}

function createColumnPage(
  pageBlocks: PositionedBlock[],
  { x, top }: ColumnFrame,
  remainingBlockCount: number,
): ColumnPage {
  const { bottom = top, spareSpace = 0 } = pageBlocks[pageBlocks.length - 1] ?? {};
  const overflow = Math.max(0, bottom - CONTENT_BOTTOM);
  const compression = spareSpace > 0 ? overflow / spareSpace : 0;
  const nodes = pageBlocks.map(block =>
    positionBox(block.box, x, block.bottom - block.spareSpace * compression - block.box.height),
  );
  return { nodes, top, bottom: bottom - overflow, remainingBlockCount };
}

/** Returns no page for no blocks, and stops after `maxPageCount` pages. */
export function paginateColumn(
  blocks: Block[],
  getFrame: (pageIndex: number) => ColumnFrame,
  maxPageCount: number,
): ColumnPage[] {
  const pages: ColumnPage[] = [];
  let remainingBlocks = blocks;
  while (remainingBlocks.length > 0 && pages.length < maxPageCount) {
    const frame = getFrame(pages.length);
    const pageBlocks = selectPageBlocks(remainingBlocks, frame);
    remainingBlocks = remainingBlocks.slice(pageBlocks.length);
    pages.push(createColumnPage(pageBlocks, frame, remainingBlocks.length));
  }
  return pages;
}
