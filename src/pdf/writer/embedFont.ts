import { toByteArray } from 'base64-js';
import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { getFont, type FontId } from '../fonts/font';
import type { FontPack } from '../fonts/fontPack';
import { SerializedObject } from './serializedObject';

const SERIF_FLAG = 2;
const SYMBOLIC_FLAG = 4;
const ITALIC_FLAG = 64;

/** The parts of a font that every document shares. */
interface FontData {
  pack: FontPack;
  widths: SerializedObject;
  fontFile: Uint8Array;
  cidToGidMap: Uint8Array;
  toUnicode: Uint8Array;
}

const loadedFontData = new Map<FontId, FontData>();

function getFontData(fontId: FontId): FontData {
  const { pack } = getFont(fontId);
  const data = loadedFontData.get(fontId) ?? {
    pack,
    widths: new SerializedObject(`[${pack.advances.join(' ')}]`),
    fontFile: toByteArray(pack.streams.fontFile),
    cidToGidMap: toByteArray(pack.streams.cidToGidMap),
    toUnicode: toByteArray(pack.streams.toUnicode),
  };
  loadedFontData.set(fontId, data);
  return data;
}

function registerStream(context: PDFContext, deflatedBytes: Uint8Array, entries = {}): PDFRef {
  return context.register(context.stream(deflatedBytes, { Filter: 'FlateDecode', ...entries }));
}

function registerDescriptor(context: PDFContext, { pack, fontFile }: FontData): PDFRef {
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: pack.subsetName,
    Flags: SYMBOLIC_FLAG + (pack.isSerif ? SERIF_FLAG : 0) + (pack.italicAngle ? ITALIC_FLAG : 0),
    FontBBox: pack.boundingBox,
    FontWeight: pack.weight,
    ItalicAngle: pack.italicAngle,
    Ascent: pack.ascent,
    Descent: pack.descent,
    CapHeight: pack.capHeight,
    XHeight: pack.xHeight,
    // Required, and 0 means unknown. Viewers need it only to substitute a missing font.
    StemV: 0,
    FontFile2: registerStream(context, fontFile, { Length1: pack.fontFileByteCount }),
  });
  return context.register(descriptor);
}

/** Registers a Type 0 font whose two-byte character codes are the CIDs of its pack. */
export function embedFont(context: PDFContext, fontId: FontId): PDFRef {
  const data = getFontData(fontId);
  const { subsetName } = data.pack;
  const cidFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: subsetName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: registerDescriptor(context, data),
    CIDToGIDMap: registerStream(context, data.cidToGidMap),
    W: [1, data.widths],
  });
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: subsetName,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(cidFont)],
    ToUnicode: registerStream(context, data.toUnicode),
  });
  return context.register(font);
}
