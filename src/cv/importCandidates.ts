import type { CvContent, FieldError, ImportOperation } from '../generated';
import { formatUrl } from './entryText';
import { createBlankEntry, createEntry, getItems } from './items';
import { foldText } from './letterCase';
import { TEXT_FIELDS, type Section, type SectionEntry, type TextField } from './sections';

interface CandidateBase {
  id: string;
  section: Section;
  /** What the user must fix before the candidate can be applied. */
  errors: FieldError[];
}

export interface FieldCandidate extends CandidateBase {
  field: TextField;
  text: string;
}

export interface ItemCandidate extends CandidateBase {
  entry: SectionEntry;
}

/** One checkbox of the review. */
export type Candidate = FieldCandidate | ItemCandidate;

/** An item that the PDF lists twice, such as a skill, becomes one candidate. */
export function createCandidates(
  operations: ImportOperation[],
  createId: () => string,
): Candidate[] {
  const operationsByKey = new Map<string, ImportOperation>();
  for (const operation of operations) {
    const key = foldText(JSON.stringify([operation.section, operation.values]));
    operationsByKey.set(key, operationsByKey.get(key) ?? operation);
  }
  return [...operationsByKey.values()].flatMap(operation => convertOperation(operation, createId));
}

function convertOperation(operation: ImportOperation, createId: () => string): Candidate[] {
  const { section, validationErrors: errors = [] } = operation;
  if (operation.type === 'set') {
    const values: Partial<Record<TextField, string>> = operation.values;
    return TEXT_FIELDS.flatMap(field => {
      const text = values[field];
      return text ? { id: createId(), section, errors, field, text } : [];
    });
  }
  // A missing value takes that of a blank item, which is what the entry form expects.
  const blankItem = createBlankEntry(operation.section, createId()).item;
  const presentValues = Object.entries(operation.values).filter(([, value]) => value !== null);
  const item = { ...blankItem, ...Object.fromEntries(presentValues) };
  return [{ id: item.id, section, errors, entry: createEntry(operation.section, item) }];
}

/** The values that tell one item from another. An empty value matches any. */
function getIdentity({ section, item }: SectionEntry): (string | null | undefined)[] {
  switch (section) {
    case 'experience':
      return [item.role, item.organization, item.startMonth.slice(0, 4)];
    case 'education':
      return [item.school, item.degree, item.field, item.startMonth?.slice(0, 4)];
    case 'languages':
      return [item.language];
    case 'links':
      return [formatUrl(item.url)];
    default:
      return [item.name];
  }
}

function isSameEntry(first: SectionEntry, second: SectionEntry): boolean {
  const secondIdentity = getIdentity(second);
  const comparisons = getIdentity(first).flatMap((value, index) => {
    const otherValue = secondIdentity[index];
    return value && otherValue ? foldText(value) === foldText(otherValue) : [];
  });
  return comparisons.length > 0 && comparisons.every(Boolean);
}

/**
 * Maps the id of each candidate that `cv` already has to the id of that item, or to the field's name.
 * An item stands for one candidate only, so that applying two candidates never loses one.
 */
export function findDuplicates(candidates: Candidate[], cv: CvContent): Map<string, string> {
  const duplicates = new Map<string, string>();
  const matchedItemIds = new Set<string>();
  for (const candidate of candidates) {
    if ('field' in candidate) {
      if (foldText(cv[candidate.field] ?? '') === foldText(candidate.text)) {
        duplicates.set(candidate.id, candidate.field);
      }
      continue;
    }
    const { section } = candidate.entry;
    const match = getItems(cv, section).find(
      item =>
        !matchedItemIds.has(item.id) && isSameEntry(candidate.entry, createEntry(section, item)),
    );
    if (match) {
      matchedItemIds.add(match.id);
      duplicates.set(candidate.id, match.id);
    }
  }
  return duplicates;
}
