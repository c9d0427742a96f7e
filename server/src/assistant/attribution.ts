import { findDates, hasJobEnd, hasOpenEndDate } from '../grounding/dates.js';
import { isValueGrounded } from '../grounding/fieldRules.js';
import { findLevels } from '../grounding/levels.js';
import { hasName, hasWord } from '../grounding/names.js';
import { createSourceIndex } from '../grounding/sourceIndex.js';
import { getStems } from '../grounding/stems.js';
import { foldText } from '../grounding/text.js';
import { tokenizeText } from '../grounding/tokens.js';
import { indexWords, type WordIndex } from '../grounding/wordIndex.js';
import type { Evidence } from './evidence.js';

const LANGUAGE_SEPARATOR_PATTERN = /[,.;\n]|\s(?:and|but|ve|ama)\s/;
const LEVEL_TOPIC_PATTERN =
  /\b(?:speak|level|fluen|native|tongue|get by|both|konus|seviye|duzey|akici|ana ?dil|ikisi)/;
const MAX_LEVEL_ANSWER_WORD_COUNT = 4;
const MIN_TOPIC_WORD_LENGTH = 4;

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
    .filter(segment => hasName(indexWords([segment]), name, 0));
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

function hasSharedWord(text: string, words: WordIndex): boolean {
  return tokenizeText(text).some(
    ({ key }) =>
      !/^\d/.test(key) &&
      getStems(key).some(
        stem => stem.length >= MIN_TOPIC_WORD_LENGTH && words.positionsByWord.has(stem),
      ),
  );
}

/**
 * Returns the `previousBullets` that may support `bullet`. One written from the messages takes no
 * figure from a bullet on another topic. Any other is a rewrite or a translation and may use all.
 */
export function findRelatedBullets(
  bullet: string,
  previousBullets: string[],
  { facts }: Evidence,
): string[] {
  return hasSharedWord(bullet, facts)
    ? previousBullets.filter(previousBullet => hasSharedWord(bullet, indexWords([previousBullet])))
    : previousBullets;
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
