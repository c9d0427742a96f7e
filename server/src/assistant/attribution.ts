import { findDates, hasJobEnd, hasOpenEndDate } from '../grounding/dates.js';
import { isValueGrounded } from '../grounding/fieldRules.js';
import { findLevels } from '../grounding/levels.js';
import { hasName, hasWord } from '../grounding/names.js';
import { createSourceIndex } from '../grounding/sourceIndex.js';
import { foldText } from '../grounding/text.js';
import { tokenizeText } from '../grounding/tokens.js';
import { indexWords } from '../grounding/wordIndex.js';
import type { Evidence } from './evidence.js';

const LANGUAGE_SEPARATOR_PATTERN = /[,.;\n]|\s(?:and|but|ve|ama)\s/;
const LEVEL_TOPIC_PATTERN =
  /\b(?:speak|level|fluen|native|tongue|get by|both|konus|seviye|duzey|akici|ana ?dil|ikisi)/;
const MAX_LEVEL_ANSWER_WORD_COUNT = 4;

const SENTENCE_SEPARATOR_PATTERN =
  /[.!?]\s+(?=\p{Lu})|[;\n]|\s(?:then|sonra|ardından)\s(?!ayr|left)/u;

const SUBORDINATE_PATTERN = /assistant|secretary|deputy|asistan|sekreter|yardimci|vekil/;
const SUPERIOR_TITLE_PATTERN = new RegExp(
  [
    '(?:(?:assistant|secretary|report\\w*) to|assistant|deputy|\\bmy) (?:(?!as )\\w+ ){0,3}?(?:manager|director|ceo|president)',
    '(?:\\w+ )?(?:mudur|yonetici|direktor|baskan)\\w* (?:asistan|sekreter|yardimci|vekil|bagli)\\w*',
  ].join('|'),
  'g',
);

function findSegmentsNaming(name: string, texts: string[], separatorPattern: RegExp): string[] {
  return texts
    .flatMap(text => text.split(separatorPattern))
    .filter(segment => hasName(indexWords([segment]), name));
}

/** A clause can give the level of a language named elsewhere: "both fluent", or a short answer. */
function isAboutLevel(segment: string): boolean {
  return (
    tokenizeText(segment).length <= MAX_LEVEL_ANSWER_WORD_COUNT ||
    LEVEL_TOPIC_PATTERN.test(foldText(segment))
  );
}

/** In "fluent English and basic German" each level belongs to the language beside it. */
export function isLevelOfLanguage(
  level: string,
  language: string,
  { factTexts }: Evidence,
): boolean {
  const adjacentLevels = findSegmentsNaming(
    language,
    factTexts,
    LANGUAGE_SEPARATOR_PATTERN,
  ).flatMap(findLevels);
  const otherLevels = factTexts
    .flatMap(text => text.split(LANGUAGE_SEPARATOR_PATTERN))
    .filter(isAboutLevel)
    .flatMap(findLevels);
  return new Set<string>(adjacentLevels.length > 0 ? adjacentLevels : otherLevels).has(level);
}

/** "June, not May" corrects the month of `previousDate` and "2021, not 2022" its year. */
export function isDateCorrectionStated(
  date: string,
  previousDate: string,
  { factsAndDenials }: Evidence,
): boolean {
  const [year = '', month] = date.split('-');
  const [previousYear, previousMonth] = previousDate.split('-');
  const statedDates = [...factsAndDenials.dates];
  if (year === previousYear) {
    const isYearWritten = /\d{4}/.test(factsAndDenials.foldedText);
    return !isYearWritten && statedDates.some(statedDate => statedDate.endsWith(`-${month}`));
  }
  const isMonthWritten = statedDates.some(statedDate => statedDate.startsWith(`${year}-`));
  return month === previousMonth && statedDates.includes(year) && !isMonthWritten;
}

/** True when the latest message that has `date` gives `organization` a whole range without it. */
export function isDateOfAnotherItem(
  date: string,
  organization: string,
  { factTexts, now }: Evidence,
): boolean {
  const hasDate = (dates: string[]) => dates.some(other => other.startsWith(date));
  const message = factTexts.findLast(text => hasDate(findDates(text, now))) ?? '';
  const ownText = findSegmentsNaming(organization, [message], SENTENCE_SEPARATOR_PATTERN).join(
    '\n',
  );
  const ownDates = findDates(ownText, now);
  return ownDates.length >= 2 && !hasDate(ownDates);
}

/** "I was promoted to senior" extends the item's own role, so only the added words need a source. */
export function isRoleExtensionStated(
  role: string,
  previousRole: string,
  { facts }: Evidence,
): boolean {
  const previousWords = indexWords([previousRole]);
  const addedTokens = tokenizeText(role).filter(token => !hasWord(previousWords, token));
  return isValueGrounded('role', addedTokens.map(token => token.text).join(' '), facts);
}

/** True when the messages name `role` only as that of the person whom the user assists. */
export function isRoleOfSuperior(role: string, { factTexts, facts, now }: Evidence): boolean {
  if (SUBORDINATE_PATTERN.test(foldText(role)) || !isValueGrounded('role', role, facts)) {
    return false;
  }
  const ownTexts = factTexts.map(text => foldText(text).replace(SUPERIOR_TITLE_PATTERN, ' '));
  return !isValueGrounded('role', role, createSourceIndex(ownTexts, now));
}

/** A new job without an end is current, unless a message ends it at a date after `startDate`. */
export function isCurrentJobStated(startDate: string, { factTexts, now }: Evidence): boolean {
  return !factTexts.some(text => {
    const hasLaterDate = findDates(text, now).some(
      date => date > startDate && !date.startsWith(startDate),
    );
    return hasLaterDate && hasJobEnd(text) && !hasOpenEndDate(text);
  });
}
