import { createCv, createEducation, createJob } from './support/cvBuilders';
import { exportText } from './support/readPages';

describe('a Turkish CV', () => {
  const cv = createCv({
    language: 'tr',
    templateId: 'classic',
    fullName: 'ipek ışıl',
    experience: [createJob('Analist', { startMonth: '2021-02' })],
    education: [createEducation('ODTÜ')],
    languages: [{ id: 'tr', language: 'Türkçe', level: 'native' }],
  });

  it.each([
    ['capital headings with a dotted İ', 'EĞİTİM'],
    ['initials with both kinds of I', 'İI'],
    ['Turkish months and open end date', 'Şub 2021 – Halen'],
    ['Turkish language levels', 'Türkçe (Ana dil)'],
  ])('has %s', async (_feature, expected) => {
    expect(await exportText(cv)).toContain(expected);
  });
});

describe('an English CV', () => {
  it('has capital headings without a dotted İ', async () => {
    const cv = createCv({ templateId: 'classic', experience: [createJob('Analyst')] });

    expect(await exportText(cv)).toContain('EXPERIENCE');
  });

  it('prints year-only dates without a month', async () => {
    const dates = {
      startMonth: '2019-01',
      isStartYearOnly: true,
      endMonth: '2021-01',
      isEndYearOnly: true,
      isCurrent: false,
    };

    const text = await exportText(createCv({ experience: [createJob('Analyst', dates)] }));

    expect(text).toContain('Analyst Ltd · 2019 – 2021');
  });
});
