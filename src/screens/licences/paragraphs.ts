const RULE_LINE = /^[-=]{5,}$/gm;

/** Undoes the hard wrapping of a licence file, whose lines are wider than a phone. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(RULE_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
