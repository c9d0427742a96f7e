import { readSampleCv } from '../../scripts/pdf/sampleCvs';
import { TEMPLATE_IDS } from '../../src/cv/templates';
import {
  createCv,
  createEducation,
  createJob,
  createLongJob,
  createNames,
  createProject,
  createProse,
  createSkills,
} from './support/cvBuilders';
import {
  findLoneHeadings,
  findLostValues,
  findSplitJobs,
  findTextOutsideMargins,
} from './support/faults';
import { findPageIndex, layoutPages } from './support/readPages';

function createJobs(jobCount, bulletLength = 120) {
  return createNames('Job', jobCount).map(role =>
    createJob(role, { bullets: [createProse(bulletLength, role)] }),
  );
}

function findRun(pages, text) {
  return pages.flatMap(page => page.runs).find(run => run.text.startsWith(text));
}

describe('jobs', () => {
  it.each(TEMPLATE_IDS)('stay whole in %s while the summary grows to its limit', templateId => {
    const sample = { ...readSampleCv('twelve-jobs-en'), templateId };
    const cvs = Array.from({ length: 11 }, (_, step) => ({
      ...sample,
      summary: createProse(step * 150),
    }));

    expect(cvs.flatMap(cv => findSplitJobs(cv, layoutPages(cv)))).toEqual([]);
  });

  it('move to the next page with their heading when a full summary leaves no room', () => {
    const cv = createCv({
      templateId: 'creative',
      summary: createProse(1500),
      experience: [createLongJob('Analyst')],
    });

    const pages = layoutPages(cv);

    expect(pages[1].text).toMatch(/^Experience Analyst/);
  });

  describe('that are taller than a page', () => {
    const bullets = createNames('Bullet', 8).map(
      name => `${name}${` ${'W'.repeat(23)}`.repeat(12)}`,
    );
    const cv = createCv({
      templateId: 'nordic',
      experience: [createJob('First'), createJob('Tall', { bullets })],
    });

    it('are set in smaller type', () => {
      const pages = layoutPages(cv);

      expect(findRun(pages, 'Tall').size).toBeLessThan(findRun(pages, 'First').size);
    });

    it('are not clipped', () => {
      const pages = layoutPages(cv);

      expect([...findSplitJobs(cv, pages), ...findTextOutsideMargins(pages)]).toEqual([]);
    });
  });

  it('never leave the header alone on the first page', () => {
    const cv = createCv({ templateId: 'creative', experience: [createLongJob('Analyst')] });

    expect(layoutPages(cv)).toHaveLength(1);
  });
});

describe('a long section', () => {
  it('starts in the space that is left and continues on the next page', () => {
    const projects = createNames('Project', 10).map(name =>
      createProject(name, { description: createProse(300) }),
    );

    const pages = layoutPages(
      createCv({ templateId: 'classic', experience: createJobs(4), projects }),
    );

    expect([findPageIndex(pages, 'Project 01'), findPageIndex(pages, 'Project 10')]).toEqual([
      0, 1,
    ]);
  });

  it('carries at least three rows of a list to the next page', () => {
    const rowCounts = Array.from({ length: 12 }, (_, index) => {
      const skills = createSkills(createNames('Skill', 36 + index));
      const pages = layoutPages(
        createCv({ templateId: 'modern', experience: createJobs(12), skills }),
      );
      return pages[1].text.match(/Skill \d/g)?.length;
    });

    expect(Math.min(...rowCounts.filter(Boolean))).toBe(3);
  });
});

describe('a heading near the foot of a page', () => {
  const education = createNames('Okul', 4).map(school =>
    createEducation(school, { degree: 'Lisans' }),
  );

  // Each skill lowers the heading by less than its own height, so it passes the foot of page 1.
  function createSweep(overrides) {
    return Array.from({ length: 45 }, (_, index) => {
      const skills = createSkills(createNames('Beceri', index + 1));
      const summary = Array.from({ length: Math.min(index + 1, 20) }, () => 'Satır').join('\n');
      return createCv({ language: 'tr', education, ...overrides({ skills, summary }) });
    });
  }

  it.each([
    [
      'the main column',
      ({ summary }) => ({ templateId: 'classic', summary, experience: createJobs(7) }),
    ],
    ['a sidebar', ({ skills }) => ({ templateId: 'modern', skills, experience: createJobs(14) })],
  ])('moves with its first item in %s', (_column, overrides) => {
    const layouts = createSweep(overrides).map(cv => ({ cv, pages: layoutPages(cv) }));

    expect(new Set(layouts.map(({ pages }) => findPageIndex(pages, 'Okul 01')))).toEqual(
      new Set([0, 1]),
    );
    expect(layouts.flatMap(({ cv, pages }) => findLoneHeadings(cv, pages))).toEqual([]);
  });
});

describe('a CV that barely overflows', () => {
  it.each(TEMPLATE_IDS)('is set tighter in %s before it gets a second page', templateId => {
    const layouts = Array.from({ length: 16 }, (_, index) =>
      layoutPages(createCv({ templateId, experience: createJobs(index + 2, 40) })),
    );

    const onePageLayouts = layouts.filter(pages => pages.length === 1);
    const [loosePitch, tightPitch] = [onePageLayouts[0], onePageLayouts.at(-1)].map(
      pages => findRun(pages, 'Job 02').y - findRun(pages, 'Job 01').y,
    );
    expect(tightPitch).toBeLessThan(loosePitch);
  });
});

describe('a draft beyond the field limits', () => {
  it('keeps its text when the header alone overfills the page', () => {
    const cv = createCv({ headline: createProse(6000), summary: createProse(1500) });

    expect(findLostValues(cv, layoutPages(cv))).toEqual([]);
  });
});
