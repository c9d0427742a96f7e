import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { drawMark, writeFile } from './drawing';

const CATALOG_DIRECTORY = 'ios/Sayfa/Images.xcassets';
const APP_ICON_SIZE = 1024;
const LAUNCH_MARK_POINT_SIZE = 96;

const THEMES = [
  { name: 'light', colors: LIGHT_COLORS, appearances: undefined },
  { name: 'dark', colors: DARK_COLORS, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
];

function writeContents(setName: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFile(`${CATALOG_DIRECTORY}/${setName}/Contents.json`, `${json}\n`);
}

async function writeAppIcon() {
  const filename = 'icon.png';
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  const png = await drawMark(LIGHT_COLORS, APP_ICON_SIZE, 0).removeAlpha().toBuffer();
  writeFile(`${CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`, png);
  writeContents('AppIcon.appiconset', {
    images: [
      { filename, idiom: 'universal', platform: 'ios', size: `${APP_ICON_SIZE}x${APP_ICON_SIZE}` },
    ],
  });
}

async function writeLaunchMark() {
  const images = [];
  for (const { name, colors, appearances } of THEMES) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      const png = await drawMark(colors, LAUNCH_MARK_POINT_SIZE * scale).toBuffer();
      writeFile(`${CATALOG_DIRECTORY}/LaunchMark.imageset/${filename}`, png);
      images.push({ filename, idiom: 'universal', scale: `${scale}x`, appearances });
    }
  }
  writeContents('LaunchMark.imageset', { images });
}

function writeCanvasColor() {
  writeContents('Canvas.colorset', {
    colors: THEMES.map(({ colors: { canvas }, appearances }) => {
      const [red, green, blue] = [1, 3, 5].map(index => `0x${canvas.slice(index, index + 2)}`);
      return {
        idiom: 'universal',
        appearances,
        color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
      };
    }),
  });
}

export async function writeIosAssets() {
  await writeAppIcon();
  await writeLaunchMark();
  writeCanvasColor();
}
