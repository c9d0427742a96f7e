import { readSampleCv } from '../../scripts/pdf/sampleCvs';
import { renderPdf } from '../../src/pdf/renderPdf';
import { createCv, createJob, createLinks } from './support/cvBuilders';
import { exportPages, inspectPdf } from './support/readPages';

async function readInfo(cv) {
  const { bytes } = await renderPdf(cv, null);
  return inspectPdf(bytes, async document => (await document.getMetadata()).info);
}

function formatStructure({ role, children }) {
  const elements = children.filter(child => child.role).map(formatStructure);
  return elements.length > 0 ? `${role}(${elements.join(' ')})` : role;
}

async function readStructure(cv, pageNumber) {
  const { bytes } = await renderPdf(cv, null);
  return inspectPdf(bytes, async document => {
    const page = await document.getPage(pageNumber);
    return formatStructure(await page.getStructTree());
  });
}

describe('metadata', () => {
  it('names the person, not the private title', async () => {
    expect(await readInfo(createCv({ fullName: 'Gül Şen' }))).toMatchObject({
      Title: 'Gül Şen – CV',
      Author: 'Gül Şen',
    });
  });

  it("gives the CV's language", async () => {
    expect(await readInfo(createCv({ language: 'tr' }))).toMatchObject({ Language: 'tr' });
  });
});

describe('tags', () => {
  it('describe the name, sections, jobs, bullets and links', async () => {
    const experience = [createJob('Analyst', { bullets: ['One', 'Two'] })];

    const structure = await readStructure(createCv({ email: 'ada@example.com', experience }), 1);

    expect(structure).toBe('Root(Document(H1 P(Link) Sect(H2 H3 P P L(LI(LBody) LI(LBody)))))');
  });

  it('continue a section on the next page', async () => {
    expect(await readStructure(readSampleCv('twelve-jobs-en'), 2)).toMatch(
      /^Root\(Document\(Sect\(H3 /,
    );
  });
});

describe('links', () => {
  it.each([
    ['an email address', { email: 'ada@example.com' }, ['mailto:ada@example.com']],
    [
      'an email address with a query mark',
      { email: 'a?cc=b@example.com' },
      ['mailto:a%3Fcc=b@example.com'],
    ],
    ['a phone number', { phone: '+44 (0) 7700 900-123' }, ['tel:+447700900123']],
    ['a phone number with a note', { phone: '555 0100 ext. 12' }, []],
    [
      'an address with a parenthesis',
      { links: createLinks(['https://example.com/a)b']) },
      ['https://example.com/a)b'],
    ],
    [
      'an address with Turkish letters',
      { links: createLinks(['https://example.com/şu']) },
      ['https://example.com/%C5%9Fu'],
    ],
    ['an address that is not http', { links: createLinks(['file:///etc/hosts']) }, []],
  ])('for %s have the right target', async (_kind, overrides, expectedUrls) => {
    const [page] = await exportPages(createCv(overrides));

    expect(page.urls).toEqual(expectedUrls);
  });

  it('cover every line of a wrapped address with its whole target', async () => {
    const url = `https://example.com/${'segment/'.repeat(18)}123456`;

    const [page] = await exportPages(
      createCv({ templateId: 'classic', links: createLinks([url]) }),
    );

    expect(page.urls).toEqual([url, url]);
  });
});

describe('renderPdf', () => {
  it('reports the page count of the file', async () => {
    const { bytes, pageCount } = await renderPdf(readSampleCv('twelve-jobs-en'), null);

    expect(await inspectPdf(bytes, document => document.numPages)).toBe(pageCount);
  });

  it('gives the same bytes again after other CVs', async () => {
    const cv = readSampleCv('one-page-tr');
    const first = await renderPdf(cv, null);
    await renderPdf(readSampleCv('limits-en'), null);

    const second = await renderPdf(cv, null);

    expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
  });
});
