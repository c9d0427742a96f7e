/**
 * What layout and writer need of one face, precomputed by `npm run build:fonts` so that the app
 * ships no font parser. Lengths are in thousandths of an em.
 */
export interface FontPack {
  /** The PostScript name with the six-letter prefix that PDF requires of a subset. */
  subsetName: string;
  weight: number;
  isSerif: boolean;
  italicAngle: number;
  ascent: number;
  descent: number;
  capHeight: number;
  xHeight: number;
  boundingBox: number[];
  /** The character at index `i` has the CID `i + 1`. CID 0 is the missing glyph. */
  characters: string;
  /** One for each of `characters`. */
  advances: number[];
  /** Two characters for each of `kerningValues`. */
  kerningPairs: string;
  kerningValues: number[];
  fontFileByteCount: number;
  /** PDF streams, deflated and then encoded as base64. */
  streams: { fontFile: string; cidToGidMap: string; toUnicode: string };
}
