import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';
import type { FontPack } from '../../src/pdf/fonts/fontPack';
import { KERNED_CHARACTERS, type FaceSource } from './faces';

// Text extractors read a wider gap, or a deeper overlap, as the end of a word.
const MAX_KERNING = 20;
const MIN_KERNING = -140;
const MIN_VISIBLE_KERNING = 8;
const MAX_CMAP_SECTION_LENGTH = 100;
const TYPOGRAPHIC_FAMILY_NAME_IDS = [16, 17];
const NO_SUBSTITUTIONS = { liga: false, clig: false, calt: false, rlig: false, ccmp: false };

export interface BuiltFace {
  postScriptName: string;
  ttf: Buffer;
  pack: FontPack;
}

function parseFont(file: Buffer): Font {
  return create(file) as Font;
}

function toThousandths(length: number, font: Font): number {
  return Math.round((length * 1000) / font.unitsPerEm);
}

function getGlyphHeight(character: string, font: Font): number {
  return toThousandths(font.glyphForCodePoint(character.charCodeAt(0)).bbox.maxY, font);
}

function listKerning(font: Font): { pair: string; value: number }[] {
  const characters = [...KERNED_CHARACTERS];
  return characters
    .flatMap(left => characters.map(right => left + right))
    .map(pair => {
      const run = font.layout(pair, { ...NO_SUBSTITUTIONS });
      const plainWidth = run.glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
      const value = toThousandths(run.advanceWidth - plainWidth, font);
      return { pair, value: Math.min(MAX_KERNING, Math.max(MIN_KERNING, value)) };
    })
    .filter(({ value }) => Math.abs(value) >= MIN_VISIBLE_KERNING);
}

function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function createToUnicodeCmap(codePoints: number[]): string {
  const mappings = codePoints.map(
    (code, index) => `<${formatHex(index + 1)}> <${formatHex(code)}>`,
  );
  const sections: string[] = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_SECTION_LENGTH) {
    const section = mappings.slice(start, start + MAX_CMAP_SECTION_LENGTH);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function createSubsetTag(ttf: Buffer): string {
  const digest = createHash('sha256').update(ttf).digest().subarray(0, 6);
  return String.fromCharCode(...digest.map(byte => 'A'.charCodeAt(0) + (byte % 26)));
}

function encodeStream(content: Buffer | string): string {
  return deflateSync(content, { level: 9 }).toString('base64');
}

/** Drops ligatures with the other substitutions, so that each character extracts as itself. */
export async function buildFace(source: FaceSource, originalTtf: Buffer): Promise<BuiltFace> {
  const original = parseFont(originalTtf);
  const codePoints = [...new Set(source.characters)]
    .map(character => character.charCodeAt(0))
    .filter(codePoint => original.hasGlyphForCodePoint(codePoint));
  const characters = String.fromCharCode(...codePoints);
  const ttf = await subsetFont(originalTtf, characters, {
    targetFormat: 'sfnt',
    keepFeatures: [],
    preserveNameIds: TYPOGRAPHIC_FAMILY_NAME_IDS,
    noHinting: true,
    noLayoutClosure: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF', 'STAT', 'gasp', 'BASE'],
  });
  const font = parseFont(ttf);
  const { postscriptName: postScriptName } = font;
  if (postScriptName === null) {
    throw new Error(`${source.family} ${source.variant} has no PostScript name`);
  }
  const glyphs = codePoints.map(codePoint => font.glyphForCodePoint(codePoint));
  const glyphIds = [0, ...glyphs.map(glyph => glyph.id)];
  const kerning = listKerning(original);
  const { minX, minY, maxX, maxY } = font.bbox;

  const pack: FontPack = {
    subsetName: `${createSubsetTag(ttf)}+${postScriptName}`,
    weight: parseInt(source.variant, 10),
    isSerif: source.isSerif,
    italicAngle: Math.round(font.italicAngle),
    ascent: toThousandths(font.ascent, font),
    descent: toThousandths(font.descent, font),
    capHeight: getGlyphHeight('H', font),
    xHeight: getGlyphHeight('x', font),
    boundingBox: [minX, minY, maxX, maxY].map(value => toThousandths(value, font)),
    characters,
    advances: glyphs.map(glyph => toThousandths(glyph.advanceWidth, font)),
    kerningPairs: kerning.map(({ pair }) => pair).join(''),
    kerningValues: kerning.map(({ value }) => value),
    fontFileByteCount: ttf.length,
    streams: {
      fontFile: encodeStream(ttf),
      cidToGidMap: encodeStream(Buffer.from(glyphIds.map(formatHex).join(''), 'hex')),
      toUnicode: encodeStream(createToUnicodeCmap(codePoints)),
    },
  };
  return { postScriptName, ttf, pack };
}
