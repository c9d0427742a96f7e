import type { PageItem, Tag } from './page';

export type Alignment = 'left' | 'center' | 'right';

/** Measured content in its own coordinates. Decoration and gutters may lie outside its bounds. */
export interface Box {
  width: number;
  height: number;
  /** The distance from the top to the first baseline. */
  baseline: number;
  nodes: LayoutNode[];
}

interface Group {
  kind: 'group';
  x: number;
  y: number;
  scale: number;
  tag: Tag | null;
  nodes: LayoutNode[];
}

export type LayoutNode = PageItem | Group;

export const EMPTY_BOX: Box = { width: 0, height: 0, baseline: 0, nodes: [] };

export function isEmptyBox(box: Box): boolean {
  return box.nodes.length === 0;
}

function replaceNodes({ width, height, baseline }: Box, nodes: LayoutNode[]): Box {
  return { width, height, baseline, nodes };
}

export function positionBox(box: Box, x: number, y: number): LayoutNode {
  return { kind: 'group', x, y, scale: 1, tag: null, nodes: box.nodes };
}

export function tagBox(box: Box, tag: Tag): Box {
  return isEmptyBox(box)
    ? box
    : replaceNodes(box, [{ kind: 'group', x: 0, y: 0, scale: 1, tag, nodes: box.nodes }]);
}

export function scaleBox({ width, height, baseline, nodes }: Box, scale: number): Box {
  return {
    width: width * scale,
    height: height * scale,
    baseline: baseline * scale,
    nodes: [{ kind: 'group', x: 0, y: 0, scale, tag: null, nodes }],
  };
}

/** Draws `decorations` behind the content of `box`. */
export function decorateBox(box: Box, decorations: LayoutNode[]): Box {
  return replaceNodes(box, [...decorations, ...box.nodes]);
}

/** An empty box stays empty, so the space of absent content vanishes with it. */
export function padBox(box: Box, { top = 0, right = 0, bottom = 0, left = 0 }): Box {
  if (isEmptyBox(box)) {
    return box;
  }
  return {
    width: left + box.width + right,
    height: top + box.height + bottom,
    baseline: top + box.baseline,
    nodes: [positionBox(box, left, top)],
  };
}

export function getAlignmentOffset(freeWidth: number, align: Alignment = 'left'): number {
  return { left: 0, center: freeWidth / 2, right: freeWidth }[align];
}

export function alignBox(box: Box, width: number, align: Alignment = 'left'): Box {
  const freeWidth = width - box.width;
  const left = getAlignmentOffset(freeWidth, align);
  return padBox(box, { left, right: freeWidth - left });
}

/** Puts `boxes` below one another, with `gap` between those that are not empty. */
export function stackBoxes(boxes: Box[], gap = 0): Box {
  const children = boxes.filter(box => !isEmptyBox(box));
  const stack: Box = { width: 0, height: 0, baseline: children[0]?.baseline ?? 0, nodes: [] };
  for (const child of children) {
    const y = isEmptyBox(stack) ? 0 : stack.height + gap;
    stack.nodes.push(positionBox(child, 0, y));
    stack.width = Math.max(stack.width, child.width);
    stack.height = y + child.height;
  }
  return stack;
}

/** Puts each box at its `x`, with all first baselines on one line. */
export function arrangeRow(cells: { box: Box; x: number }[]): Box {
  const baseline = Math.max(0, ...cells.map(({ box }) => box.baseline));
  const row: Box = { width: 0, height: 0, baseline, nodes: [] };
  for (const { box, x } of cells.filter(cell => !isEmptyBox(cell.box))) {
    const y = baseline - box.baseline;
    row.nodes.push(positionBox(box, x, y));
    row.width = Math.max(row.width, x + box.width);
    row.height = Math.max(row.height, y + box.height);
  }
  return row;
}

const SHRINK_FACTOR = 0.97;

/** Sets the content in smaller type, at the full `width`, when it is taller than `maxHeight`. */
export function shrinkToHeight(
  createBox: (width: number) => Box,
  width: number,
  maxHeight: number,
): Box {
  let box = createBox(width);
  for (let scale = SHRINK_FACTOR; box.height > maxHeight; scale *= SHRINK_FACTOR) {
    box = scaleBox(createBox(width / scale), scale);
  }
  return box;
}
