import fc from 'fast-check';
import { layoutCv, layoutFirstPage } from '../../src/pdf/layoutCv';
import { cvArbitrary } from './support/cvArbitrary';
import {
  findLoneHeadings,
  findLostValues,
  findOverlappingText,
  findSplitJobs,
  findTextOutsideMargins,
} from './support/faults';
import { exportPages, layoutPages } from './support/readPages';

const OPTIONS = { seed: 20_270_110, numRuns: 100 };

function expectNoFaults(findFaults) {
  fc.assert(
    fc.property(cvArbitrary, cv => {
      expect(findFaults(cv, layoutPages(cv))).toEqual([]);
    }),
    OPTIONS,
  );
}

describe('for any CV within the field limits, the layout', () => {
  it('loses no text', () => {
    expectNoFaults(findLostValues);
  });

  it('splits no job', () => {
    expectNoFaults(findSplitJobs);
  });

  it('leaves no heading without its first item', () => {
    expectNoFaults(findLoneHeadings);
  });

  it('stays inside the margins', () => {
    expectNoFaults((_cv, pages) => findTextOutsideMargins(pages));
  });

  it('overlaps no text', () => {
    expectNoFaults((_cv, pages) => findOverlappingText(pages));
  });

  it('has no page without text', () => {
    expectNoFaults((_cv, pages) => pages.filter(page => page.text === ''));
  });

  it('gives a thumbnail the first page of the PDF', () => {
    fc.assert(
      fc.property(cvArbitrary, fc.boolean(), (cv, hasPhoto) => {
        expect(layoutFirstPage(cv, { hasPhoto })).toEqual(layoutCv(cv, { hasPhoto }).pages[0]);
      }),
      OPTIONS,
    );
  });

  it('is written so that a reader extracts every value', async () => {
    await fc.assert(
      fc.asyncProperty(cvArbitrary, async cv => {
        expect(findLostValues(cv, await exportPages(cv))).toEqual([]);
      }),
      { ...OPTIONS, numRuns: 12 },
    );
  });
});
