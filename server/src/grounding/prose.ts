import { CLAIM_RULES, NAME_CONTEXT_PATTERNS } from './claims.js';
import { findEmails, findPhones, findUrls, removeEmailsAndPhones } from './contacts.js';
import { isDictionaryWord } from './dictionary.js';
import { isGlossaryWord } from './glossary.js';
import { findQuantities, hasQuantity } from './quantities.js';
import { hasRelatedWord, stemToken } from './relatedWords.js';
import type { SourceIndex } from './sourceIndex.js';
import { foldText } from './text.js';
import { isConnector, tokenizeText, type Token } from './tokens.js';
import { findMisspelling } from './typos.js';
import { hasCommonEnding, isCommonWord, isSkillWord } from './vocabulary.js';

const SENTENCE_START_PATTERN = /(?:^|[.!?:;|•\n])[\s"“(-]*$/;
const SENTENCE_START_CONTEXT_LENGTH = 8;

/** A headline capitalizes ordinary words too, and of those only a profession or field is a fact. */
const PROFESSION_ENDING_PATTERN = /(?:[eo]r|ist|ian|c[iu](?:s[iu])?)$/;

/** A figure with a unit letter (5k, 3x, 2nd), which the quantity rule checks. */
const FIGURE_PATTERN = /^\d+(?:k|m|mn|b|bn|x|st|nd|rd|th)?$/;

/** True for a token that is spelled like a name or a technology, not like an ordinary word. */
function isNameLike({ text, key, offset }: Token, prose: string, isTitleCase: boolean): boolean {
  if (FIGURE_PATTERN.test(key) || key === 'i') {
    return false;
  }
  if (isSkillWord(key) || /[\d+#]|.\p{Lu}/u.test(text)) {
    return true;
  }
  if (!/^\p{Lu}/u.test(text) || isCommonWord(key)) {
    return false;
  }
  const isOrdinaryWord = !/['’]/.test(text) && (hasCommonEnding(key) || isDictionaryWord(key));
  if (isTitleCase) {
    return !isOrdinaryWord || isGlossaryWord(key) || PROFESSION_ENDING_PATTERN.test(key);
  }
  const textBefore = prose.slice(Math.max(0, offset - SENTENCE_START_CONTEXT_LENGTH), offset);
  return !isOrdinaryWord || !SENTENCE_START_PATTERN.test(textBefore);
}

function findNameLikeWords(prose: string): Token[] {
  const tokens = tokenizeText(prose);
  const isTitleCase = tokens.every(token => isConnector(token) || /[\p{Lu}\d]/u.test(token.text));
  return tokens.filter(token => isNameLike(token, prose, isTitleCase));
}

function findIntroducedNames(foldedProse: string): Token[] {
  return NAME_CONTEXT_PATTERNS.flatMap(pattern => [...foldedProse.matchAll(pattern)])
    .flatMap(([, names = '']) => tokenizeText(names))
    .filter(
      token => !isConnector(token) && !isCommonWord(token.key) && !hasCommonEnding(token.key),
    );
}

function findUnsupportedClaims(foldedProse: string, sources: SourceIndex[]): string[] {
  return CLAIM_RULES.flatMap(rule => {
    const term = rule.claim.exec(foldedProse)?.[0];
    return term === undefined || sources.some(source => source.supportsClaim(rule)) ? [] : term;
  });
}

/**
 * Returns the terms of `prose` that state a fact which none of `sources` has: contacts, figures,
 * names, skills and claims of rank or scale. Other wording is free, so a rewrite passes.
 */
export function findUnsupportedTerms(prose: string, sources: SourceIndex[]): string[] {
  function omitSupported<Term>(
    terms: Term[],
    isSupported: (term: Term, source: SourceIndex) => boolean,
  ): Term[] {
    return terms.filter(term => !sources.some(source => isSupported(term, source)));
  }

  const text = removeEmailsAndPhones(prose);
  const foldedText = foldText(text);
  const words = [...findNameLikeWords(text), ...findIntroducedNames(foldedText)];
  const unknownWords = omitSupported(words.map(stemToken), hasRelatedWord);
  // "Node.js" has the form of an address, and the word rule checks it.
  const urls = findUrls(prose).filter(url => !url.endsWith('.js'));
  const terms = [
    ...omitSupported(findEmails(prose), (email, source) => source.emails.has(email)),
    ...omitSupported(findPhones(prose), (phone, source) => source.hasPhone(phone)),
    ...omitSupported(urls, (url, source) => source.urls.has(url)),
    ...omitSupported(findQuantities(text), (quantity, source) =>
      hasQuantity(source.quantities, quantity),
    ).map(quantity => quantity.amount),
    ...omitSupported(
      unknownWords,
      (token, source) => findMisspelling(token, source) !== undefined,
    ).map(token => token.text),
    ...findUnsupportedClaims(foldedText, sources),
  ];
  return [...new Set(terms)];
}
