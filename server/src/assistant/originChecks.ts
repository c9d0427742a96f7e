import { parseClause, splitClauses, type Clause } from '../grounding/clauses.js';
import { detectLanguage } from '../grounding/language.js';
import { memoize } from '../grounding/memoize.js';
import { hasRelatedWord, type StemmedToken } from '../grounding/relatedWords.js';
import { createSourceIndex, type SourceIndex } from '../grounding/sourceIndex.js';
import { isCommonWord } from '../grounding/vocabulary.js';
import type { Language } from '../http/commonSchemas.js';
import type { Evidence } from './evidence.js';

/** A change to a job's bullets, a description or the summary. */
export interface Rewrite {
  addedTexts: string[];
  removedBullets: string[];
  keptBullets: string[];
  sources: SourceIndex[];
  /** The item's other fields. A role is no origin for the duties that are typical of it. */
  itemNames: SourceIndex;
  /** Every clause of a bullet or description is about work. A summary also holds praise. */
  isAboutWork: boolean;
}

/** A text that the model may have paraphrased or translated. */
interface Original {
  language: Language | null;
  clauses: Clause[];
  /** Excludes a request such as "could you flesh this out, it looks thin". */
  workClauses: Clause[];
}

/** Text is more than filler when its uncommon words outnumber its common ones by this many. */
const MIN_UNCOMMON_WORD_SURPLUS = 3;
/** A paraphrase can be longer than its clause: "did the tills", "Processed customer payments". */
const EXTRA_PARAPHRASE_WORD_COUNT = 2;

/** A bullet counts as one clause, so that dropping part of it makes no room for a new duty. */
function parseRemovedBullet(text: string): Original {
  const clauses = [parseClause(text)];
  return { language: detectLanguage(text), clauses, workClauses: clauses };
}

const parseMessages = memoize(({ factTexts }: Evidence): Original[] => {
  const requestIndex = factTexts.findIndex(text => text !== '');
  return factTexts.map((text, index) => {
    const clauses = splitClauses(text).filter(clause => clause.words.length > 0);
    // An answer to a question, or a list after a colon, describes work without a verb.
    const isVerbOptional = index > requestIndex || text.includes(':');
    const workClauses = clauses.filter(
      clause => isVerbOptional || clause.verb || clause.isExperience,
    );
    return { language: detectLanguage(text), clauses, workClauses };
  });
});

function omitItemNames(words: StemmedToken[], itemNames: SourceIndex): StemmedToken[] {
  return words.filter(word => !hasRelatedWord(word, itemNames));
}

/** A figure counts as a match, because the quantity rule has found its source. */
function isMatched(clause: Clause, sources: SourceIndex[], itemNames: SourceIndex): boolean {
  return (
    clause.hasFigure ||
    clause.words.some(
      word =>
        sources.some(source => hasRelatedWord(word, source)) && !hasRelatedWord(word, itemNames),
    )
  );
}

/** Groups consecutive unmatched clauses, so that "hiring, payroll and invoices" is one statement. */
function findUnmatchedRuns(clauses: Clause[], { sources, itemNames }: Rewrite): Clause[][] {
  const runs: Clause[][] = [[]];
  for (const clause of clauses) {
    if (isMatched(clause, sources, itemNames)) {
      runs.push([]);
    } else {
      runs.at(-1)?.push({ ...clause, words: omitItemNames(clause.words, itemNames) });
    }
  }
  return runs.filter(run => run.some(clause => clause.words.length > 0));
}

/** True for "and negotiated supplier contracts", and false for "improving overall stability". */
function isStatementOfWork(run: Clause[], isAboutWork: boolean): boolean {
  const hasExperienceWithObject = run.some(
    ({ isExperience, verb, words }) => isExperience && words.some(word => word !== verb),
  );
  const uncommonWordSurplus = run
    .flatMap(clause => clause.words)
    .reduce((surplus, word) => surplus + (isCommonWord(word.key) ? -1 : 1), 0);
  const isPraise = !isAboutWork && !run.some(clause => clause.verb);
  return hasExperienceWithObject || (!isPraise && uncommonWordSurplus >= MIN_UNCOMMON_WORD_SURPLUS);
}

function findUnmatchedStatements(text: string, rewrite: Rewrite): Clause[][] {
  const clauses = splitClauses(text);
  return findUnmatchedRuns(clauses, rewrite).filter(run => {
    const isWholeBullet = rewrite.isAboutWork && run.length === clauses.length;
    return isWholeBullet || isStatementOfWork(run, rewrite.isAboutWork);
  });
}

/**
 * True when `wordCount` new words fit the descriptions of work that `rewrite` does not repeat. An
 * original in another language cannot be compared with it, so all of that one counts.
 */
function isParaphrasePossible(wordCount: number, rewrite: Rewrite, evidence: Evidence): boolean {
  const { addedTexts, removedBullets, keptBullets, itemNames } = rewrite;
  const { cvLanguage, now } = evidence;
  const reply = createSourceIndex([...addedTexts, ...keptBullets], now);
  const replyLanguage = detectLanguage(addedTexts.join('\n')) ?? cvLanguage;
  const originals = [...removedBullets.map(parseRemovedBullet), ...parseMessages(evidence)];

  let availableWordCount = 0;
  for (const { language, clauses, workClauses } of originals) {
    // In "garsondum" (I was a waiter) the verb is the role.
    const duties = workClauses.filter(({ verb }) => !verb || !hasRelatedWord(verb, itemNames));
    const isTranslated = duties.length > 0 && (language ?? cvLanguage) !== replyLanguage;
    const unusedClauses = isTranslated
      ? clauses
      : duties.filter(clause => !isMatched(clause, [reply], itemNames));
    for (const clause of unusedClauses) {
      const { length } = omitItemNames(clause.words, itemNames);
      availableWordCount += length > 0 ? length + EXTRA_PARAPHRASE_WORD_COUNT : 0;
    }
    if (availableWordCount >= wordCount) {
      return true;
    }
  }
  return false;
}

/**
 * Returns the added statements of work that share no word with a source, unless they can be a
 * paraphrase or a translation of one.
 */
export function findStatementsWithoutOrigin(rewrite: Rewrite, evidence: Evidence): string[] {
  const statements = rewrite.addedTexts.flatMap(text => findUnmatchedStatements(text, rewrite));
  const wordCount = statements.flat().flatMap(clause => clause.words).length;
  if (wordCount === 0 || isParaphrasePossible(wordCount, rewrite, evidence)) {
    return [];
  }
  return statements.map(run => run.reduce((text, clause) => text + clause.text, '').trim());
}
