import { readSampleCv } from '../../scripts/pdf/sampleCvs';
import { createBlankCv } from '../../src/cv/blankCv';
import { TEMPLATE_IDS } from '../../src/cv/templates';
import { layoutCv } from '../../src/pdf/layoutCv';
import { renderPdf } from '../../src/pdf/renderPdf';
import {
  findLoneHeadings,
  findLostValues,
  findOverlappingText,
  findSplitJobs,
  findTextOutsideMargins,
} from './support/faults';
import { exportPages, layoutPages } from './support/readPages';

describe.each(TEMPLATE_IDS)('the %s template', templateId => {
  describe.each(['one-page-tr', 'twelve-jobs-en', 'limits-en'])('with %s', sampleName => {
    const cv = { ...readSampleCv(sampleName), templateId };
    let pages;

    beforeAll(async () => {
      pages = await exportPages(cv);
    });

    it('has only A4 pages', () => {
      const sizes = new Set(pages.map(({ width, height }) => `${width} x ${height}`));

      expect([...sizes]).toEqual(['595.28 x 841.89']);
    });

    it('extracts every value', () => {
      expect(findLostValues(cv, pages)).toEqual([]);
    });

    it('is read from the name', () => {
      expect(pages[0].text.slice(0, cv.fullName.length)).toBe(cv.fullName);
    });

    it('keeps each job on one page', () => {
      expect(findSplitJobs(cv, pages)).toEqual([]);
    });

    it('keeps each heading with its first item', () => {
      expect(findLoneHeadings(cv, pages)).toEqual([]);
    });

    it('keeps text inside the 18 mm margins', () => {
      expect(findTextOutsideMargins(pages)).toEqual([]);
    });

    it('draws no text over other text', () => {
      expect(findOverlappingText(pages)).toEqual([]);
    });

    it('links every address', () => {
      const urls = [...cv.links, ...cv.projects].flatMap(item => item.url ?? []);

      expect(pages.flatMap(page => page.urls)).toEqual(expect.arrayContaining(urls));
    });
  });

  it('fits a three-job CV on one page', () => {
    expect(layoutPages({ ...readSampleCv('one-page-tr'), templateId })).toHaveLength(1);
  });

  it('writes twelve jobs in under 200 KB', async () => {
    const { bytes } = await renderPdf({ ...readSampleCv('twelve-jobs-en'), templateId }, null);

    expect(bytes.length).toBeLessThan(200_000);
  });

  it('shows only the name and the initial of a CV with no sections', async () => {
    const [page] = await exportPages({ ...readSampleCv('name-only-tr'), templateId });

    expect(page.runs.map(run => run.text)).toEqual(['ışıl', 'I']);
  });

  it('shows the photo instead of the initials', () => {
    const { pages } = layoutCv({ ...readSampleCv('name-only-tr'), templateId }, { hasPhoto: true });

    const contents = pages[0].items.filter(item => item.kind !== 'shape');
    expect(contents).toMatchObject([{ text: 'ışıl ' }, { kind: 'photo' }]);
  });

  it('lays out a blank draft as one page without text', () => {
    expect(layoutPages({ ...createBlankCv('Draft', 'en'), templateId })).toEqual([
      { text: '', runs: [] },
    ]);
  });
});
