import type { Entry } from '../../cvText';
import {
  alignBox,
  arrangeRow,
  decorateBox,
  EMPTY_BOX,
  isEmptyBox,
  padBox,
  shrinkToHeight,
  stackBoxes,
  tagBox,
  type Box,
} from '../../layout/box';
import { createFlow } from '../../layout/flow';
import { createCircle, createRule } from '../../layout/shapes';
import { createText, getXHeight, type TextStyle } from '../../layout/text';
import type { Column, DateStyle } from '../template';
import { createChip } from './chip';
import { createLinkedText, createSeparator } from './inlineText';

const BULLET_INDENT = 11;
const BULLET_RADIUS = 1.35;
const BULLET_GAP = 1.5;
const DATE_GAP = 14;
const PARAGRAPH_GAP = 4;

/** Each `\n` in `text` starts a paragraph. */
export function createProse(text: string, style: TextStyle, width: number, align?: 'center'): Box {
  const paragraphs = text.split('\n').map(paragraph => {
    const box = alignBox(createText(paragraph, style, width, { align }), width, align);
    return tagBox(box, { role: 'P' });
  });
  return stackBoxes(paragraphs, PARAGRAPH_GAP);
}

function createBullets(bullets: string[], { body, bulletColor }: Column, width: number): Box {
  const items = bullets.map(bullet => {
    const text = padBox(createText(bullet, body, width - BULLET_INDENT), { left: BULLET_INDENT });
    const y = text.baseline - getXHeight(body) / 2;
    const marker = createCircle(BULLET_RADIUS + 1, y, BULLET_RADIUS, { fill: bulletColor });
    return tagBox(decorateBox(tagBox(text, { role: 'LBody' }), [marker]), { role: 'LI' });
  });
  return tagBox(stackBoxes(items, BULLET_GAP), { role: 'L' });
}

function createSplitByline(
  entry: Entry,
  column: Column,
  { style, pillColor, leaderColor }: Extract<DateStyle, { placement: 'right' }>,
  width: number,
): Box {
  const dateText = createText(entry.dates, style, width);
  const dates = pillColor
    ? createChip(dateText, { fill: pillColor }, dateText.height, 0)
    : dateText;
  const dateX = width - dates.width;
  const subtitle = createText(entry.subtitle, column.subtitle, dateX - DATE_GAP);
  const row = arrangeRow([
    { box: subtitle, x: 0 },
    { box: dates, x: dateX },
  ]);
  if (!leaderColor || subtitle.height > column.subtitle.lineHeight) {
    return row;
  }
  const paint = { stroke: leaderColor, strokeWidth: 0.8 };
  const leader = createRule(subtitle.width + 5, dateX - 5, row.baseline - 0.4, {
    ...paint,
    dash: [0.8, 2.4],
  });
  return decorateBox(row, [leader]);
}

/** The organization or school, with the dates unless those are in the gutter. */
function createByline(entry: Entry, column: Column, width: number): Box {
  const { dates: dateStyle, align } = column;
  if (dateStyle.placement === 'right' && entry.subtitle && entry.dates) {
    return createSplitByline(entry, column, dateStyle, width);
  }
  const subtitle = createText(entry.subtitle, column.subtitle, width, { align });
  if (dateStyle.placement === 'gutter') {
    return subtitle;
  }
  const dates = createText(entry.dates, dateStyle.style, width);
  if (dateStyle.placement !== 'inline') {
    return stackBoxes([subtitle, dates]);
  }
  const separator = createSeparator(column.subtitle, dateStyle.separator);
  return createFlow([subtitle, dates], width, { gap: 5, separator, align });
}

function createContent(entry: Entry, column: Column, width: number): Box {
  const { align } = column;
  const title = createText(entry.title, column.title, width, { align });
  const linkStyle = entry.link?.url ? column.link : column.subtitle;
  const link = entry.link ? createLinkedText(entry.link, linkStyle, width, align) : EMPTY_BOX;
  return stackBoxes([
    tagBox(alignBox(title, width, align), { role: 'H3' }),
    tagBox(createByline(entry, column, width), { role: 'P' }),
    tagBox(alignBox(link, width, align), { role: 'P' }),
    padBox(createProse(entry.description, column.body, width, align), { top: 2 }),
    padBox(createBullets(entry.bullets, column, width), { top: 3 }),
  ]);
}

function addGutterDates(content: Box, entry: Entry, { dates, gutterWidth = 0 }: Column): Box {
  const text = createText(entry.dates, dates.style, gutterWidth - DATE_GAP, { align: 'right' });
  return arrangeRow([
    { box: tagBox(text, { role: 'P' }), x: -DATE_GAP - text.width },
    { box: content, x: 0 },
  ]);
}

export function createEntry(entry: Entry, column: Column, maxHeight: number): Box {
  const content = shrinkToHeight(
    width => createContent(entry, column, width),
    column.width,
    maxHeight,
  );
  const box =
    column.dates.placement === 'gutter' ? addGutterDates(content, entry, column) : content;
  return column.decorateEntry && !isEmptyBox(box)
    ? decorateBox(box, column.decorateEntry(box))
    : box;
}
