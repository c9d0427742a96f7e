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
import type { Column, SectionId, Template } from '../template';
import { createEntry, createProse } from './entry';
import { createLinkRows, createListRows, type ListRows } from './lists';

/** The share of the space between sections and entries that keeping to one page may take. */
const SPARE_SPACE_RATIO = 0.4;
/** A page break leaves at least this many rows of a list on each side. */
const MIN_ROW_COUNT = 2;

function createFlexibleBlock(spaceBefore: number, createBox: Block['createBox']): Block {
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
      createBox: maxHeight =>
        box.height > maxHeight ? scaleBox(box, maxHeight / box.height) : box,
    };
  });
}

function createItemBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  switch (sectionId) {
    case 'summary': {
      const createSummary = (width: number) =>
        createProse(cv.summary, column.lead ?? column.body, width, column.align);
      return [
        createFlexibleBlock(0, maxHeight => shrinkToHeight(createSummary, column.width, maxHeight)),
      ];
    }
    case 'skills':
    case 'languages':
      return createListBlocks(createListRows(cv[sectionId], column[sectionId], column));
    case 'links':
      return createListBlocks(createLinkRows(cv.links, column));
    default:
      return cv[sectionId].map(entry =>
        createFlexibleBlock(column.spacing.betweenEntries, maxHeight =>
          createEntry(entry, column, maxHeight),
        ),
      );
  }
}

function createHeading(sectionId: SectionId, { language }: CvText, column: Column): Box {
  const { style, isUpperCase, decorate } = column.heading;
  const label = CV_LABELS[language].sections[sectionId];
  const text = createText(isUpperCase ? toUpperCase(label, language) : label, style, Infinity);
  const box = tagBox(text, { role: 'H2' });
  return decorate ? decorate(box, column.width) : box;
}

/** A heading is one block with its first item, so it is never left alone at the foot of a page. */
function joinHeading(heading: Box, firstItem: Block, column: Column, maxHeight: number): Box {
  if (column.heading.isInGutter) {
    return arrangeRow([
      { box: heading, x: -(column.gutterWidth ?? 0) },
      { box: firstItem.createBox(maxHeight), x: 0 },
    ]);
  }
  const gap = column.spacing.belowHeading;
  return stackBoxes([heading, firstItem.createBox(maxHeight - heading.height - gap)], gap);
}

/** An empty section has no blocks. */
export function createSectionBlocks(sectionId: SectionId, cv: CvText, column: Column): Block[] {
  const [firstItem, ...otherItems] =
    cv[sectionId].length > 0 ? createItemBlocks(sectionId, cv, column) : [];
  if (!firstItem) {
    return [];
  }
  const isLead = sectionId === 'summary' && column.lead !== undefined;
  const firstBlock = createFlexibleBlock(column.spacing.aboveHeading, maxHeight =>
    isLead
      ? firstItem.createBox(maxHeight)
      : joinHeading(createHeading(sectionId, cv, column), firstItem, column, maxHeight),
  );
  const sectionTag: Tag = { role: 'Sect' };
  return [firstBlock, ...otherItems].map(block => ({
    ...block,
    createBox: maxHeight => tagBox(block.createBox(maxHeight), sectionTag),
  }));
}

/** Without experience, as on a student's CV, education leaves the sidebar to take its position. */
export function assignSections({ main, sidebar }: Template, cv: CvText) {
  const sidebarSections = sidebar?.sections ?? [];
  if (cv.experience.length > 0 || !sidebarSections.includes('education')) {
    return { main: main.sections, sidebar: sidebarSections };
  }
  return {
    main: main.sections.map(sectionId => (sectionId === 'experience' ? 'education' : sectionId)),
    sidebar: sidebarSections.filter(sectionId => sectionId !== 'education'),
  };
}
