import { findContentWords } from '../grounding/clauses.js';
import { detectLanguage } from '../grounding/language.js';
import { findUnsupportedTerms } from '../grounding/prose.js';
import { hasRelatedWord, type StemmedToken } from '../grounding/relatedWords.js';
import { createSourceIndex, type SourceIndex } from '../grounding/sourceIndex.js';
import type { Evidence } from './evidence.js';
import { findStatementsWithoutOrigin } from './originChecks.js';

interface BulletChange {
  bullets: string[];
  previousBullets: string[];
  /** The item's other fields after the change. */
  itemNames: SourceIndex;
}

function hasSharedWord(words: StemmedToken[], source: SourceIndex): boolean {
  return words.some(word => hasRelatedWord(word, source));
}

/**
 * Returns the unsupported terms of the changed bullets or, when there are none, their statements
 * without an origin. A project's description is checked as one bullet.
 */
export function findUngroundedBulletTerms(
  { bullets, previousBullets, itemNames }: BulletChange,
  evidence: Evidence,
): string[] {
  const { facts, mentionedItems, now } = evidence;
  const parsedBullets = bullets.map(text => ({ text, words: findContentWords(text) }));
  const addedBullets = parsedBullets.filter(({ text }) => !previousBullets.includes(text));
  const previousSources = previousBullets.map(text => createSourceIndex([text], now));
  const unusedSources = previousSources.filter(
    source => !parsedBullets.some(({ words }) => hasSharedWord(words, source)),
  );

  // A figure stays with its topic: "12 patients" does not support "Trained 12 starters".
  const terms = addedBullets.flatMap(({ text, words }) =>
    findUnsupportedTerms(text, [
      facts,
      itemNames,
      ...previousSources.filter(source => hasSharedWord(words, source)),
      ...(hasSharedWord(words, facts) ? [] : unusedSources),
    ]),
  );
  if (terms.length > 0) {
    return terms;
  }
  return findStatementsWithoutOrigin(
    {
      addedTexts: addedBullets.map(({ text }) => text),
      removedBullets: previousBullets.filter(text => !bullets.includes(text)),
      keptBullets: previousBullets.filter(text => bullets.includes(text)),
      sources: [facts, ...previousSources, mentionedItems],
      itemNames,
      isAboutWork: true,
    },
    evidence,
  );
}

/** A translated summary shares few words with the CV, so only its terms are checked. */
export function findUngroundedSummaryTerms(summary: string, evidence: Evidence): string[] {
  const { facts, cv, cvLanguage, summaryLanguage, now } = evidence;
  const terms = findUnsupportedTerms(summary, [facts, cv]);
  if (terms.length > 0 || (detectLanguage(summary) ?? cvLanguage) !== summaryLanguage) {
    return terms;
  }
  return findStatementsWithoutOrigin(
    {
      addedTexts: [summary],
      removedBullets: [],
      keptBullets: [],
      sources: [facts, cv],
      itemNames: createSourceIndex([], now),
      isAboutWork: false,
    },
    evidence,
  );
}
