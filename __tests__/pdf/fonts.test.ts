import path from 'node:path';
import { faces } from '../../assets/fonts/manifest.json';
import { requireFromNode } from '../../scripts/pdf/pdfjs';
import { getFont } from '../../src/pdf/fonts/font';
import { measureText } from '../../src/pdf/fonts/textRuns';
import { writePdf } from '../../src/pdf/writer/writePdf';
import { findInkBounds } from './support/pixels';
import { rasterizeFirstPage, readPdfPages } from './support/readPages';

const { openSync } = requireFromNode('fontkit');

const CELL_SIZE = 18;
const COLUMN_COUNT = 33;
const FONT_SIZE = 9;
const SCALE = 2;
const TOLERANCE_PIXELS = 2.5;
const PAPER_LEVEL = 250;

/** One cell for each character that stands on its own, which leaves out marks and spaces. */
function createSpecimenItems(font) {
  const characters = getFont(font).pack.characters.match(/[^\p{M}\p{Cf}\s]/gu);
  return characters.map((text, index) => ({
    kind: 'text',
    text,
    font,
    size: FONT_SIZE,
    x: (index % COLUMN_COUNT) * CELL_SIZE + 3,
    y: Math.floor(index / COLUMN_COUNT) * CELL_SIZE + 12,
    letterSpacing: 0,
    color: '#000000',
    tags: [],
  }));
}

function getInkBounds(raster, { x, y }) {
  const [left, top] = [(x - 3) * SCALE, (y - 12) * SCALE];
  const cell = { left, top, right: left + CELL_SIZE * SCALE, bottom: top + CELL_SIZE * SCALE };
  return findInkBounds(raster, cell, level => level < PAPER_LEVEL) ?? [0, 0, 0, 0];
}

function getOutlineBounds(ttf, { x, y, text }) {
  const { minX, minY, maxX, maxY } = ttf.glyphForCodePoint(text.codePointAt(0)).bbox;
  const unit = FONT_SIZE / ttf.unitsPerEm;
  return [x + minX * unit, y - maxY * unit, x + maxX * unit, y - minY * unit].map(
    value => value * SCALE,
  );
}

describe.each(faces.map(face => face.postScriptName))('%s', font => {
  const items = createSpecimenItems(font);
  let bytes;

  beforeAll(async () => {
    bytes = await writePdf([{ items }], { title: font, author: '', language: 'en' }, null);
  });

  it('has every Turkish letter', () => {
    expect(getFont(font).pack.characters.split('')).toEqual(
      expect.arrayContaining([...'çÇğĞıİöÖşŞüÜâîû']),
    );
  });

  it('extracts each character as itself', async () => {
    const [page] = await readPdfPages(bytes);

    expect(page.text.replace(/ /g, '')).toBe(items.map(item => item.text).join(''));
  });

  it('draws each character with the outline that its TTF has', async () => {
    const ttf = openSync(path.join(__dirname, `../../assets/fonts/ttf/${font}.ttf`));

    const raster = await rasterizeFirstPage(bytes, SCALE);

    const wrongItems = items.filter(item => {
      const expectedBounds = getOutlineBounds(ttf, item);
      return getInkBounds(raster, item).some(
        (edge, index) => Math.abs(edge - expectedBounds[index]) > TOLERANCE_PIXELS,
      );
    });
    expect(wrongItems.map(item => item.text)).toEqual([]);
  });
});

it('kerns a pair closer than the sum of its letters', () => {
  const style = { font: 'Inter-Regular', size: 10 };

  expect(measureText('AV', style)).toBeLessThan(measureText('A', style) + measureText('V', style));
});
