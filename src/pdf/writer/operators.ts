import { getFont, getKerning } from '../fonts/font';
import { PAGE_HEIGHT } from '../layout/page';
import type { PathSegment, PhotoItem, ShapeItem, TextItem } from '../layout/page';
import { createCircle } from '../layout/shapes';

export const PHOTO_RESOURCE_NAME = 'Photo';

const PATH_OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };

const formattedColors = new Map<string, string>();
const formattedCids: string[] = [];

export function roundLength(value: number): number {
  return Math.round(value * 100) / 100;
}

/** PDF measures y upwards from the bottom of the page. */
export function toPdfY(y: number): number {
  return roundLength(PAGE_HEIGHT - y);
}

function formatChannel(hex: string): number {
  return Math.round((parseInt(hex, 16) * 1000) / 255) / 1000;
}

function formatColor(color: string): string {
  const operands =
    formattedColors.get(color) ??
    [1, 3, 5].map(offset => formatChannel(color.slice(offset, offset + 2))).join(' ');
  formattedColors.set(color, operands);
  return operands;
}

function formatPath(path: PathSegment[]): string {
  let operators = '';
  for (const { command, coordinates } of path) {
    coordinates.forEach((value, index) => {
      operators += `${index % 2 ? toPdfY(value) : roundLength(value)} `;
    });
    operators += `${PATH_OPERATORS[command]} `;
  }
  return operators;
}

/** Two bytes of a literal string, which takes half the space of a hex string. */
function formatCid(cid: number): string {
  formattedCids[cid] ??= String.fromCharCode(Math.floor(cid / 256), cid % 256)
    .replace(/[()\\]/g, '\\$&')
    .replace(/\r/g, '\\r')
    .replace(/\n/g, '\\n');
  return formattedCids[cid];
}

function formatKernedGlyphs({ text, font: fontId }: TextItem): string {
  const font = getFont(fontId);
  let glyphs = '';
  let previousCid = 0;
  for (let index = 0; index < text.length; index++) {
    const cid = font.cids[text.charCodeAt(index)] ?? 0;
    const kerning = getKerning(font, previousCid, cid);
    if (kerning !== 0) {
      glyphs += `)${-kerning}(`;
    }
    glyphs += formatCid(cid);
    previousCid = cid;
  }
  return `[(${glyphs})]`;
}

/** The font, spacing and colour of `item`, which stay in force for the text that follows. */
export function formatTextState({ font, size, letterSpacing, color }: TextItem): string {
  // Rounding errors of these two add up along a line, so they keep more digits than positions do.
  const [fontSize, spacing] = [size, letterSpacing * size].map(
    value => Math.round(value * 1e4) / 1e4,
  );
  return `/${font} ${fontSize} Tf ${spacing} Tc ${formatColor(color)} rg `;
}

export function formatText(item: TextItem, textState: string): string {
  return `BT ${textState}${roundLength(item.x)} ${toPdfY(item.y)} Td ${formatKernedGlyphs(item)}TJ ET`;
}

export function formatShape({ path, paint }: ShapeItem): string {
  const { fill, stroke, strokeWidth = 1, dash = [] } = paint;
  const fillState = fill ? `${formatColor(fill)} rg ` : '';
  const strokeState = stroke
    ? `${formatColor(stroke)} RG ${strokeWidth} w [${dash.join(' ')}] 0 d `
    : '';
  const strokeOperator = fill ? 'B' : 'S';
  return `q ${fillState}${strokeState}${formatPath(path)}${stroke ? strokeOperator : 'f'} Q`;
}

export function formatPhoto({ x, y, diameter }: PhotoItem, matrix: number[]): string {
  const radius = diameter / 2;
  const clip = `${formatPath(createCircle(x + radius, y + radius, radius, {}).path)}W n`;
  const size = roundLength(diameter);
  const placement = `${size} 0 0 ${size} ${roundLength(x)} ${toPdfY(y + diameter)} cm`;
  const orientation = `${matrix.map(value => value.toFixed(4)).join(' ')} cm`;
  return `q ${clip} ${placement} ${orientation} /${PHOTO_RESOURCE_NAME} Do Q`;
}
