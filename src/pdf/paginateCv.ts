import type { CvText } from './cvText';
import { CONTENT_WIDTH, MARGIN } from './layout/page';
import { paginateColumn, type ColumnFrame, type ColumnPage } from './layout/pagination';
import { createColumnBlocks } from './templates/blocks/columns';
import { condenseTemplate } from './templates/blocks/condense';
import type { Column, Header, Template } from './templates/template';

interface PaginatedCv {
  mainPages: ColumnPage[];
  sidebarPages: ColumnPage[];
}

const FULL_WIDTH = { x: MARGIN, width: CONTENT_WIDTH };
/** With more blocks than this after the first page, condensing is not worth trying. */
const MAX_CONDENSABLE_BLOCK_COUNT = 6;

function getFrame(
  { x, width }: Pick<Column, 'x' | 'width'>,
  firstPageTop: number,
  pageIndex: number,
): ColumnFrame {
  return { x, width, top: pageIndex === 0 ? firstPageTop : MARGIN };
}

function paginateColumns(
  template: Template,
  cv: CvText,
  header: Header,
  maxPageCount: number,
): PaginatedCv {
  const { main, sidebar } = template;
  const { mainTop, sidebarTop = mainTop } = header;
  const blocks = createColumnBlocks(template, cv);
  const sidebarPages = sidebar
    ? paginateColumn(blocks.sidebar, index => getFrame(sidebar, sidebarTop, index), maxPageCount)
    : [];
  const sidebarPageCount = Math.max(sidebarPages.length, sidebar?.holdsAvatar ? 1 : 0);
  // Once the sidebar has ended, the main column takes its width too.
  const mainPages = paginateColumn(
    blocks.main,
    index => getFrame(sidebar && index >= sidebarPageCount ? FULL_WIDTH : main, mainTop, index),
    maxPageCount,
  );
  return { mainPages, sidebarPages };
}

function countBlocksAfterFirstPage({ mainPages, sidebarPages }: PaginatedCv): number {
  return (mainPages[0]?.remainingBlockCount ?? 0) + (sidebarPages[0]?.remainingBlockCount ?? 0);
}

/** A CV that would leave a few lines for a second page is condensed, if that makes it one page. */
export function paginateCv(
  template: Template,
  cv: CvText,
  header: Header,
  maxPageCount: number,
): PaginatedCv {
  const regular = paginateColumns(template, cv, header, maxPageCount);
  const overflowCount = countBlocksAfterFirstPage(regular);
  if (overflowCount === 0 || overflowCount > MAX_CONDENSABLE_BLOCK_COUNT) {
    return regular;
  }
  const condensed = paginateColumns(condenseTemplate(template), cv, header, 1);
  return countBlocksAfterFirstPage(condensed) === 0 ? condensed : regular;
}
