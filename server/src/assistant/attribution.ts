import { findDates, hasJobEnd, hasOpenEndDate } from '../grounding/dates.js';
import { isValueGrounded } from '../grounding/fieldRules.js';
import { findLevels } from '../grounding/levels.js';
import { memoize } from '../grounding/memoize.js';
import { findTextsWithName, hasWord } from '../grounding/names.js';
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

/** A clause can give the level of a language named elsewhere: "both fluent", or a short answer. */
function isAboutLevel(segment: string): boolean {
  return (
    tokenizeText(segment).length <= MAX_LEVEL_ANSWER_WORD_COUNT ||
    LEVEL_TOPIC_PATTERN.test(foldText(segment))
  );
}

const parseLanguageSegments = memoize(({ factTexts }: Evidence) => {
  const segments = [...new Set(factTexts.flatMap(text => text.split(LANGUAGE_SEPARATOR_PATTERN)))];
  return {
    words: indexWords(segments),
    levelsBySegment: segments.map(findLevels),
    generalLevels: segments.filter(isAboutLevel).flatMap(findLevels),
  };
});

const parseMessageDates = memoize(({ factTexts, now }: Evidence) =>
  factTexts.map(text => ({
    text,
    dates: findDates(text, now),
    isAboutEndedJob: hasJobEnd(text) && !hasOpenEndDate(text),
  })),
);

const indexSentences = memoize(({ text }: { text: string }) => {
  const sentences = text.split(SENTENCE_SEPARATOR_PATTERN);
  return { sentences, words: indexWords(sentences) };
});

const indexFactsWithoutSuperiors = memoize(({ facts, factTexts, now }: Evidence) => {
  if (facts.foldedText.search(SUPERIOR_TITLE_PATTERN) === -1) {
    return facts;
  }
  const ownTexts = factTexts.map(text => foldText(text).replace(SUPERIOR_TITLE_PATTERN, ' '));
  return createSourceIndex(ownTexts, now);
});

/** In "fluent English and basic German" each level belongs to the language beside it. */
export function isLevelOfLanguage(level: string, language: string, evidence: Evidence): boolean {
  const { words, levelsBySegment, generalLevels } = parseLanguageSegments(evidence);
  const adjacentLevels = [...findTextsWithName(words, language)].flatMap(
    index => levelsBySegment[index] ?? [],
  );
  return new Set<string>(adjacentLevels.length > 0 ? adjacentLevels : generalLevels).has(level);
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
  evidence: Evidence,
): boolean {
  const hasDate = (dates: string[]) => dates.some(other => other.startsWith(date));
  const message = parseMessageDates(evidence).findLast(({ dates }) => hasDate(dates));
  if (message === undefined) {
    return false;
  }
  const { sentences, words } = indexSentences(message);
  const ownIndexes = findTextsWithName(words, organization);
  if (ownIndexes.size === sentences.length) {
    return false;
  }
  const ownText = sentences.filter((_, index) => ownIndexes.has(index)).join('\n');
  const ownDates = findDates(ownText, evidence.now);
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
export function isRoleOfSuperior(role: string, evidence: Evidence): boolean {
  return (
    !SUBORDINATE_PATTERN.test(foldText(role)) &&
    isValueGrounded('role', role, evidence.facts) &&
    !isValueGrounded('role', role, indexFactsWithoutSuperiors(evidence))
  );
}

/** A new job without an end is current, unless a message ends it at a date after `startDate`. */
export function isCurrentJobStated(startDate: string, evidence: Evidence): boolean {
  return !parseMessageDates(evidence).some(
    ({ dates, isAboutEndedJob }) =>
      isAboutEndedJob && dates.some(date => date > startDate && !date.startsWith(startDate)),
  );
}
