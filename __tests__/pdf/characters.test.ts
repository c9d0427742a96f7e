import { TEMPLATE_IDS } from '../../src/cv/templates';
import { layoutCv } from '../../src/pdf/layoutCv';
import { renderPdf } from '../../src/pdf/renderPdf';
import { createCv, createJob, createProject } from './support/cvBuilders';
import { exportText, layoutPages } from './support/readPages';

function layoutSummary(summary) {
  return layoutPages(createCv({ summary }))[0].text.replace(/^Ada Lin Summary | AL $/g, '');
}

describe.each(TEMPLATE_IDS)('the %s template', templateId => {
  it('extracts decomposed Turkish text as its composed form, in every style', async () => {
    const text = 'Çağrı Işıkgöz, ₺2,5';
    const input = text.normalize('NFD');
    const experience = [createJob(input, { organization: input, bullets: [input] })];
    const cv = createCv({
      templateId,
      fullName: input,
      headline: input,
      location: input,
      summary: input,
      experience,
    });

    expect((await exportText(cv)).split(text)).toHaveLength(8);
  });

  it('extracts words that other engines set as ligatures', async () => {
    const summary = 'Certified office workflow (2019–2024)';

    expect(await exportText(createCv({ templateId, summary }))).toContain(summary);
  });
});

describe('other scripts', () => {
  it('are drawn by a fallback font', async () => {
    expect(await exportText(createCv({ fullName: 'Мария Əliyeva' }))).toBe('Мария Əliyeva МƏ');
  });

  it('change the font of the whole word and of no other', () => {
    const [{ runs }] = layoutPages(
      createCv({ templateId: 'creative', summary: 'Led Nguyễn well' }),
    );

    expect(runs.filter(run => run.font === 'NotoSans-Regular').map(run => run.text)).toEqual([
      'Nguyễn',
    ]);
  });

  it('change the font of the whole name', () => {
    const [{ runs }] = layoutPages(createCv({ templateId: 'prestige', fullName: 'Ánh Nguyễn' }));

    expect(runs[0]).toMatchObject({ text: 'Ánh Nguyễn ', font: 'NotoSerif-Light' });
  });

  it('are listed once each when no font has them', async () => {
    const cv = createCv({ summary: 'Launch 🚀 🚀', projects: [createProject('東京商事 🇹🇷')] });

    const { unsupportedCharacters } = await renderPdf(cv, null);

    expect(unsupportedCharacters).toEqual(['🚀', '東', '京', '商', '事', '🇹🇷']);
  });

  it('are left out, with their spaces, when no font has them', () => {
    expect(layoutSummary('Launch 🚀 day 東京')).toBe('Launch day');
  });

  it('leave no empty section behind when no font has them', () => {
    expect(layoutPages(createCv({ projects: [createProject('東京')] }))[0].text).toBe(
      'Ada Lin AL ',
    );
  });

  it('are not reported from the private title, which is not printed', () => {
    const { unsupportedCharacters } = layoutCv(createCv({ title: '🚀' }), { hasPhoto: false });

    expect(unsupportedCharacters).toEqual([]);
  });
});

describe('pasted text', () => {
  it.each([
    ['ligature characters', 'o\ufb03ce', 'office'],
    ['mathematical bold letters', '𝐁𝐨𝐥𝐝', 'Bold'],
    ['a soft hyphen', 'work\u00adflow', 'workflow'],
    ['a zero-width space and a byte order mark', '\ufeffwork\u200bflow', 'workflow'],
    ['a non-breaking hyphen', 'e\u2011mail', 'e-mail'],
    ['tabs and no-break spaces', ' a\t\tb\u00a0c ', 'a b c'],
    ['a control character', 'a\u0007b', 'ab'],
    ['a wrongly lower-cased İ', 'İzmir'.toLowerCase(), 'izmir'],
    ['half of a surrogate pair', 'a \ud83d b', 'a b'],
    ['arrows and check marks', '30 → 12 ✓', '30 → 12 ✓'],
  ])('with %s prints as plain text', (_kind, input, expected) => {
    expect(layoutSummary(input)).toBe(expected);
  });

  it('keeps its paragraphs, whatever its line endings', () => {
    const [{ runs }] = layoutPages(createCv({ summary: 'One\r\n\r\nTwo\nThree' }));

    expect(runs.map(run => run.text)).toEqual(expect.arrayContaining(['One ', 'Two ', 'Three ']));
  });

  it('stays at full size with hundreds of line breaks', () => {
    const [{ runs }] = layoutPages(createCv({ summary: 'a\n'.repeat(750) }));

    expect(runs.find(run => run.text === 'a ').size).toBe(9.5);
  });

  it('stays text when it looks like PDF syntax', async () => {
    const summary = ') Tj ET \\ endstream << /JS (app.alert) >> %';

    expect(await exportText(createCv({ summary }))).toContain(summary);
  });
});
