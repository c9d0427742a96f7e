import { createGapReader, removeLetterSpacing } from './drawnText.js';
import { BULLET, cleanRunText, isLetterSpaced } from './glyphCleanup.js';
import type { PageContent, TextRun } from './types.js';

/** In points. A larger name must not draw the lines around it into its row. */
const MAX_BODY_FONT_SIZE = 14;

// Distances are multiples of the font size.
const MAX_BASELINE_OFFSET = 0.5;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.9;
const MAX_BULLET_GAP = 3;
const MAX_OVERLAP = 1;
const MAX_OVERPRINT_OFFSET = 0.1;

export function isSameRow(first: TextRun, second: TextRun): boolean {
  const fontSize = Math.min(Math.max(first.fontSize, second.fontSize), MAX_BODY_FONT_SIZE);
  return Math.abs(first.baseline - second.baseline) <= MAX_BASELINE_OFFSET * fontSize;
}

export function hasSameStyle(first: TextRun, second: TextRun): boolean {
  return first.fontName === second.fontName && Math.abs(first.fontSize - second.fontSize) < 0.5;
}

/** Merges a page's runs into lines, in drawing order. A gap wider than a space ends a line. */
export function createLines({ runs, glyphText }: PageContent): TextRun[] {
  const readGaps = createGapReader(glyphText);
  const entries: { line: TextRun; gaps: string[] }[] = [];
  let previousRun: TextRun | undefined;
  for (const rawRun of runs) {
    const gaps = readGaps(rawRun.text);
    const run = { ...rawRun, text: cleanRunText(rawRun, gaps) };
    if (!run.text || (previousRun && isOverprint(previousRun, run))) {
      continue;
    }
    previousRun = run;
    const entry = entries.at(-1);
    if (entry && isContinuation(entry.line, run)) {
      entry.line = appendRun(entry.line, run);
      entry.gaps = entry.gaps.concat(gaps);
    } else {
      entries.push({ line: run, gaps });
    }
  }
  // Chromium draws each letter of a tracked heading as a run, so the spacing shows only now.
  return entries.map(({ line, gaps }) =>
    isLetterSpaced(line.text)
      ? { ...line, text: removeLetterSpacing(line.text, gaps).trim() }
      : line,
  );
}

/** Shadows and synthetic bold draw the same text twice. */
function isOverprint(previous: TextRun, run: TextRun): boolean {
  const offset = Math.hypot(run.left - previous.left, run.baseline - previous.baseline);
  return run.text === previous.text && offset <= MAX_OVERPRINT_OFFSET * run.fontSize;
}

function isContinuation(line: TextRun, run: TextRun): boolean {
  const gap = (run.left - line.right) / run.fontSize;
  const maxGap = line.text === BULLET ? MAX_BULLET_GAP : MAX_WORD_GAP;
  return isSameRow(line, run) && gap >= -MAX_OVERLAP && gap <= maxGap;
}

function appendRun(line: TextRun, run: TextRun): TextRun {
  const separator = run.left - line.right >= MIN_WORD_GAP * run.fontSize ? ' ' : '';
  const dominantRun = run.text.length > line.text.length ? run : line;
  return {
    ...dominantRun,
    text: line.text + separator + run.text,
    left: line.left,
    right: Math.max(line.right, run.right),
  };
}
