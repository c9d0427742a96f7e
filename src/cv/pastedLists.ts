import type { SkillItem } from '../generated';
import { foldText } from './letterCase';
import { LINE_BREAK, normalizeLine } from './normalization';

/** A dash or an asterisk is a mark only before a space, so that "-5% churn" keeps its sign. */
const BULLET_MARK = /^(?:[•‣⁃∙·▪■□●○◦◆◇►▸➢➤✓✔\uF0A7\uF0B7]\s*|[-–—*+>](?:\s+|$))/;
const NUMBER_MARK = /^\d{1,2}[.)]\s+/;
/** A separator counts only outside parentheses: "Office (Word, Excel)" is one skill. */
const SKILL_SEPARATOR = /[,;•·|](?![^()]*\))/;

function splitLines(text: string): string[] {
  return text.split(LINE_BREAK).map(normalizeLine).filter(Boolean);
}

/** One numbered line is not a list: Turkish writes ordinals the same way ("3. sınıf"). */
function findListMark(lines: string[]): RegExp {
  return lines.filter(line => NUMBER_MARK.test(line)).length > 1 ? NUMBER_MARK : BULLET_MARK;
}

/**
 * Splits typed or pasted text into bullets without their marks. After a marked line, a line without
 * a mark continues it, as in text copied from a PDF.
 */
export function splitBullets(text: string): string[] {
  const lines = splitLines(text);
  const mark = findListMark(lines);
  const firstMarkedIndex = lines.findIndex(line => mark.test(line));
  const bullets: string[] = [];
  lines.forEach((line, index) => {
    const isContinuation = firstMarkedIndex !== -1 && index > firstMarkedIndex && !mark.test(line);
    bullets.push(isContinuation ? `${bullets.pop()} ${line}`.trim() : line.replace(mark, ''));
  });
  return bullets.filter(Boolean);
}

function splitSkills(text: string): string[] {
  const lines = splitLines(text);
  const mark = findListMark(lines);
  return lines
    .flatMap(line => line.replace(mark, '').split(SKILL_SEPARATOR))
    .map(normalizeLine)
    .filter(Boolean);
}

/** The skills in a typed or pasted list, each once, without those that `skills` already has. */
export function findNewSkills(text: string, skills: SkillItem[]): string[] {
  const knownKeys = new Set(skills.map(({ name }) => foldText(name)));
  return splitSkills(text).filter(name => {
    const isNew = !knownKeys.has(foldText(name));
    knownKeys.add(foldText(name));
    return isNew;
  });
}
