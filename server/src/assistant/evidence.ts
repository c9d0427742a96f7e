import { detectLanguage } from '../grounding/language.js';
import { memoizeByValue } from '../grounding/memoize.js';
import { findTextsWithName, hasName } from '../grounding/names.js';
import { createSourceIndex, type SourceIndex } from '../grounding/sourceIndex.js';
import { splitStatements, type Statement } from '../grounding/statements.js';
import { createWordPattern, foldText } from '../grounding/text.js';
import { tokenizeText } from '../grounding/tokens.js';
import type { Language } from '../http/commonSchemas.js';
import { toModelItem, type ItemFields } from '../operations/modelItems.js';
import type { AssistantCv, AssistantMessage, AssistantRequest } from './assistantSchemas.js';
import { listItems, type ListedItem } from './modelInput.js';

/** What the user has told the assistant. The model's own earlier text is never part of it. */
export interface Evidence {
  now: Date;
  cvLanguage: Language;
  /** The language of the summary before the turn, which can differ from the CV's setting. */
  summaryLanguage: Language;
  /** The messages since the last applied turn, reduced to what the user says of themselves. */
  factTexts: string[];
  facts: SourceIndex;
  /** The facts and the denials, which can also give a date: "I haven't worked there since May". */
  factsAndDenials: SourceIndex;
  /** The CV without its references, whose names and positions are other people's. */
  cv: SourceIndex;
  /** The items that the messages point to, by name or with a phrase such as "the same company". */
  mentionedItems: SourceIndex;
  /** True when the user's last word on `name`, in the whole conversation, is a denial. */
  isDenied(name: string): boolean;
}

const CV_REFERENCE_PATTERN = createWordPattern(
  'same|again|promoted|my (?:current|last|previous|old) \\w+',
  'ayni|yine|terfi\\w*|(?:mevcut|simdiki|onceki|son|eski) (?:is|sirket)\\w*',
);
const AFFIRMATION_PATTERN =
  /^(?:yes|yeah|yep|sure|correct|both|evet|dogru|aynen|ikisi\w*|hepsi\w*)(?:\W+(?:i|do|have|know|use|used|both|all|of|them|it|please|add|ikisi\w*|hepsi\w*|de|biliyorum|kullandim|ekle|lutfen))*\W*$/;
const MONTHS_PER_YEAR = 12;

/**
 * A plain "yes" confirms the terms of the question before it, but only those that the user had
 * written earlier, in a pasted advert for example.
 */
function getConfirmedText(earlierMessages: AssistantMessage[]): string {
  const userTexts = earlierMessages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const userKeys = new Set(userTexts.flatMap(tokenizeText).map(token => token.key));
  return tokenizeText(earlierMessages.at(-1)?.text ?? '')
    .filter(token => userKeys.has(token.key))
    .map(token => token.text)
    .join(' ');
}

function getStatements(
  message: AssistantMessage,
  index: number,
  messages: AssistantMessage[],
): Statement[] {
  if (message.role !== 'user') {
    return [];
  }
  return AFFIRMATION_PATTERN.test(foldText(message.text).trim())
    ? [{ kind: 'fact', text: getConfirmedText(messages.slice(0, index)) }]
    : splitStatements(message.text);
}

function joinStatements(statements: Statement[], kinds: Statement['kind'][]): string {
  return statements.map(({ kind, text }) => (kinds.includes(kind) ? text : '\n\n')).join('');
}

export function getItemTexts(values: ItemFields): string[] {
  return Object.values(toModelItem(values))
    .flat()
    .filter(value => typeof value === 'string');
}

function toMonthCount(month: string): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5));
}

/** A summary may state the whole years that the jobs cover. Overlapping jobs count once. */
function getExperienceDuration({ experience }: AssistantCv, now: Date): string {
  const months = new Set<number>();
  for (const { startMonth, endMonth, isCurrent } of experience) {
    const lastMonth = endMonth ?? (isCurrent ? now.toISOString().slice(0, 7) : startMonth);
    for (let month = toMonthCount(startMonth); month <= toMonthCount(lastMonth); month++) {
      months.add(month);
    }
  }
  return `${Math.floor(months.size / MONTHS_PER_YEAR)} years`;
}

function isItemMentioned({ values }: ListedItem, source: SourceIndex): boolean {
  const name = values.organization ?? values.school ?? values.name;
  return typeof name === 'string' && hasName(source, name);
}

function createDenialCheck(statements: Statement[], now: Date): Evidence['isDenied'] {
  const ownStatements = statements.filter(({ kind }) => kind !== 'unclaimed');
  const source = createSourceIndex(
    ownStatements.map(({ text }) => text),
    now,
  );
  return memoizeByValue(
    (name: string) =>
      ownStatements[Math.max(...findTextsWithName(source, name, 1))]?.kind === 'denial',
  );
}

export function collectEvidence({ cv, messages }: AssistantRequest, now: Date): Evidence {
  const statementLists = messages.map(getStatements);
  const exchange = statementLists.slice(messages.findLastIndex(message => message.isApplied) + 1);
  const factTexts = exchange.map(statements => joinStatements(statements, ['fact']));
  const facts = createSourceIndex(factTexts, now);

  const items = listItems(cv).filter(item => item.section !== 'references');
  const isWholeCvMentioned = CV_REFERENCE_PATTERN.test(facts.foldedText);
  const mentionedItems = items.filter(item => isWholeCvMentioned || isItemMentioned(item, facts));
  const cvTexts = [
    ...Object.values({ ...cv, language: null }).filter(value => typeof value === 'string'),
    ...items.flatMap(item => getItemTexts(item.values)),
    getExperienceDuration(cv, now),
  ];

  return {
    now,
    cvLanguage: cv.language,
    summaryLanguage: detectLanguage(cv.summary ?? '') ?? cv.language,
    factTexts,
    facts,
    factsAndDenials: createSourceIndex(
      exchange.map(statements => joinStatements(statements, ['fact', 'denial'])),
      now,
    ),
    cv: createSourceIndex(cvTexts, now),
    mentionedItems: createSourceIndex(
      mentionedItems.flatMap(item => getItemTexts(item.values)),
      now,
    ),
    isDenied: createDenialCheck(statementLists.flat(), now),
  };
}
