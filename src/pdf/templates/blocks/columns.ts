import type { CvText } from '../../cvText';
import { arrangeRow, stackBoxes } from '../../layout/box';
import type { Block } from '../../layout/pagination';
import type { Column, ListStyle, SectionId, Template } from '../template';
import { createFlexibleBlock, createSectionBlocks } from './sections';

const PAIRED_SECTIONS = ['languages', 'links'] as const;
const PAIR_GAP = 32;
const MIN_PAIR_WIDTH = 400;
const MAX_PAIRED_ITEM_COUNT = 5;
const MAX_PAIRED_TEXT_LENGTH = 42;

function isShortList(items: { text: string }[]): boolean {
  return (
    items.length > 0 &&
    items.length <= MAX_PAIRED_ITEM_COUNT &&
    items.every(({ text }) => text.length <= MAX_PAIRED_TEXT_LENGTH)
  );
}

/** Short lists of languages and links sit side by side, which often saves a page. */
function canPairLists(cv: CvText, column: Column): boolean {
  const hasRoom = column.width >= MIN_PAIR_WIDTH && !column.gutterWidth;
  return hasRoom && PAIRED_SECTIONS.every(sectionId => isShortList(cv[sectionId]));
}

function createPairBlock(cv: CvText, column: Column): Block {
  const width = (column.width - PAIR_GAP) / 2;
  // One language a line matches the links beside them. A centred list stays inline.
  const languages: ListStyle = column.align
    ? column.languages
    : { ...column.languages, kind: 'grid', columnCount: 1 };
  const halfColumn = { ...column, width, languages };
  return createFlexibleBlock(column.spacing.aboveHeading, ({ maxHeight }) =>
    arrangeRow(
      PAIRED_SECTIONS.map((sectionId, index) => {
        const blocks = createSectionBlocks(sectionId, cv, halfColumn);
        const boxes = blocks.map(block => block.createBox({ width, maxHeight }));
        return { box: stackBoxes(boxes), x: index * (width + PAIR_GAP) };
      }),
    ),
  );
}

function createBlocks(sectionIds: SectionId[], cv: CvText, column: Column): Block[] {
  const isPaired = canPairLists(cv, column);
  return sectionIds
    .filter(sectionId => !(isPaired && sectionId === 'links'))
    .flatMap(sectionId =>
      isPaired && sectionId === 'languages'
        ? createPairBlock(cv, column)
        : createSectionBlocks(sectionId, cv, column),
    );
}

/** Empty sections vanish, and the sidebar never holds what a short CV is mainly about. */
function assignSections(
  { main, sidebar }: Template,
  cv: CvText,
): Record<'mainIds' | 'sidebarIds', SectionId[]> {
  const sidebarIds = sidebar?.sections.filter(sectionId => cv[sectionId].length > 0) ?? [];
  const isStudentCv = cv.experience.length === 0 && sidebarIds.includes('education');
  const mainIds = main.sections
    .map(sectionId => (isStudentCv && sectionId === 'experience' ? 'education' : sectionId))
    .filter(sectionId => cv[sectionId].length > 0);
  return mainIds.length === 0
    ? { mainIds: sidebarIds, sidebarIds: [] }
    : { mainIds, sidebarIds: sidebarIds.filter(sectionId => !mainIds.includes(sectionId)) };
}

export function createColumnBlocks(
  template: Template,
  cv: CvText,
): { main: Block[]; sidebar: Block[] } {
  const { mainIds, sidebarIds } = assignSections(template, cv);
  return {
    main: createBlocks(mainIds, cv, template.main),
    sidebar: template.sidebar ? createBlocks(sidebarIds, cv, template.sidebar) : [],
  };
}
