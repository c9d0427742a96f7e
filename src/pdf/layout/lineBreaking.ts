/** A word, a part of a long word, or a box: whatever a line does not break inside. */
export interface Token {
  width: number;
  /** Dropped when the token starts a line. */
  gapBefore: number;
}

// Absorbs rounding, so that content always fits a width that was measured from it.
const WIDTH_TOLERANCE = 0.01;
const BALANCE_STEP_COUNT = 6;

export function measureLine(tokens: Token[]): number {
  return tokens.reduce((sum, token, index) => sum + token.width + (index ? token.gapBefore : 0), 0);
}

/** Fills each line in turn. A token wider than `maxWidth` gets a line of its own. */
export function breakIntoLines<T extends Token>(tokens: T[], maxWidth: number): T[][] {
  const lines: T[][] = [];
  let line: T[] = [];
  let lineWidth = 0;
  for (const token of tokens) {
    lineWidth += token.gapBefore + token.width;
    if (lines.length === 0 || lineWidth > maxWidth + WIDTH_TOLERANCE) {
      line = [];
      lines.push(line);
      lineWidth = token.width;
    }
    line.push(token);
  }
  return lines;
}

/** Keeps the line count of `breakIntoLines` and evens out the line lengths. */
export function breakIntoBalancedLines<T extends Token>(tokens: T[], maxWidth: number): T[][] {
  let lines = breakIntoLines(tokens, maxWidth);
  let sufficientWidth = maxWidth;
  let insufficientWidth = maxWidth / 2;
  for (let step = 0; step < BALANCE_STEP_COUNT && lines.length > 1; step++) {
    const width = (sufficientWidth + insufficientWidth) / 2;
    const candidate = breakIntoLines(tokens, width);
    if (candidate.length > lines.length) {
      insufficientWidth = width;
    } else {
      sufficientWidth = width;
      lines = candidate;
    }
  }
  return lines;
}

/** As `breakIntoLines`, but a lone token on the last line takes one more from the line above. */
export function breakIntoParagraph<T extends Token>(tokens: T[], maxWidth: number): T[][] {
  const lines = breakIntoLines(tokens, maxWidth);
  const [previousLine = [], lastLine] = lines.slice(-2);
  if (lastLine?.length !== 1 || previousLine.length < 4) {
    return lines;
  }
  const extendedLine = [...previousLine.slice(-1), ...lastLine];
  return measureLine(extendedLine) > maxWidth / 2
    ? lines
    : [...lines.slice(0, -2), previousLine.slice(0, -1), extendedLine];
}
