import type { LabelledLink, ListItem } from '../../cvText';
import { measureText } from '../../fonts/textRuns';
import { arrangeRow, decorateBox, EMPTY_BOX, padBox, stackBoxes, tagBox } from '../../layout/box';
import type { Box } from '../../layout/box';
import { createFlow, createFlowRows } from '../../layout/flow';
import { createDiamond, createRule } from '../../layout/shapes';
import { createText, getXHeight, type TextStyle } from '../../layout/text';
import type { Column, ListStyle } from '../template';
import { CHIP_PADDING, createChip } from './chip';
import { createLinkedText, createSeparator } from './inlineText';

/** A page may break between two rows. */
export interface ListRows {
  rows: Box[];
  gap: number;
}

type ListOfKind<Kind> = Extract<ListStyle, { kind: Kind }> & { style: TextStyle };

const ROW_GAP = 2.5;
const TAG_GAP = 4;
const TAG_VERTICAL_PADDING = 2.5;
const GRID_COLUMN_GAP = 14;
const MARKER_INDENT = 10;
const LINK_LABEL_WIDTH = 58;
const MIN_LINK_TABLE_WIDTH = 200;

function tagListItem(box: Box): Box {
  return tagBox(tagBox(box, { role: 'LBody' }), { role: 'LI' });
}

function formatItem({ text, note }: ListItem): string {
  return note ? `${text} (${note})` : text;
}

function createInlineRows(items: ListItem[], list: ListOfKind<'inline'>, column: Column): ListRows {
  const { width, align } = column;
  const hasCommas = list.separator === ',';
  const boxes = items.map((item, index) => {
    const comma = hasCommas && index < items.length - 1 ? ',' : '';
    return tagListItem(createText(formatItem(item) + comma, list.style, width, { align }));
  });
  const separator = hasCommas
    ? EMPTY_BOX
    : createSeparator({ ...list.style, color: column.bulletColor });
  return {
    rows: createFlowRows(boxes, width, { gap: hasCommas ? 3 : 6, separator, align }),
    gap: 0,
  };
}

function createTagRows(items: ListItem[], list: ListOfKind<'tags'>, { width }: Column): ListRows {
  const tags = items.map(item => {
    const text = createText(formatItem(item), list.style, width - 2 * CHIP_PADDING);
    return createChip(tagListItem(text), list.paint, list.radius, TAG_VERTICAL_PADDING);
  });
  return { rows: createFlowRows(tags, width, { gap: TAG_GAP }), gap: TAG_GAP };
}

function createGridCell(
  item: ListItem,
  list: ListOfKind<'grid'>,
  column: Column,
  width: number,
): Box {
  const { style, markerColor } = list;
  const indent = markerColor ? MARKER_INDENT : 0;
  const noteStyle = { ...style, color: column.subtitle.color };
  const parts = [
    createText(item.text, style, width - indent),
    createText(item.note, noteStyle, width - indent),
  ];
  const text = createFlow(parts, width - indent, { gap: 4, separator: createSeparator(noteStyle) });
  const cell = padBox(tagListItem(text), { left: indent });
  return markerColor
    ? decorateBox(cell, [
        createDiamond(2, cell.baseline - getXHeight(style) / 2, 2, { fill: markerColor }),
      ])
    : cell;
}

function getColumnCount(items: ListItem[], list: ListOfKind<'grid'>, width: number): number {
  const denseCount = list.columnCount + 1;
  const textWidth = width / denseCount - GRID_COLUMN_GAP - (list.markerColor ? MARKER_INDENT : 0);
  const savesRow =
    Math.ceil(items.length / denseCount) < Math.ceil(items.length / list.columnCount);
  const isDense =
    list.columnCount > 1 &&
    savesRow &&
    items.every(item => measureText(formatItem(item), list.style) <= textWidth);
  return isDense ? denseCount : list.columnCount;
}

function createGridRows(items: ListItem[], list: ListOfKind<'grid'>, column: Column): ListRows {
  const { ruleColor } = list;
  const columnCount = getColumnCount(items, list, column.width);
  const pitch = (column.width + GRID_COLUMN_GAP) / columnCount;
  const cellWidth = pitch - GRID_COLUMN_GAP;
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => {
    const cells = items
      .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
      .map((item, index) => ({
        box: createGridCell(item, list, column, cellWidth),
        x: index * pitch,
      }));
    if (!ruleColor) {
      return arrangeRow(cells);
    }
    const row = padBox(arrangeRow(cells), { bottom: 2.5 });
    const paint = { stroke: ruleColor, strokeWidth: 0.5 };
    return decorateBox(
      row,
      cells.map(({ x }) => createRule(x, x + cellWidth, row.height, paint)),
    );
  });
  return { rows, gap: ROW_GAP };
}

export function createListRows(items: ListItem[], list: ListStyle, column: Column): ListRows {
  const style = list.style ?? column.body;
  switch (list.kind) {
    case 'inline':
      return createInlineRows(items, { ...list, style }, column);
    case 'tags':
      return createTagRows(items, { ...list, style }, column);
    case 'grid':
      return createGridRows(items, { ...list, style }, column);
  }
}

function createLinkRow(link: LabelledLink, column: Column): Box {
  const { width, align } = column;
  const label = createText(link.label, column.subtitle, width);
  if (align) {
    return createFlow([label, createLinkedText(link, column.link, width, align)], width, {
      gap: 6,
      align,
    });
  }
  if (width < MIN_LINK_TABLE_WIDTH) {
    return stackBoxes([label, createLinkedText(link, column.link, width)]);
  }
  return arrangeRow([
    { box: label, x: 0 },
    { box: createLinkedText(link, column.link, width - LINK_LABEL_WIDTH), x: LINK_LABEL_WIDTH },
  ]);
}

export function createLinkRows(links: LabelledLink[], column: Column): ListRows {
  const rows = links.map(link => tagListItem(createLinkRow(link, column)));
  return { rows, gap: column.width < MIN_LINK_TABLE_WIDTH ? 6 : ROW_GAP };
}
