import type { CvContent } from '../generated';
import { createCvText, type CvText } from './cvText';
import { flattenNodes } from './layout/flattenNodes';
import { MARGIN, type Page } from './layout/page';
import { paginateColumn, type ColumnPage } from './layout/pagination';
import { TEMPLATES } from './templates';
import { assignSections, createSectionBlocks } from './templates/blocks/sections';
import type { Column, SectionId, Template } from './templates/template';

export interface LayoutOptions {
  hasPhoto: boolean;
}

export interface CvLayout {
  pages: Page[];
  /** Characters of the CV that no bundled font has. They are left out of `pages`. */
  unsupportedCharacters: string[];
}

const EMPTY_COLUMN_PAGE: ColumnPage = { nodes: [], top: MARGIN, bottom: MARGIN };

function layoutPages(
  template: Template,
  cv: CvText,
  { hasPhoto }: LayoutOptions,
  isFirstPageOnly: boolean,
): Page[] {
  const header = template.createHeader({ ...cv, hasPhoto });
  const sections = assignSections(template, cv);
  const paginate = (column: Column, sectionIds: SectionId[], top: number) => {
    const blocks = sectionIds.flatMap(sectionId => createSectionBlocks(sectionId, cv, column));
    return paginateColumn(blocks, { x: column.x, top }, isFirstPageOnly);
  };
  const mainPages = paginate(template.main, sections.main, header.mainTop);
  const sidebarPages = template.sidebar
    ? paginate(template.sidebar, sections.sidebar, header.sidebarTop ?? header.mainTop)
    : [];
  const pageCount = isFirstPageOnly ? 1 : Math.max(mainPages.length, sidebarPages.length);

  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const isFirstPage = pageIndex === 0;
    const main = mainPages[pageIndex] ?? EMPTY_COLUMN_PAGE;
    const sidebar = sidebarPages[pageIndex] ?? EMPTY_COLUMN_PAGE;
    // Applicant tracking systems read in this order, so the name leads and the initials come last.
    const nodes = [
      ...(template.createBackground?.({ isFirstPage, main, sidebar }) ?? []),
      ...(isFirstPage ? header.nodes : []),
      ...main.nodes,
      ...sidebar.nodes,
      ...(isFirstPage ? [header.avatar] : []),
    ];
    return { items: flattenNodes(nodes) };
  });
}

/** Lays out any draft, finished or not, in its own template and language. */
export function layoutCv(cv: CvContent, options: LayoutOptions): CvLayout {
  const cvText = createCvText(cv);
  return {
    pages: layoutPages(TEMPLATES[cv.templateId], cvText, options, false),
    unsupportedCharacters: cvText.unsupportedCharacters,
  };
}

/** The first page of `layoutCv`, without measuring what follows it. */
export function layoutFirstPage(cv: CvContent, options: LayoutOptions): Page {
  const pages = layoutPages(TEMPLATES[cv.templateId], createCvText(cv), options, true);
  return { items: pages.flatMap(page => page.items) };
}
