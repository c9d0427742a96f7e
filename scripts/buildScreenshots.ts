// Joins captures into the README's picture. Run `npm run captures` first.
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.webp');
const SCREEN_WIDTH = 390;
const CAPTURE_NAMES = [
  'cv-list/light-en-phone',
  'editor/light-en-phone',
  'assistant-chat/dark-tr-phone',
  'picker/light-en-phone',
  'preview-premium/dark-tr-phone',
];

function readScreen(captureName: string): Promise<Buffer> {
  return sharp(path.join(ROOT_DIRECTORY, 'captures', `${captureName}.png`))
    .resize(SCREEN_WIDTH)
    .extend({ top: 1, right: 1, bottom: 1, left: 1, background: 'lightgray' })
    .toBuffer();
}

async function writePicture() {
  const screens = await Promise.all(CAPTURE_NAMES.map(readScreen));
  await sharp(screens, { join: { across: screens.length, shim: 24, background: 'white' } })
    .webp({ quality: 90 })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void writePicture();
