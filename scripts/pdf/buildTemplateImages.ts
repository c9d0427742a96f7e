// Writes the pictures of docs/templates.md from real PDFs.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ILLUSTRATION_CVS } from '../../src/cv/illustrationCvs';
import { TEMPLATE_IDS } from '../../src/cv/templates';
import { PAGE_WIDTH } from '../../src/pdf/layout/page';
import { renderPdf } from '../../src/pdf/renderPdf';
import { runCommand } from './cli';
import { openPdf, rasterizePage } from './pdfjs';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images/templates');
const IMAGE_WIDTH = 600;
const OVERSAMPLING = 3;

runCommand(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const templateId of TEMPLATE_IDS) {
    const { bytes } = await renderPdf({ ...ILLUSTRATION_CVS.en, templateId }, null);
    const document = await openPdf(bytes);
    const scale = (IMAGE_WIDTH * OVERSAMPLING) / PAGE_WIDTH;
    const { data, width, height } = await rasterizePage(await document.getPage(1), scale);
    await document.destroy();
    await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(IMAGE_WIDTH)
      .extend({ top: 1, right: 1, bottom: 1, left: 1, background: 'lightgray' })
      .png({ colors: 32, dither: 0 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${templateId}.png`));
  }
  console.log(`Wrote ${TEMPLATE_IDS.length} pictures to ${OUTPUT_DIRECTORY}`);
});
