import sharp from 'sharp';
import { layoutFirstPage } from '../../src/pdf/layoutCv';
import { renderPdf } from '../../src/pdf/renderPdf';
import { createCv } from './support/cvBuilders';
import { getPixel } from './support/pixels';
import { inspectPdf, rasterizeFirstPage } from './support/readPages';

const cv = createCv();
const frame = layoutFirstPage(cv, { hasPhoto: true }).items.find(item => item.kind === 'photo');
const QUADRANT_CENTERS = [
  [0.3, 0.3],
  [0.7, 0.3],
  [0.3, 0.7],
  [0.7, 0.7],
];

/** Four quadrants of different colours, between black bands when `width` exceeds 600. */
function createImage(width = 600) {
  const quadrants = ['red', 'lime', 'blue', 'yellow'].map(
    (color, index) =>
      `<rect x="${(index % 2) * 300}" y="${index > 1 ? 300 : 0}" width="300" height="300" fill="${color}"/>`,
  );
  const svg = `<svg width="${width}" height="600" viewBox="0 0 600 600">${quadrants.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten().jpeg();
}

/** Rounds each channel to 0 or 1, which hides JPEG noise. */
function getColor(raster, x, y) {
  return getPixel(raster, x, y).map(channel => Math.round(channel / 255));
}

/** `points` are fractions of the photo's square. */
async function readPdfColors(jpeg, points) {
  const raster = await rasterizeFirstPage((await renderPdf(cv, jpeg)).bytes, 1);
  return points.map(([x, y]) =>
    getColor(raster, frame.x + x * frame.diameter, frame.y + y * frame.diameter),
  );
}

async function readUprightColors(jpeg, points) {
  const data = await sharp(jpeg).rotate().ensureAlpha().raw().toBuffer();
  return points.map(([x, y]) => getColor({ data, width: 600 }, x * 600, y * 600));
}

describe('the photo', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('is upright with EXIF orientation %i', async orientation => {
    const jpeg = await createImage().withMetadata({ orientation }).toBuffer();

    expect(await readPdfColors(jpeg, QUADRANT_CENTERS)).toEqual(
      await readUprightColors(jpeg, QUADRANT_CENTERS),
    );
  });

  it('is cropped to a circle', async () => {
    const [corner] = await readPdfColors(await createImage().toBuffer(), [[0.05, 0.05]]);

    expect(corner).toEqual([1, 1, 1]);
  });

  it('is cropped, not squeezed, when it is not square', async () => {
    const [leftEdge] = await readPdfColors(await createImage(1200).toBuffer(), [[0.1, 0.4]]);

    expect(leftEdge).toEqual([1, 0, 0]);
  });

  it('loses its metadata, such as where it was taken', async () => {
    const exif = { IFD3: { GPSLatitude: '41/1 0/1 0/1', GPSMapDatum: 'home-datum' } };
    const jpeg = await createImage().withExif(exif).toBuffer();

    const { bytes } = await renderPdf(cv, jpeg);

    expect(jpeg.includes('home-datum')).toBe(true);
    expect(Buffer.from(bytes).includes('home-datum')).toBe(false);
  });

  it('is read from a view into a larger buffer', async () => {
    const view = Buffer.concat([Buffer.alloc(7), await createImage().toBuffer()]).subarray(7);

    expect(await readPdfColors(view, [[0.3, 0.3]])).toEqual([[1, 0, 0]]);
  });

  it("is described by the person's name", async () => {
    const { bytes } = await renderPdf(cv, await createImage().toBuffer());

    const tree = await inspectPdf(bytes, async document =>
      (await document.getPage(1)).getStructTree(),
    );

    expect(tree.children[0].children.at(-1)).toMatchObject({ role: 'Figure', alt: 'Ada Lin' });
  });

  it.each([
    ['a PNG', () => createImage().png().toBuffer()],
    ['an empty file', () => new Uint8Array()],
    [
      'a JPEG that ends inside its header',
      async () => (await createImage().toBuffer()).subarray(0, 40),
    ],
  ])('is refused when it is %s', async (_kind, createBytes) => {
    await expect(renderPdf(cv, await createBytes())).rejects.toThrow('photo is not a JPEG');
  });
});
