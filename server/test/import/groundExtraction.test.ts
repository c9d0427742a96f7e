import { describe, expect, it } from 'vitest';
import { groundExtraction } from '../../src/import/groundExtraction.js';
import { createExtraction, createJob } from './support/extraction.js';

const NOW = new Date('2026-06-15T12:00:00Z');
const JOB_TEXT =
  'Head of Mobile\nNorthgate Retail\tJan 2021 – Present\n• Rebuilt the checkout flow';

function ground(pdfText, overrides) {
  return groundExtraction(createExtraction(overrides), pdfText, NOW);
}

function groundJob(pdfText, overrides) {
  return ground(pdfText, { experience: [createJob(overrides)] }).cv.experience[0];
}

describe('values that are not in the PDF', () => {
  it('drops them and keeps the rest of the item', () => {
    const bullets = ['Rebuilt the checkout flow', 'Managed 40 engineers'];

    const job = groundJob(JOB_TEXT, { city: 'London', bullets });

    expect(job).toEqual(createJob({ bullets: ['Rebuilt the checkout flow'] }));
  });

  it('counts each one', () => {
    const { droppedValueCount } = ground(JOB_TEXT, {
      email: 'invented@example.com',
      experience: [createJob({ city: 'London' })],
      skills: [{ name: 'Rust' }],
    });

    expect(droppedValueCount).toBe(3);
  });

  it('does not count a value that the model left empty', () => {
    expect(ground(JOB_TEXT, { headline: ' ', phone: '' }).droppedValueCount).toBe(0);
  });

  it('drops a job whose role and organization are both invented', () => {
    expect(groundJob(JOB_TEXT, { role: 'Astronaut', organization: 'NASA' })).toBeUndefined();
  });

  it('keeps a job with an invented role, for the user to complete', () => {
    expect(groundJob(JOB_TEXT, { role: 'Astronaut' })).toEqual(createJob({ role: '' }));
  });

  it('keeps a language and drops its invented level', () => {
    const { cv } = ground('Languages\nGerman', {
      languages: [{ language: 'German', level: 'fluent' }],
    });

    expect(cv.languages).toEqual([{ language: 'German', level: null }]);
  });
});

describe('dates', () => {
  it.each([
    ['Sept. 2019 – Mar. 2020', '2019-09', '2020-03'],
    ['03/2021 - 11/2022', '2021-03', '2022-11'],
    ['01/03/2019 – 30/06/2021', '2019-03', '2021-06'],
    ['2019–21', '2019', '2021'],
    ['Jun – Aug 2020', '2020-06', '2020-08'],
    ['Ağustos 2018 - Şubat 2020', '2018-08', '2020-02'],
  ])('accepts the range "%s"', (dateText, startDate, endDate) => {
    const dates = { startDate, endDate, isCurrent: false };

    expect(groundJob(`Head of Mobile\t${dateText}`, dates)).toMatchObject(dates);
  });

  it.each(['Oca 2020 – Halen', 'Jan 2020 – Present', '01.2020 - Devam ediyor'])(
    'accepts "%s" as a current job',
    dateText => {
      const dates = { startDate: '2020-01', endDate: null, isCurrent: true };

      expect(groundJob(`Head of Mobile\t${dateText}`, dates)).toMatchObject(dates);
    },
  );

  it('normalizes a date that the model copied as printed', () => {
    expect(groundJob(JOB_TEXT, { startDate: 'Jan 2021' }).startDate).toBe('2021-01');
  });

  it('keeps only the year when the model adds a month', () => {
    expect(groundJob('Head of Mobile\t2021 – 2023', { startDate: '2021-06' }).startDate).toBe(
      '2021',
    );
  });

  it('drops a date that is not printed', () => {
    expect(groundJob(JOB_TEXT, { startDate: '2015-01' }).startDate).toBeNull();
  });

  it('does not call a job current when nothing in the PDF is ongoing', () => {
    expect(groundJob('Head of Mobile\tJan 2021', { isCurrent: true }).isCurrent).toBe(false);
  });
});

describe('values that the layout divides', () => {
  it.each([
    ['a name on two lines', 'Deniz\nWhitfield', { fullName: 'Deniz Whitfield' }],
    ['a Turkish name in capitals', 'İPEK IŞIKGÖZ', { fullName: 'İpek Işıkgöz' }],
    ['a phone with en dashes', '0555–000–00–12', { phone: '0555–000–00–12' }],
    ['skills in table cells', 'Excel\tData analysis\tSQL', { skills: [{ name: 'Data analysis' }] }],
    ['a wrapped email', 'deniz.whitfield@exam\nple.com', { email: 'deniz.whitfield@example.com' }],
    [
      'an address on three lines',
      'Web example.com/portfo\nlio/2024/checkout-re\nbuild (Portfolio)',
      { links: [{ kind: 'website', url: 'example.com/portfolio/2024/checkout-rebuild' }] },
    ],
    [
      'a compound that lost its hyphen',
      'Builds cloudnative tools',
      { summary: 'Builds cloud-native tools' },
    ],
  ])('accepts %s', (_name, pdfText, values) => {
    expect(ground(pdfText, values)).toMatchObject({ cv: values, droppedValueCount: 0 });
  });

  it('removes the list marker and line breaks that the model copied', () => {
    const job = groundJob(JOB_TEXT, { bullets: ['• Rebuilt the\ncheckout flow'] });

    expect(job.bullets).toEqual(['Rebuilt the checkout flow']);
  });
});
