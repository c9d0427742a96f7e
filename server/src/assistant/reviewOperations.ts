import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { cvContentSchema } from '../cvs/cvSchemas.js';
import { itemSchemas, LIST_SECTIONS, type ListSection } from '../cvs/itemSchemas.js';
import { foldText } from '../grounding/text.js';
import { getFieldErrors } from '../http/fieldErrors.js';
import { LIMITS } from '../limits.js';
import { toItemValues, type FieldValue, type ItemFields } from '../operations/modelItems.js';
import { operationSchema, type Operation } from '../operations/operationSchema.js';
import type { AssistantCv } from './assistantSchemas.js';
import type { Evidence } from './evidence.js';
import { checkItemGrounding, checkTextFieldGrounding } from './groundingChecks.js';
import { listItems, type ListedItem } from './modelInput.js';
import type { ModelOperation } from './modelReply.js';
import type { Violation } from './violation.js';

type OperationOf<Type> = Extract<ModelOperation, { type: Type }>;

/** Operations to apply when `violations` is empty. One that changes nothing is left out. */
export interface Review {
  operations: Operation[];
  violations: Violation[];
}

const REQUIRED_FIELDS: Partial<Record<ListSection, string[]>> = {
  experience: ['role', 'organization', 'startDate'],
  languages: ['level'],
};

/** The fields that make an added item a duplicate of an existing one. */
const IDENTITY_FIELDS = [
  'role',
  'organization',
  'school',
  'degree',
  'field',
  'startMonth',
  'name',
  'language',
  'url',
];

const NO_CHANGE: Review = { operations: [], violations: [] };

function acceptOperation(operation: object): Review {
  return {
    operations: [operationSchema.parse({ ...operation, source: 'user_text' })],
    violations: [],
  };
}

function rejectOperation(violations: Violation[]): Review {
  return { operations: [], violations };
}

function toViolations(
  error: z.ZodError | undefined,
  location: Pick<Violation, 'section' | 'field'>,
): Violation[] {
  const fieldErrors = error ? getFieldErrors(error) : [];
  return fieldErrors.map(({ field, code }) => ({
    kind: 'invalid',
    field,
    ...location,
    terms: [code],
  }));
}

/** Models write "" for an unknown value. */
function trimValue(value: FieldValue): FieldValue {
  if (Array.isArray(value)) {
    return value.map(text => text.trim()).filter(Boolean);
  }
  return typeof value === 'string' ? value.trim() || null : value;
}

function getIdentity(values: ItemFields): string {
  return foldText(JSON.stringify(IDENTITY_FIELDS.map(field => values[field])));
}

function findMissingFields(section: ListSection, item: ItemFields, before: ItemFields): string[] {
  const isJobEnding = before.isCurrent === true && item.isCurrent === false;
  const requiredFields = [...(REQUIRED_FIELDS[section] ?? []), ...(isJobEnding ? ['endDate'] : [])];
  return requiredFields.filter(field => item[field] === null);
}

function reviewItem(
  { section, item }: OperationOf<'add' | 'update'>,
  target: ListedItem | undefined,
  evidence: Evidence,
): Review {
  const before = target?.values ?? {};
  const modelItem = Object.fromEntries(
    Object.entries<FieldValue>(item).map(([field, value]) => [field, trimValue(value)]),
  );
  const missingFields = findMissingFields(section, modelItem, before);
  if (missingFields.length > 0) {
    return rejectOperation(missingFields.map(field => ({ kind: 'missing', section, field })));
  }
  // A save would drop the end date silently, and either of the two fields may be the wrong one.
  if (modelItem.isCurrent && modelItem.endDate) {
    return rejectOperation([
      { kind: 'invalid', section, field: 'endDate', terms: ['current_job_has_end'] },
    ]);
  }

  const after = toItemValues(modelItem);
  const { error } = itemSchemas[section].safeParse({ ...after, id: randomUUID() });
  const violations = error
    ? toViolations(error, { section })
    : checkItemGrounding(section, before, after, evidence);
  if (violations.length > 0) {
    return rejectOperation(violations);
  }
  if (target === undefined) {
    return acceptOperation({ type: 'add', section, values: after });
  }
  const changes = Object.entries(after).filter(
    ([field, value]) => !isDeepStrictEqual(value, before[field]),
  );
  return changes.length === 0
    ? NO_CHANGE
    : acceptOperation({
        type: 'update',
        section,
        itemId: target.id,
        values: Object.fromEntries(changes),
      });
}

function reviewTextField(
  { field, value }: OperationOf<'set'>,
  cv: AssistantCv,
  evidence: Evidence,
): Review {
  const text = value?.trim() || (field === 'fullName' ? '' : null);
  if (text === cv[field]) {
    return NO_CHANGE;
  }
  const { error } = cvContentSchema.shape[field].safeParse(text);
  const violations =
    error || !text
      ? toViolations(error, { field })
      : checkTextFieldGrounding(field, text, evidence);
  return violations.length > 0
    ? rejectOperation(violations)
    : acceptOperation({
        type: 'set',
        section: field === 'summary' ? 'summary' : 'personal',
        values: { [field]: text },
      });
}

function omitDuplicateAdditions(operations: Operation[], items: ListedItem[]): Operation[] {
  const removedIds = operations.flatMap(operation =>
    operation.type === 'remove' ? operation.itemId : [],
  );
  const keptItems = items.filter(item => !removedIds.includes(item.id));
  const identities = new Set(keptItems.map(item => item.section + getIdentity(item.values)));
  return operations.filter(operation => {
    if (operation.type !== 'add') {
      return true;
    }
    const identity = operation.section + getIdentity(operation.values);
    const isNew = !identities.has(identity);
    identities.add(identity);
    return isNew;
  });
}

function checkItemCounts(operations: Operation[], cv: AssistantCv): Violation[] {
  return LIST_SECTIONS.filter(section => {
    const countOperations = (type: Operation['type']) =>
      operations.filter(operation => operation.section === section && operation.type === type)
        .length;
    return (
      cv[section].length + countOperations('add') - countOperations('remove') >
      LIMITS.itemCount[section]
    );
  }).map(section => ({ kind: 'invalid', section, terms: ['too_many'] }));
}

/** Converts a model's operations to the API's, checking each against a save's rules and `evidence`. */
export function reviewOperations(
  modelOperations: ModelOperation[],
  cv: AssistantCv,
  evidence: Evidence,
): Review {
  const items = listItems(cv);
  const untouchedItems = new Map(items.map(item => [item.modelId, item]));

  const reviews = modelOperations.map(operation => {
    if (operation.type === 'set') {
      return reviewTextField(operation, cv, evidence);
    }
    if (operation.type === 'add') {
      return reviewItem(operation, undefined, evidence);
    }
    const { section } = operation;
    const target = untouchedItems.get(operation.itemId ?? '');
    if (target?.section !== section) {
      return rejectOperation([
        { kind: 'invalid', field: 'itemId', terms: ['unknown_or_repeated_id'] },
      ]);
    }
    untouchedItems.delete(target.modelId);
    return operation.type === 'remove'
      ? acceptOperation({ type: 'remove', section, itemId: target.id })
      : reviewItem(operation, target, evidence);
  });

  const operations = omitDuplicateAdditions(
    reviews.flatMap(review => review.operations),
    items,
  );
  const violations = [
    ...reviews.flatMap(review => review.violations),
    ...checkItemCounts(operations, cv),
  ];
  const isUnchanged = operations.length === 0 && violations.length === 0;
  return { operations, violations: isUnchanged ? [{ kind: 'unchanged' }] : violations };
}
