import { toByteArray } from 'base64-js';
import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { getFont, type FontId } from '../fonts/font';
import type { FontPack } from '../fonts/fontPack';

const SERIF_FLAG = 2;
const SYMBOLIC_FLAG = 4;
const ITALIC_FLAG = 64;

const decodedStreams = new Map<string, Uint8Array>();

function registerStream(context: PDFContext, base64: string, entries = {}): PDFRef {
  const bytes = decodedStreams.get(base64) ?? toByteArray(base64);
  decodedStreams.set(base64, bytes);
  return context.register(context.stream(bytes, { Filter: 'FlateDecode', ...entries }));
}

function registerDescriptor(context: PDFContext, pack: FontPack): PDFRef {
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
    FontFile2: registerStream(context, pack.streams.fontFile, { Length1: pack.fontFileByteCount }),
  });
  return context.register(descriptor);
}

/** Registers a Type 0 font whose two-byte character codes are the CIDs of its pack. */
export function embedFont(context: PDFContext, fontId: FontId): PDFRef {
  const { pack } = getFont(fontId);
  const cidFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: pack.subsetName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: registerDescriptor(context, pack),
    CIDToGIDMap: registerStream(context, pack.streams.cidToGidMap),
    W: [1, pack.advances],
  });
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: pack.subsetName,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(cidFont)],
    ToUnicode: registerStream(context, pack.streams.toUnicode),
  });
  return context.register(font);
}
