import { StandardFonts } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { extractText } from '../../src/import/extraction/extractText.js';
import { createHeading, createPdf, createText } from './support/pdfBuilder.js';

const BOLD = { font: StandardFonts.HelveticaBold };
const FULL_WIDTH_LINE =
  'Rebuilt the checkout flow with a team of four and halved support requests in the first quarter after launch.';

async function extractLines(...pages) {
  const { text } = await extractText(new Uint8Array(await createPdf(pages)));
  return text.split('\n');
}

function getTexts(texts) {
  return texts.flat().map(({ text }) => text);
}

describe('columns', () => {
  const sidebar = [
    createHeading(40, 100, 'Skills'),
    createText(40, 128, ['Swift', 'Kotlin', 'GraphQL']),
    createHeading(40, 184, 'Languages'),
    createText(40, 212, ['English', 'Turkish']),
  ];
  const mainColumn = [
    createHeading(220, 100, 'Experience'),
    createText(220, 128, ['Head of Mobile', 'Northgate Retail', 'Jan 2021 – Present']),
    createText(220, 184, ['Engineering Manager', 'Kuzey Bank', 'Mar 2018 – Dec 2020']),
  ];

  it('reads each column whole when the file draws them row by row', async () => {
    const rowByRow = [...sidebar, ...mainColumn].flat().sort((a, b) => a.y - b.y || a.x - b.x);

    expect(await extractLines(rowByRow)).toEqual(getTexts([...sidebar, ...mainColumn]));
  });

  it('reads each column from the top when the file draws its boxes in any order', async () => {
    const shuffled = [mainColumn[2], sidebar[3], mainColumn[0], sidebar[1], sidebar[2]];

    const lines = await extractLines([...shuffled, mainColumn[1], sidebar[0]]);

    expect(lines).toEqual(getTexts([...sidebar, ...mainColumn]));
  });

  it('reads a column to its end on the next page before the other column', async () => {
    const continuedSidebar = createText(40, 60, ['German', 'French']);
    const continuedMain = createText(220, 60, ['iOS Developer', 'Lumen Health']);

    const lines = await extractLines(
      [...sidebar, ...mainColumn],
      [continuedSidebar, continuedMain],
    );

    expect(lines).toEqual(getTexts([...sidebar, continuedSidebar, ...mainColumn, continuedMain]));
  });

  it('keeps a contact row above the columns in one line', async () => {
    const contacts = [createText(40, 60, 'deniz@example.com'), createText(300, 60, 'London')];

    const lines = await extractLines([...contacts, ...sidebar, ...mainColumn]);

    expect(lines[0]).toBe('deniz@example.com\tLondon');
  });

  it('keeps a full-width section below the columns with its heading and date', async () => {
    const section = [
      createHeading(40, 280, 'Projects'),
      createText(40, 298, 'Checkout', BOLD),
      createText(500, 298, '2022'),
      createText(40, 312, FULL_WIDTH_LINE),
    ];

    const lines = await extractLines([...sidebar, ...mainColumn, ...section]);

    expect(lines.slice(-3)).toEqual(['Projects', 'Checkout\t2022', FULL_WIDTH_LINE]);
  });

  it('keeps a date with its entry above two sections that stand side by side', async () => {
    const entry = [createText(40, 60, 'University of Leeds'), createText(480, 60, '2003 – 2004')];

    const lines = await extractLines([...entry, ...sidebar, ...mainColumn]);

    expect(lines[0]).toBe('University of Leeds\t2003 – 2004');
  });

  it('keeps a table of skills below the columns whole', async () => {
    const table = [
      createHeading(40, 250, 'Expertise'),
      createText(40, 270, 'Excel'),
      createText(300, 270, 'SQL'),
    ];

    const lines = await extractLines([...sidebar, ...mainColumn, ...table]);

    expect(lines.slice(-2)).toEqual(['Expertise', 'Excel\tSQL']);
  });

  it('recognizes columns whose blocks happen to align, by their headings', async () => {
    const alignedMain = [
      createHeading(220, 100, 'Experience', 16),
      ...mainColumn.slice(1),
      createText(220, 240, 'Rebuilt the checkout flow'),
    ];
    const alignedSidebar = sidebar.slice(0, 3);

    const lines = await extractLines([...alignedSidebar, ...alignedMain]);

    expect(lines).toEqual(getTexts([...alignedSidebar, ...alignedMain]));
  });
});

