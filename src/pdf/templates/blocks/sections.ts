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
import type { AvailableSpace, Block } from '../../layout/pagination';
import { createText } from '../../layout/text';
import type { Column, SectionId } from '../template';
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

function createItemBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  switch (sectionId) {
    case 'summary': {
      const style = column.lead && cv.summary.length <= MAX_LEAD_LENGTH ? column.lead : column.body;
      const createSummary = (width: number) => createProse(cv.summary, style, width, column.align);
      return [
        createFlexibleBlock(0, ({ width, maxHeight }) =>
          shrinkToHeight(createSummary, width, maxHeight),
        ),
      ];
    }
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

function createHeading(
  sectionId: SectionId,
  { language }: CvText,
  column: Column,
  width: number,
): Box {
  const { style, isUpperCase, decorate } = column.heading;
  const label = CV_LABELS[language].sections[sectionId];
  const text = createText(isUpperCase ? toUpperCase(label, language) : label, style, width);
  const box = tagBox(text, { role: 'H2' });
  return decorate ? decorate(box, width) : box;
}

/** A heading is one block with its first item, so it is never left alone at the foot of a page. */
function joinHeading(heading: Box, firstItem: Block, column: Column, space: AvailableSpace): Box {
  if (column.heading.isInGutter) {
    return arrangeRow([
      { box: heading, x: -(column.gutterWidth ?? 0) },
      { box: firstItem.createBox(space), x: 0 },
    ]);
  }
  const gap = column.spacing.belowHeading;
  const maxHeight = space.maxHeight - heading.height - gap;
  return stackBoxes([heading, firstItem.createBox({ ...space, maxHeight })], gap);
}

/** The section `sectionId` of `cv` must not be empty. */
export function createSectionBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  const sectionTag: Tag = { role: 'Sect' };
  const hasHeading = sectionId !== 'summary' || !column.lead;
  const addHeading = (item: Block) =>
    createFlexibleBlock(column.spacing.aboveHeading, space =>
      joinHeading(createHeading(sectionId, cv, column, space.width), item, column, space),
    );
  return createItemBlocks(sectionId, cv, column)
    .map((item, index) => (index === 0 && hasHeading ? addHeading(item) : item))
    .map(block => ({ ...block, createBox: space => tagBox(block.createBox(space), sectionTag) }));
}
