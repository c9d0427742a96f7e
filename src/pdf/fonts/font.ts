import { FONT_PACK_LOADERS } from '../../../assets/fonts/packs';
import type { FontPack } from './fontPack';

/** The PostScript name of a bundled face. */
export type FontId = keyof typeof FONT_PACK_LOADERS;

export interface Font {
  id: FontId;
  pack: FontPack;
  /** By UTF-16 code unit; 0 or absent where the face has no glyph. */
  cids: Uint16Array;
  kerning: Map<number, number>;
}

const loadedFonts = new Map<FontId, Font>();

function getPairKey(leftCid: number, rightCid: number): number {
  return leftCid * 0x10000 + rightCid;
}

function loadFont(id: FontId): Font {
  const pack: FontPack = FONT_PACK_LOADERS[id]();
  const codes = pack.characters.split('').map(character => character.charCodeAt(0));
  const cids = new Uint16Array(Math.max(...codes) + 1);
  codes.forEach((code, index) => {
    cids[code] = index + 1;
  });
  const pairCids = pack.kerningPairs.split('').map(character => cids[character.charCodeAt(0)]);
  const kerning = new Map<number, number>();
  pack.kerningValues.forEach((value, index) => {
    kerning.set(getPairKey(pairCids[index * 2] ?? 0, pairCids[index * 2 + 1] ?? 0), value);
  });
  return { id, pack, cids, kerning };
}

export function getFont(id: FontId): Font {
  let font = loadedFonts.get(id);
  if (!font) {
    font = loadFont(id);
    loadedFonts.set(id, font);
  }
  return font;
}

/** In thousandths of an em; negative values move the pair closer. */
export function getKerning(font: Font, leftCid: number, rightCid: number): number {
  return font.kerning.get(getPairKey(leftCid, rightCid)) ?? 0;
}

/** The kerned width of `text` in ems, or `null` when `font` lacks one of its characters. */
export function measureEms(font: Font, text: string): number | null {
  let width = 0;
  let previousCid = 0;
  for (let index = 0; index < text.length; index++) {
    const cid = font.cids[text.charCodeAt(index)];
    if (!cid) {
      return null;
    }
    width += (font.pack.advances[cid - 1] ?? 0) + getKerning(font, previousCid, cid);
    previousCid = cid;
  }
  return width / 1000;
}