describe('a LinkedIn profile', () => {
  const sidebar = [
    createHeading(22, 54, 'Contact'),
    createText(22, 73, ['deniz@example.com', 'www.linkedin.com/in/deniz']),
    createHeading(22, 135, 'Top Skills'),
    createText(22, 156, ['Swift', 'Kotlin', 'GraphQL']),
  ];
  const firstPageMain = [
    createHeading(224, 65, 'Deniz Whitfield', 26),
    createText(224, 87, 'Mobile Engineering Leader', { size: 12 }),
    createHeading(224, 145, 'Experience', 16),
    createText(224, 176, ['Northgate Retail', 'Head of Mobile'], { size: 12 }),
    createText(224, 205, ['January 2021 - Present (4 years)', 'Rebuilt the checkout flow and']),
  ];
  const secondPageMain = createText(224, 50, ['halved support requests.', 'Kuzey Bank']);
  const pages = [
    [...sidebar, ...firstPageMain, createText(384, 825, 'Page 1 of 2')],
    [secondPageMain, createText(384, 825, 'Page 2 of 2')],
  ];

  it('is read as the sidebar, then the main column, without page numbers', async () => {
    const lines = await extractLines(...pages);

    expect(lines).toEqual(getTexts([...sidebar, ...firstPageMain, secondPageMain]));
  });
});

describe('tables', () => {
  const jobs = ['Head of Mobile', 'Engineering Manager', 'Staff Engineer', 'iOS Developer'];
  const titles = jobs.map((job, index) => createText(200, 100 + index * 50, job, BOLD));
  const dates = jobs.map((_, index) => createText(50, 100 + index * 50, `03/${2020 - index}`));
  const expectedRows = jobs.map((job, index) => `03/${2020 - index}\t${job}`);

  it('keeps the dates of a Europass gutter with their jobs', async () => {
    const rowByRow = titles.flatMap((title, index) => [dates[index], title]);

    expect(await extractLines(rowByRow)).toEqual(expectedRows);
  });

  it('keeps dates with their jobs when the file draws all the dates last', async () => {
    expect(await extractLines([...titles, ...dates])).toEqual(expectedRows);
  });

  it('puts a vertically centred date before its job', async () => {
    const rows = titles.flatMap((title, index) => [
      createText(50, 114 + index * 50, `03/${2020 - index}`),
      title,
      createText(200, 114 + index * 50, ['Northgate Retail', 'Led the team']),
    ]);

    expect(await extractLines(rows)).toEqual(
      expectedRows.flatMap(row => [row, 'Northgate Retail', 'Led the team']),
    );
  });

  it('keeps the labels of a Europass form with their values', async () => {
    const rows = [
      ['Dates', '01/03/2019 – Current'],
      ['Occupation or position held', 'Analyst'],
      ['Name of employer', 'Mavi Kargo'],
      ['Type of business', 'Logistics'],
    ];
    const cells = rows.flatMap(([label, value], index) => [
      createText(50, 100 + index * 14, label),
      createText(220, 100 + index * 14, value),
    ]);

    expect(await extractLines(cells)).toEqual(rows.map(row => row.join('\t')));
  });

  it('separates the cells of a three-column Word table of skills', async () => {
    const rows = [
      ['Project management', 'Data analysis', 'Communication'],
      ['Organization', 'Problem-solving', 'Budgeting'],
    ];
    const cells = rows.flatMap((row, rowIndex) =>
      row.map((skill, index) => createText(50 + index * 170, 100 + rowIndex * 14, skill)),
    );

    expect(await extractLines(cells)).toEqual(rows.map(row => row.join('\t')));
  });

  it('does not interrupt a wrapped bullet with the dates beside it', async () => {
    const lines = await extractLines([
      createText(50, 100, 'Head of Mobile', BOLD),
      createText(50, 114, ['• Rebuilt the checkout flow', 'with a team of four']),
      createText(450, 100, ['London', 'Jan 2021 – Present', '4 years']),
    ]);

    expect(lines.slice(-2)).toEqual(['• Rebuilt the checkout flow', 'with a team of four']);
  });
});

describe('headers and footers', () => {
  const body = createText(50, 700, [FULL_WIDTH_LINE, 'Raised crash-free sessions']);

  it('moves a repeated footer to the end, once', async () => {
    const footer = createText(50, 810, 'deniz@example.com');

    const lines = await extractLines(
      [body, footer],
      [createText(50, 60, ['to 99.8%.', 'Skills']), footer],
    );

    expect(lines.slice(2)).toEqual(['to 99.8%.', 'Skills', 'deniz@example.com']);
  });

  it('keeps a job title that starts two pages', async () => {
    const page = [createText(50, 60, ['Software Engineer', FULL_WIDTH_LINE])];

    const lines = await extractLines([body], page, page);

    expect(lines.filter(line => line === 'Software Engineer')).toHaveLength(2);
  });
});
