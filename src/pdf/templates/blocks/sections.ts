import { CV_LABELS } from '../../../cv/labels';
import { toUpperCase } from '../../../cv/letterCase';
import type { CvText } from '../../cvText';
import {
  arrangeRow,
  scaleBox,
  shrinkToHeight,
  stackBoxes,
  tagBox,
  type Box,
} from '../../layout/box';
import type { Tag } from '../../layout/page';
import type { Block } from '../../layout/pagination';
import { createText } from '../../layout/text';
import type { Column, HeadingStyle, SectionId } from '../template';
import { createEntry, createProse } from './entry';
import { createLinkRows, createListRows, type ListRows } from './lists';

/** The share of the space between sections and entries that pagination may give up. */
const SPARE_SPACE_RATIO = 0.36;
/** A page break leaves at least this many rows of a list on each side. */
const MIN_ROW_COUNT = 3;
/** A longer summary would crowd out the first page in the large type of a lead. */
const MAX_LEAD_LENGTH = 600;

export function createFlexibleBlock(spaceBefore: number, createBox: Block['createBox']): Block {
  return { spaceBefore, spareSpace: spaceBefore * SPARE_SPACE_RATIO, createBox };
}

function groupRows(rows: Box[]): Box[][] {
  if (rows.length < 2 * MIN_ROW_COUNT) {
    return [rows];
  }
  const middleRows = rows.slice(MIN_ROW_COUNT, -MIN_ROW_COUNT).map(row => [row]);
  return [rows.slice(0, MIN_ROW_COUNT), ...middleRows, rows.slice(-MIN_ROW_COUNT)];
}

function createListBlocks({ rows, gap }: ListRows): Block[] {
  const listTag: Tag = { role: 'L' };
  return groupRows(rows).map(group => {
    const box = tagBox(stackBoxes(group, gap), listTag);
    return {
      spaceBefore: gap,
      spareSpace: 0,
      createBox: ({ maxHeight }) =>
        box.height > maxHeight ? scaleBox(box, maxHeight / box.height) : box,
    };
  });
}

function createSummaryBlock(summary: string, { lead, body, align }: Column): Block {
  const style = lead && summary.length <= MAX_LEAD_LENGTH ? lead : body;
  return createFlexibleBlock(0, space =>
    shrinkToHeight(
      width => createProse(summary, style, width, align),
      space.width,
      space.maxHeight,
    ),
  );
}

function createItemBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  switch (sectionId) {
    case 'summary':
      return [createSummaryBlock(cv.summary, column)];
    case 'skills':
    case 'languages':
      return createListBlocks(createListRows(cv[sectionId], column[sectionId], column));
    case 'links':
      return createListBlocks(createLinkRows(cv.links, column));
    default:
      return cv[sectionId].map(entry =>
        createFlexibleBlock(column.spacing.betweenEntries, space =>
          createEntry(entry, column, space),
        ),
      );
  }
}

function createHeading(label: string, { style, decorate }: HeadingStyle, width: number): Box {
  const box = tagBox(createText(label, style, width), { role: 'H2' });
  return decorate ? decorate(box, width) : box;
}

/** A heading is one block with its first item, so it is never left alone at the foot of a page. */
function addHeading(label: string, firstItem: Block, column: Column): Block {
  const { aboveHeading, belowHeading } = column.spacing;
  return createFlexibleBlock(aboveHeading, space => {
    const heading = createHeading(label, column.heading, space.width);
    if (column.heading.isInGutter) {
      return arrangeRow([
        { box: heading, x: -(column.gutterWidth ?? 0) },
        { box: firstItem.createBox(space), x: 0 },
      ]);
    }
    const maxHeight = space.maxHeight - heading.height - belowHeading;
    return stackBoxes([heading, firstItem.createBox({ ...space, maxHeight })], belowHeading);
  });
}

/** The section `sectionId` of `cv` must not be empty. */
export function createSectionBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  const sectionName = CV_LABELS[cv.language].sections[sectionId];
  const label = column.heading.isUpperCase ? toUpperCase(sectionName, cv.language) : sectionName;
  const hasHeading = sectionId !== 'summary' || !column.lead;
  const sectionTag: Tag = { role: 'Sect' };
  return createItemBlocks(sectionId, cv, column)
    .map((item, index) => (index === 0 && hasHeading ? addHeading(label, item, column) : item))
    .map(block => ({ ...block, createBox: space => tagBox(block.createBox(space), sectionTag) }));
}
