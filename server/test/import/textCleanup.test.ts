import { StandardFonts } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { composeText } from '../../src/import/extraction/composeText.js';
import { extractText } from '../../src/import/extraction/extractText.js';
import { createPdf, createText, CV_LINES } from './support/pdfBuilder.js';

/** Returns what `texts` add to a PDF that has enough other text to be accepted. */
async function extractAddedText(texts, producer) {
  const pdf = await createPdf([[createText(50, 150, CV_LINES), ...texts]], producer);
  const { text } = await extractText(new Uint8Array(pdf));
  return text.split('\n').slice(CV_LINES.length).join('\n');
}

/** For glyphs that the standard fonts lack. Like pdf.js, its runs lack soft hyphens and double spaces. */
function composeLines(lines, isHyphenated = false) {
  const runs = lines.flatMap((line, lineIndex) =>
    [line].flat().map((run, index) => ({
      text: (run.text ?? run).replaceAll('\u00ad', '').replace(/ +/g, ' '),
      fontName: run.fontName ?? 'Calibri',
      left: 50 + index * 55,
      right: 100 + index * 55,
      baseline: 200 + lineIndex * 14,
      fontSize: 10,
    })),
  );
  const glyphText = lines
    .flat()
    .map(run => run.text ?? run)
    .join('');
  return composeText({ pages: [{ height: 842, runs, links: [], glyphText }], isHyphenated });
}

describe('glyphs', () => {
  it.each([
    ['a ligature', ['Certiﬁed oﬃce workﬂow'], 'Certified office workflow'],
    ['decomposed letters', ['Çağrı Işıkgöz'.normalize('NFD')], 'Çağrı Işıkgöz'],
    [
      "TeX's separate accents",
      ['Bo˘gazi¸ci ¨Universitesi, S¸i¸sli'],
      'Boğaziçi Üniversitesi, Şişli',
    ],
    ['a private-use icon', ['\uf0e0 deniz@example.com'], 'deniz@example.com'],
    [
      'an icon that maps to a letter',
      [[{ text: 'H', fontName: 'MarVoSym' }, '555 0100']],
      '555 0100',
    ],
    ["Word's list marker", [[{ text: '\uf0b7', fontName: 'SymbolMT' }, 'Swift']], '• Swift'],
    ['a Wingdings list marker', [[{ text: '\uf0a7', fontName: 'Wingdings' }, 'Swift']], '• Swift'],
    ["Word for Mac's hyphen", ['on-\u00ad\u2010campus'], 'on-campus'],
    [
      'a hyphen that the font maps to U+00AD',
      ['full\u00adstack developer'],
      'full-stack developer',
    ],
  ])('cleans up %s', (_name, lines, expected) => {
    expect(composeLines(lines)).toBe(expected);
  });

  it('drops a ZapfDingbats icon', async () => {
    const icon = createText(50, 300, '☎', { font: StandardFonts.ZapfDingbats });

    const text = await extractAddedText([icon, createText(62, 300, '0555–000–00–12')]);

    expect(text).toBe('0555–000–00–12');
  });

  it('reads text with a shadow once', async () => {
    const texts = [createText(50.5, 300.5, 'Portfolio'), createText(50, 300, 'Portfolio')];

    expect(await extractAddedText(texts)).toBe('Portfolio');
  });
});

describe('letter spacing', () => {
  it('removes tracking and keeps the gap between words', async () => {
    const heading = createText(50, 300, 'WORK EXPERIENCE', { tracking: 2 });

    expect(await extractAddedText([heading])).toBe('WORK EXPERIENCE');
  });

  it('removes tracking when each letter is drawn alone', async () => {
    const fonts = [StandardFonts.Courier, StandardFonts.CourierBold];
    const letters = [...'SKILLS'].map((letter, index) =>
      createText(50 + index * 9, 300, letter, { font: fonts[index % 2] }),
    );

    expect(await extractAddedText(letters)).toBe('SKILLS');
  });

  it.each([
    ['E D U C AT I O N', 'EDUCATION'],
    ['A Y Ş E  K A Y A', 'AYŞE KAYA'],
  ])('removes the typed spaces of "%s"', (heading, expected) => {
    expect(composeLines([heading])).toBe(expected);
  });

  it.each(['C R Go SQL PHP', 'A1 B2 C1 C2'])('leaves the short words of "%s" apart', text => {
    expect(composeLines([text])).toBe(text);
  });
});

describe('wrapped words', () => {
  it('rejoins a word at a soft hyphen', () => {
    expect(composeLines(['Led the devel\u00ad', 'opment team'])).toBe('Led the development team');
  });

  it('removes the hyphen that LaTeX adds', async () => {
    const lines = createText(50, 300, ['Led the devel-', 'opment team']);

    expect(await extractAddedText([lines], 'pdfTeX-1.40.25')).toBe('Led the development team');
  });

  it('keeps the hyphen of a compound in a Word file', async () => {
    const lines = createText(50, 300, ['Built cloud-', 'native services']);

    expect(await extractAddedText([lines], 'Microsoft Word')).toBe('Built cloud-native services');
  });

  it.each([
    ['a common compound', ['Led cross-', 'functional teams'], 'cross-functional'],
    ['a double name', ['at Hewlett-', 'Packard'], 'Hewlett-Packard'],
    ['a compound that occurs again', ['cloud-native and cloud-', 'native'], 'and cloud-native'],
  ])('keeps the hyphen of %s in a LaTeX file', (_name, lines, expected) => {
    expect(composeLines(lines, true)).toContain(expected);
  });
});

describe('links', () => {
  it('puts the target after the linked text', async () => {
    const link = createText(50, 300, 'GitHub', { url: 'https://github.com/deniz' });

    expect(await extractAddedText([link])).toBe('GitHub <https://github.com/deniz>');
  });

  it('leaves out a target that is not a web, mail or phone address', async () => {
    const link = createText(50, 300, 'Archive', { url: 'ftp://example.com/cv' });

    expect(await extractAddedText([link])).toBe('Archive');
  });
});
