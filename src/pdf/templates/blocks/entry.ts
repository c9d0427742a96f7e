import type { Entry } from '../../cvText';
import {
  alignBox,
  arrangeRow,
  decorateBox,
  EMPTY_BOX,
  padBox,
  shrinkToHeight,
  stackBoxes,
  tagBox,
  type Box,
} from '../../layout/box';
import { createFlow } from '../../layout/flow';
import type { Paint } from '../../layout/page';
import type { AvailableSpace } from '../../layout/pagination';
import { createCircle, createRule } from '../../layout/shapes';
import { createText, getXHeight, type TextStyle } from '../../layout/text';
import type { Column, DateStyle } from '../template';
import { createChip } from './chip';
import { createLinkedText, createSeparator } from './inlineText';

type RightDateStyle = Extract<DateStyle, { placement: 'right' }>;

const BULLET_INDENT = 11;
const BULLET_RADIUS = 1.35;
const BULLET_GAP = 1.5;
const DATE_GAP = 14;
const PARAGRAPH_GAP = 4;
/** Longer prose is hard to read with a ragged left edge. */
const MAX_CENTERED_TEXT_LENGTH = 450;

/** Each `\n` in `text` starts a paragraph. */
export function createProse(
  text: string,
  style: TextStyle,
  width: number,
  columnAlign?: 'center',
): Box {
  const align = text.length <= MAX_CENTERED_TEXT_LENGTH ? columnAlign : undefined;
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

/** The label on the left and the dates on the right, joined by a leader when the label is short. */
function createDatedLine(
  createLabel: (maxWidth: number) => Box,
  dateText: Box,
  { pillColor, leaderColor }: RightDateStyle,
  width: number,
): Box {
  const dates = pillColor
    ? createChip(dateText, { fill: pillColor }, dateText.height, 0)
    : dateText;
  const dateX = width - dates.width;
  const label = createLabel(dateX - DATE_GAP);
  const line = arrangeRow([
    { box: label, x: 0 },
    { box: dates, x: dateX },
  ]);
  if (!leaderColor) {
    return line;
  }
  const paint: Paint = { stroke: leaderColor, strokeWidth: 0.8, dash: [0.8, 2.4] };
  const isOneLine = label.height < 2 * label.baseline;
  const leader = createRule(label.width + 5, dateX - 5, line.baseline - 0.4, paint);
  return isOneLine ? decorateBox(line, [leader]) : line;
}

/** The title, and below it the organization or school with the dates. */
function createEntryHead(entry: Entry, column: Column, width: number): Box[] {
  const { dates: dateStyle, align } = column;
  function createTitle(maxWidth: number): Box {
    return tagBox(createText(entry.title, column.title, maxWidth, { align }), { role: 'H3' });
  }
  function createSubtitle(maxWidth: number): Box {
    return tagBox(createText(entry.subtitle, column.subtitle, maxWidth, { align }), { role: 'P' });
  }

  if (!entry.dates || dateStyle.placement === 'gutter') {
    return [createTitle(width), createSubtitle(width)];
  }
  const dates = tagBox(createText(entry.dates, dateStyle.style, width), { role: 'P' });
  switch (dateStyle.placement) {
    case 'below':
      return [createTitle(width), createSubtitle(width), dates];
    case 'inline': {
      const separator = createSeparator(column.subtitle, dateStyle.separator);
      const parts = [createSubtitle(width), dates];
      return [createTitle(width), createFlow(parts, width, { gap: 5, separator, align })];
    }
    case 'right':
      // Only a school without a degree has no subtitle, and it has no bullets to be parted from.
      return entry.subtitle
        ? [createTitle(width), createDatedLine(createSubtitle, dates, dateStyle, width)]
        : [createDatedLine(createTitle, dates, dateStyle, width)];
  }
}

function createContent(entry: Entry, column: Column, width: number): Box {
  const { align } = column;
  const linkStyle = entry.link?.url ? column.link : column.subtitle;
  const link = entry.link ? createLinkedText(entry.link, linkStyle, width, align) : EMPTY_BOX;
  const lines = [...createEntryHead(entry, column, width), tagBox(link, { role: 'P' })];
  return stackBoxes([
    ...lines.map(line => alignBox(line, width, align)),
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

export function createEntry(
  entry: Entry,
  column: Column,
  { width, maxHeight }: AvailableSpace,
): Box {
  const content = shrinkToHeight(
    contentWidth => createContent(entry, column, contentWidth),
    width,
    maxHeight,
  );
  const box =
    column.dates.placement === 'gutter' ? addGutterDates(content, entry, column) : content;
  return decorateBox(box, column.decorateEntry?.(box) ?? []);
}
