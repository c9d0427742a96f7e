import type { CvContent, Operation } from '../generated';
import { createEntry, getItems, upsertItem } from './items';
import { normalizeEntry, normalizeTextField } from './normalization';
import { TEXT_FIELDS, type ListSection, type SectionItem, type TextField } from './sections';

function normalizeItem(section: ListSection, item: SectionItem): SectionItem {
  return normalizeEntry(createEntry(section, item)).item;
}

function applyOperation(cv: CvContent, operation: Operation, createId: () => string): CvContent {
  if (operation.type === 'set') {
    const fields = TEXT_FIELDS.filter(field => field in operation.values);
    return fields.reduce(normalizeTextField, { ...cv, ...operation.values });
  }
  const { section } = operation;
  const items = getItems(cv, section);
  switch (operation.type) {
    case 'add':
      return {
        ...cv,
        [section]: upsertItem(
          items,
          normalizeItem(section, { id: createId(), ...operation.values }),
        ),
      };
    case 'update':
      return {
        ...cv,
        [section]: items.map(item =>
          item.id === operation.itemId
            ? normalizeItem(section, Object.assign({}, item, operation.values))
            : item,
        ),
      };
    case 'remove':
      return { ...cv, [section]: items.filter(item => item.id !== operation.itemId) };
  }
}

export function applyOperations(
  cv: CvContent,
  operations: Operation[],
  createId: () => string,
): CvContent {
  return operations.reduce((result, operation) => applyOperation(result, operation, createId), cv);
}

/** True when a field or list that `operations` touch differs between `baseCv` and `currentCv`. */
export function hasOperationConflict(
  operations: Operation[],
  baseCv: CvContent,
  currentCv: CvContent,
): boolean {
  return operations
    .flatMap<TextField | ListSection>(operation =>
      operation.type === 'set'
        ? TEXT_FIELDS.filter(field => field in operation.values)
        : operation.section,
    )
    .some(key => baseCv[key] !== currentCv[key]);
}
