import { isMonthName } from '../grounding/dateFormats.js';
import { findUnsupportedTerms, hasRelatedWord } from '../grounding/prose.js';
import { createSourceIndex, type SourceIndex } from '../grounding/sourceIndex.js';
import { getStems } from '../grounding/stems.js';
import { createWordSet } from '../grounding/text.js';
import { isConnector, tokenizeText, type Token } from '../grounding/tokens.js';
import type { Evidence } from './evidence.js';

/** Folded words that describe no work: function words, employment dates and editing requests. */
const STOP_WORDS = createWordSet(`
  about ago also am been by can current currently from had have here i im is it ive last left me month
  months my now since so started still that there this until was with work worked working year years
  you joined job role
  add better bullet bullets cv expand improve impressive make more please points polish professional
  reword rewrite some sound stronger write

  arasi ay ayrildim basladim ben beri bi bu calisiyorum calistim da de gecen girdim hala halen icin is
  kadar oldum sene yaptim yapiyorum yil
  biraz daha duzelt ekle etkileyici gelistir guclendir guzellestir lutfen madde misin profesyonel yap
  yaz zenginlestir
`);

/** One unlisted word of a request, such as "spruce", must not pass for a description of work. */
const TOLERATED_WORD_COUNT = 1;

interface BulletChange {
  bullets: string[];
  previousBullets: string[];
  /** The job's other fields after the change. */
  job: SourceIndex;
}

function findTopicWords(text: string): Token[] {
  return tokenizeText(text).filter(
    token =>
      !isConnector(token) &&
      !/^\d/.test(token.key) &&
      !getStems(token.key).some(stem => STOP_WORDS.has(stem)),
  );
}

function hasSharedWord(words: Token[], source: SourceIndex): boolean {
  return words.some(word => hasRelatedWord(word, source));
}

/** Counts the words of the messages that neither `job` nor `bullets` repeats. */
function countUnusedWords({ bullets, job }: BulletChange, { factTexts, now }: Evidence): number {
  const sources = [job, createSourceIndex(bullets, now)];
  return factTexts
    .flatMap(findTopicWords)
    .filter(word => !isMonthName(word.key) && !sources.some(source => hasRelatedWord(word, source)))
    .length;
}

/**
 * Returns the unsupported terms of the changed bullets, and each bullet that has no origin. One that
 * shares no word with any source can still be a paraphrase or a translation, but only while the
 * sources have words left that nothing else in the reply repeats.
 */
export function findUngroundedBulletTerms(change: BulletChange, evidence: Evidence): string[] {
  const { facts, mentionedItems, now } = evidence;
  const bullets = change.bullets.map(text => ({ text, words: findTopicWords(text) }));
  const changedBullets = bullets.filter(({ text }) => !change.previousBullets.includes(text));
  const previousBullets = change.previousBullets.map(text => {
    const source = createSourceIndex([text], now);
    return { text, source, isReused: bullets.some(({ words }) => hasSharedWord(words, source)) };
  });

  // A figure stays with its topic: "12 patients" does not support "Trained 12 starters".
  const terms = changedBullets.flatMap(({ text, words }) => {
    const isFromMessages = hasSharedWord(words, facts);
    const relatedSources = previousBullets
      .filter(
        ({ source, isReused }) => hasSharedWord(words, source) || (!isReused && !isFromMessages),
      )
      .map(({ source }) => source);
    return findUnsupportedTerms(text, [facts, change.job, ...relatedSources]);
  });

  const sources = [facts, mentionedItems, ...previousBullets.map(({ source }) => source)];
  const unmatchedBullets = changedBullets
    .filter(({ words }) => !sources.some(source => hasSharedWord(words, source)))
    .map(({ text }) => text);
  if (terms.length > 0 || unmatchedBullets.length === 0) {
    return terms;
  }
  const unusedWordCount =
    previousBullets.flatMap(({ text, isReused }) => (isReused ? [] : findTopicWords(text))).length +
    Math.max(0, countUnusedWords(change, evidence) - TOLERATED_WORD_COUNT);
  return unmatchedBullets.length > unusedWordCount ? unmatchedBullets : [];
}
