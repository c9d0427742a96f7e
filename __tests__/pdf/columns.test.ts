import { readSampleCv } from '../../scripts/pdf/sampleCvs';
import {
  createCv,
  createEducation,
  createJob,
  createLinks,
  createSkills,
} from './support/cvBuilders';
import { layoutPages } from './support/readPages';

const PAGE_CENTER = 298;

function findRun(cv, text) {
  return layoutPages(cv)[0].runs.find(run => run.text.trim() === text);
}

function getRightEdge(page, maxX = Infinity) {
  return Math.max(...page.runs.filter(run => run.x < maxX).map(run => run.x + run.width));
}

describe('a template with a sidebar', () => {
  const education = [createEducation('Leeds')];

  it('is read as header, main column, sidebar and initials', () => {
    const cv = createCv({
      templateId: 'creative',
      email: 'ada@example.com',
      experience: [createJob('Analyst')],
      skills: createSkills(['SQL']),
    });

    expect(layoutPages(cv)[0].text).toBe(
      'Ada Lin ada@example.com Experience Analyst Analyst Ltd Jan 2021 – Present Skills SQL AL ',
    );
  });

  it('keeps education in the sidebar beside experience', () => {
    const cv = createCv({ templateId: 'modern', experience: [createJob('Analyst')], education });

    expect(findRun(cv, 'Leeds').x).toBeGreaterThan(PAGE_CENTER);
  });

  it('moves education to the main column when there is no experience', () => {
    const cv = createCv({ templateId: 'modern', summary: 'Student.', education });

    expect(findRun(cv, 'Leeds').x).toBeLessThan(PAGE_CENTER);
  });

  it('moves lists to the main column when that would be empty', () => {
    const cv = createCv({ templateId: 'modern', skills: createSkills(['SQL']) });

    expect(findRun(cv, 'SQL').x).toBeLessThan(PAGE_CENTER);
  });

  it('widens the main column on the pages after the sidebar has ended', () => {
    const [first, second] = layoutPages({
      ...readSampleCv('twelve-jobs-en'),
      templateId: 'modern',
    });

    expect(getRightEdge(second)).toBeGreaterThan(getRightEdge(first, PAGE_CENTER) + 100);
  });
});

describe('languages and links in a wide column', () => {
  const languages = [{ id: 'tr', language: 'Turkish', level: 'native' }];

  it('sit side by side when both are short', () => {
    const cv = createCv({
      templateId: 'classic',
      languages,
      links: createLinks(['https://example.com']),
    });

    expect(findRun(cv, 'LINKS').y).toBeCloseTo(findRun(cv, 'LANGUAGES').y);
  });

  it('follow each other when an address is long', () => {
    const links = createLinks([`https://example.com/${'path/'.repeat(10)}`]);
    const cv = createCv({ templateId: 'classic', languages, links });

    expect(findRun(cv, 'LINKS').y).toBeGreaterThan(findRun(cv, 'LANGUAGES').y);
  });
});
