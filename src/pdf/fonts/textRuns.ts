import { getFallbackFontIds } from './fallbackFonts';
import { getFont, measureEms, type Font, type FontId } from './font';

export interface FontStyle {
  font: FontId;
  size: number;
  /** In ems. Above 0.07, together with kerning, text extractors split words into letters. */
  letterSpacing?: number;
}

/** A stretch of text in one font. `size` and `width` are in points. */
export interface TextRun {
  text: string;
  font: FontId;
  size: number;
  width: number;
}

// A word changes font as a whole, because one foreign letter inside a word stands out.
const WORD_OR_CHARACTER = /[\p{L}\p{M}]+|./gu;

function getLetterHeight({ pack }: Font): number {
  return pack.xHeight + pack.capHeight;
}

function createRun(text: string, fontId: FontId, style: FontStyle): TextRun | null {
  const font = getFont(fontId);
  const ems = measureEms(font, text);
  if (ems === null) {
    return null;
  }
  // A fallback is scaled so that its letters are as tall as those around it.
  const size = (style.size * getLetterHeight(getFont(style.font))) / getLetterHeight(font);
  const width = (ems + text.length * (style.letterSpacing ?? 0)) * size;
  return { text, font: fontId, size, width };
}

function createFallbackRuns(segment: string, style: FontStyle): TextRun[] {
  for (const fontId of [style.font, ...getFallbackFontIds(getFont(style.font))]) {
    const run = createRun(segment, fontId, style);
    if (run) {
      return [run];
    }
  }
  return [];
}

/** `text` has passed `cleanText`, so some font has each of its characters. */
export function splitIntoRuns(text: string, style: FontStyle): TextRun[] {
  const wholeRun = createRun(text, style.font, style);
  if (wholeRun) {
    return [wholeRun];
  }
  const runs: TextRun[] = [];
  const segments = text.match(WORD_OR_CHARACTER) ?? [];
  for (const run of segments.flatMap(segment => createFallbackRuns(segment, style))) {
    const previousRun = runs[runs.length - 1];
    const mergedRun =
      previousRun?.font === run.font && createRun(previousRun.text + run.text, run.font, style);
    if (mergedRun) {
      runs[runs.length - 1] = mergedRun;
    } else {
      runs.push(run);
    }
  }
  return runs;
}

/** `style` in one font that has all of `text`, so that display type does not mix two designs. */
export function unifyFont<S extends FontStyle>(text: string, style: S): S {
  const [run] = createFallbackRuns(text, style);
  return run ? { ...style, font: run.font, size: run.size } : style;
}

export function measureText(text: string, style: FontStyle): number {
  const ems = measureEms(getFont(style.font), text);
  if (ems === null) {
    return splitIntoRuns(text, style).reduce((sum, run) => sum + run.width, 0);
  }
  return (ems + text.length * (style.letterSpacing ?? 0)) * style.size;
}
