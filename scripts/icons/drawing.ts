import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import mark from '../../assets/icon/mark.json';

export interface MarkColors {
  primary: string;
  onPrimary: string;
}

export function writeFile(filePath: string, content: string | Buffer) {
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

export function drawMark(colors: MarkColors, pixelSize: number, radius = mark.tileRadius) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="0 0 ${mark.size} ${mark.size}">
      <rect width="${mark.size}" height="${mark.size}" rx="${radius}" fill="${colors.primary}"/>
      <path d="${mark.path}" fill="${colors.onPrimary}"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png();
}
