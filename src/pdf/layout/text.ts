import { getFont } from '../fonts/font';
import { measureText, splitIntoRuns, type FontStyle, type TextRun } from '../fonts/textRuns';
import { EMPTY_BOX, getAlignmentOffset, type Alignment, type Box } from './box';
import {
  breakIntoBalancedLines,
  breakIntoLines,
  breakIntoParagraph,
  measureLine,
  type Token,
} from './lineBreaking';
import type { TextItem } from './page';

export interface TextStyle extends FontStyle {
  color: string;
  /** In points. */
  lineHeight: number;
}

interface TextOptions {
  align?: Alignment;
  /** Evens out the line lengths. Centred text is always balanced. */
  isBalanced?: boolean;
}

interface TextToken extends Token {
  text: string;
}

interface Line {
  runs: TextRun[];
  /** False where a long word continues on the next line. */
  endsWord: boolean;
  width: number;
}

// Breaking before punctuation, never after a hyphen, because extractors drop a final hyphen.
const BEFORE_PUNCTUATION = /(?=[/.@_?&=#-])/;
/** A word that overflows its line is set this much smaller before it is broken at punctuation. */
const MIN_WORD_SCALE = 0.88;
/** A part of a word is set this much smaller before it is broken between letters. */
const MIN_PART_SCALE = 0.7;
const MIN_DISPLAY_SIZE = 19;

function splitLongWord(word: string, style: TextStyle, maxWidth: number): string[] {
  return word
    .split(BEFORE_PUNCTUATION)
    .flatMap(part => (measureText(part, style) * MIN_PART_SCALE > maxWidth ? [...part] : part));
}

function tokenize(paragraph: string, style: TextStyle, maxWidth: number): TextToken[] {
  const spaceWidth = measureText(' ', style);
  const tokens: TextToken[] = [];
  for (const word of paragraph.split(' ')) {
    const width = measureText(word, style);
    if (width * MIN_WORD_SCALE <= maxWidth) {
      tokens.push({ text: `${word} `, width, gapBefore: spaceWidth });
      continue;
    }
    splitLongWord(word, style, maxWidth).forEach((part, index, parts) => {
      tokens.push({
        text: index === parts.length - 1 ? `${part} ` : part,
        width: measureText(part, style),
        gapBefore: index === 0 ? spaceWidth : 0,
      });
    });
  }
  return tokens;
}

function createLine(text: string, endsWord: boolean, style: TextStyle): Line {
  const runs = splitIntoRuns(text, style);
  return { runs, endsWord, width: runs.reduce((sum, run) => sum + run.width, 0) };
}

function wrapText(text: string, style: TextStyle, maxWidth: number, isBalanced: boolean): Line[] {
  const singleLine = createLine(text, true, style);
  if (singleLine.width <= maxWidth) {
    return [singleLine];
  }
  const breakLines = isBalanced ? breakIntoBalancedLines : breakIntoParagraph;
  return breakLines(tokenize(text, style, maxWidth), maxWidth).map(tokens => {
    const joinedText = tokens.map(token => token.text).join('');
    const [lineText, endsWord] = [joinedText.trimEnd(), joinedText.endsWith(' ')];
    const line = createLine(lineText, endsWord, style);
    return line.width > maxWidth
      ? createLine(lineText, endsWord, resizeStyle(style, maxWidth / line.width))
      : line;
  });
}

function createLineItems(
  { runs, endsWord }: Line,
  style: TextStyle,
  x: number,
  y: number,
): TextItem[] {
  const { color, letterSpacing = 0 } = style;
  const trailingSpace = endsWord ? ' ' : '';
  let runX = x;
  return runs.map((run, index) => {
    const item: TextItem = {
      kind: 'text',
      x: runX,
      y,
      width: run.width,
      text: index === runs.length - 1 ? run.text + trailingSpace : run.text,
      font: run.font,
      size: run.size,
      letterSpacing,
      color,
      tags: [],
    };
    runX += run.width;
    return item;
  });
}

/** The height of the capital letters of `style`, which are centred in their line. */
function getCapHeight(style: FontStyle): number {
  return (getFont(style.font).pack.capHeight / 1000) * style.size;
}

export function getXHeight(style: FontStyle): number {
  return (getFont(style.font).pack.xHeight / 1000) * style.size;
}

/**
 * Wraps `text`, in which words are separated by single spaces.
 * The box is as wide as its longest line.
 */
export function createText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  { align, isBalanced = align === 'center' }: TextOptions = {},
): Box {
  if (text === '') {
    return EMPTY_BOX;
  }
  const lines = wrapText(text, style, maxWidth, isBalanced);
  const width = Math.max(...lines.map(line => line.width));
  const baseline = (style.lineHeight + getCapHeight(style)) / 2;
  const nodes: TextItem[] = [];
  lines.forEach((line, index) => {
    const x = getAlignmentOffset(width - line.width, align);
    nodes.push(...createLineItems(line, style, x, baseline + index * style.lineHeight));
  });
  return { width, height: lines.length * style.lineHeight, baseline, nodes };
}

export function resizeStyle(style: TextStyle, scale: number): TextStyle {
  return { ...style, size: style.size * scale, lineHeight: style.lineHeight * scale };
}

/**
 * Reduces a display style until `text` takes at most `maxLineCount` lines with no broken word.
 * `\n` in `text` forces a line break.
 */
export function fitStyle(
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxLineCount: number,
): TextStyle {
  const lines = text
    .split('\n')
    .flatMap(paragraph => breakIntoLines(tokenize(paragraph, style, Infinity), maxWidth));
  const isFitting =
    lines.length <= maxLineCount && lines.every(line => measureLine(line) <= maxWidth);
  return isFitting || style.size <= MIN_DISPLAY_SIZE
    ? style
    : fitStyle(text, resizeStyle(style, 0.95), maxWidth, maxLineCount);
}
