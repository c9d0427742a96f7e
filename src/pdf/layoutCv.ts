import type { CvContent } from '../generated';
import { createCvText, type CvText } from './cvText';
import { flattenNodes } from './layout/flattenNodes';
import type { Page } from './layout/page';
import { paginateCv } from './paginateCv';
import { TEMPLATES } from './templates';
import type { Template } from './templates/template';

interface LayoutOptions {
  hasPhoto: boolean;
}

interface CvLayout {
  pages: Page[];
  /** Characters of the CV that no bundled font has. They are left out of `pages`. */
  unsupportedCharacters: string[];
}

function layoutPages(
  cv: CvText,
  template: Template,
  { hasPhoto }: LayoutOptions,
  maxPageCount: number,
): Page[] {
  const header = template.createHeader({ ...cv, hasPhoto });
  const { mainPages, sidebarPages } = paginateCv(template, cv, header, maxPageCount);
  const pageCount = Math.max(1, mainPages.length, sidebarPages.length);

  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const isFirstPage = pageIndex === 0;
    const columns = { main: mainPages[pageIndex], sidebar: sidebarPages[pageIndex] };
    // Applicant tracking systems read in this order, so the name leads and the initials come last.
    const nodes = [
      template.createBackground?.({ isFirstPage, ...columns }) ?? [],
      isFirstPage ? header.nodes : [],
      columns.main?.nodes ?? [],
      columns.sidebar?.nodes ?? [],
      isFirstPage ? [header.avatar] : [],
    ];
    return { items: flattenNodes(nodes.flat()) };
  });
}

/** Lays out any draft, finished or not, in its own template and language. */
export function layoutCv(cv: CvContent, options: LayoutOptions): CvLayout {
  const cvText = createCvText(cv);
  return {
    pages: layoutPages(cvText, TEMPLATES[cv.templateId], options, Infinity),
    unsupportedCharacters: cvText.unsupportedCharacters,
  };
}

/** The first page of `layoutCv`, without measuring what follows it. */
export function layoutFirstPage(cv: CvContent, options: LayoutOptions): Page {
  const [page] = layoutPages(createCvText(cv), TEMPLATES[cv.templateId], options, 1);
  return page ?? { items: [] };
}
