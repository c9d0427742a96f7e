import type { ListSection } from '../cvs/itemSchemas.js';
import { isGroundedField, isValueGrounded, type GroundedField } from '../grounding/fieldRules.js';
import { findUnsupportedTerms } from '../grounding/prose.js';
import { createSourceIndex, type SourceIndex } from '../grounding/sourceIndex.js';
import { restoreSourceSpelling } from '../grounding/typos.js';
import { toModelItem, type FieldValue, type ItemFields } from '../operations/modelItems.js';
import type { TextField } from '../operations/operationSchema.js';
import {
  isCurrentJobStated,
  isDateCorrectionStated,
  isDateOfAnotherItem,
  isLevelOfLanguage,
  isRoleExtensionStated,
  isRoleOfSuperior,
} from './attribution.js';
import { getItemTexts, type Evidence } from './evidence.js';
import { findUngroundedBulletTerms, findUngroundedSummaryTerms } from './proseChecks.js';
import type { Violation } from './violation.js';

interface ItemChange {
  section: ListSection;
  /** In the model's form, and empty for an added item. */
  before: ItemFields;
  after: ItemFields;
  /** The index of `before`. */
  ownItem: SourceIndex;
}

/** A corrected address may be somebody else's. */
const VERBATIM_FIELDS: GroundedField[] = ['email', 'url', 'contact'];

function isGroundedInAny(field: GroundedField, value: string, sources: SourceIndex[]): boolean {
  return sources.some(source => {
    const spelling = VERBATIM_FIELDS.includes(field) ? value : restoreSourceSpelling(value, source);
    return isValueGrounded(field, spelling, source);
  });
}

function isFactGrounded(
  field: GroundedField,
  value: string,
  change: ItemChange,
  evidence: Evidence,
): boolean {
  const { section, before, after, ownItem } = change;
  const { facts, factsAndDenials, cv, mentionedItems } = evidence;
  if (field === 'level') {
    return isLevelOfLanguage(value, String(after.language), evidence);
  }
  if (field === 'startDate' || field === 'endDate') {
    const previousDate = before[field];
    const isStated =
      isGroundedInAny(field, value, [factsAndDenials, ownItem, mentionedItems]) ||
      (typeof previousDate === 'string' && isDateCorrectionStated(value, previousDate, evidence));
    return (
      isStated && !isDateOfAnotherItem(value, String(after.organization ?? after.school), evidence)
    );
  }
  if (field === 'role') {
    const isStated =
      isGroundedInAny(field, value, [facts, ownItem, mentionedItems]) ||
      (typeof before.role === 'string' && isRoleExtensionStated(value, before.role, evidence));
    return isStated && !isRoleOfSuperior(value, evidence);
  }
  if (section === 'skills' || section === 'languages') {
    return isGroundedInAny(field, value, [facts, cv]) && !evidence.isDenied(value);
  }
  const isAnywhereInCv = section === 'projects' || section === 'links';
  return isGroundedInAny(field, value, [facts, ownItem, isAnywhereInCv ? cv : mentionedItems]);
}

function toTexts(value: FieldValue | undefined): string[] {
  return [value].flat().filter(text => typeof text === 'string');
}

function findUngroundedTerms(
  field: GroundedField,
  change: ItemChange,
  evidence: Evidence,
): string[] {
  const { before, after } = change;
  const [value, previousValue] = [after[field], before[field]];
  if (field === 'bullets' || field === 'description') {
    const itemNames = createSourceIndex(getItemTexts({ ...after, [field]: null }), evidence.now);
    return findUngroundedBulletTerms(
      { bullets: toTexts(value), previousBullets: toTexts(previousValue), itemNames },
      evidence,
    );
  }
  if (typeof value !== 'string' || value === previousValue) {
    return [];
  }
  return isFactGrounded(field, value, change, evidence) ? [] : [value];
}

function isCurrentFlagGrounded({ before, after }: ItemChange, evidence: Evidence): boolean {
  if (!after.isCurrent || before.isCurrent) {
    return true;
  }
  const isReopened = before.isCurrent === false;
  return isReopened
    ? evidence.facts.hasOpenEndDate
    : isCurrentJobStated(String(after.startDate), evidence);
}

/** Checks the fields that differ between `beforeValues` and `afterValues`, both in a CV's form. */
export function checkItemGrounding(
  section: ListSection,
  beforeValues: ItemFields,
  afterValues: ItemFields,
  evidence: Evidence,
): Violation[] {
  const change = {
    section,
    before: toModelItem(beforeValues),
    after: toModelItem(afterValues),
    ownItem: createSourceIndex(getItemTexts(beforeValues), evidence.now),
  };
  const findings = [
    ...Object.keys(change.after)
      .filter(isGroundedField)
      .map(field => ({ field, terms: findUngroundedTerms(field, change, evidence) })),
    { field: 'isCurrent', terms: isCurrentFlagGrounded(change, evidence) ? [] : ['true'] },
  ];
  return findings
    .filter(({ terms }) => terms.length > 0)
    .map(finding => ({ kind: 'ungrounded', section, ...finding }));
}

function findUngroundedFieldTerms(field: TextField, value: string, evidence: Evidence): string[] {
  if (field === 'summary') {
    return findUngroundedSummaryTerms(value, evidence);
  }
  const sources = [evidence.facts, evidence.cv];
  if (field === 'headline') {
    return findUnsupportedTerms(value, sources);
  }
  return isGroundedInAny(field, value, sources) ? [] : [value];
}

export function checkTextFieldGrounding(
  field: TextField,
  value: string,
  evidence: Evidence,
): Violation[] {
  const terms = findUngroundedFieldTerms(field, value, evidence);
  return terms.length > 0 ? [{ kind: 'ungrounded', field, terms }] : [];
}
