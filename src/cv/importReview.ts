import { LIMITS, type CvContent, type Operation } from '../generated';
import { findDuplicates, type Candidate } from './importCandidates';
import type { ListSection, Section } from './sections';

export interface Review {
  /** The draft that the candidates are compared with. */
  cv: CvContent;
  candidates: Candidate[];
  /** See `findDuplicates`. */
  duplicates: Map<string, string>;
  checkedIds: Set<string>;
}

export function createReview(candidates: Candidate[], cv: CvContent): Review {
  const duplicates = findDuplicates(candidates, cv);
  const review = { cv, candidates, duplicates, checkedIds: new Set<string>() };
  return checkCandidates(review, getNewCandidates(review, candidates));
}

export function getSectionCandidates(review: Review, section: Section): Candidate[] {
  return review.candidates.filter(candidate => candidate.section === section);
}

/** Those that "Select all" checks: valid, and not in the CV yet. */
export function getNewCandidates(review: Review, candidates: Candidate[]): Candidate[] {
  return candidates.filter(({ id, errors }) => errors.length === 0 && !review.duplicates.has(id));
}

/** How many more items `section` takes, beside its own and the checked ones. */
function getFreeSlotCount(review: Review, section: ListSection): number {
  const addedCandidates = getNewCandidates(review, getSectionCandidates(review, section)).filter(
    ({ id }) => review.checkedIds.has(id),
  );
  return LIMITS.itemCount[section] - review.cv[section].length - addedCandidates.length;
}

/** False for an unchecked item that would exceed the limit of its section. */
export function hasRoomFor(review: Review, candidate: Candidate): boolean {
  return (
    'field' in candidate ||
    review.checkedIds.has(candidate.id) ||
    review.duplicates.has(candidate.id) ||
    getFreeSlotCount(review, candidate.entry.section) > 0
  );
}

/** Checks, in order, those of `candidates` that are valid and have room. */
export function checkCandidates(review: Review, candidates: Candidate[]): Review {
  const result = { ...review, checkedIds: new Set(review.checkedIds) };
  for (const candidate of candidates) {
    if (candidate.errors.length === 0 && hasRoomFor(result, candidate)) {
      result.checkedIds.add(candidate.id);
    }
  }
  return result;
}

export function uncheckCandidates(review: Review, candidates: Candidate[]): Review {
  const checkedIds = new Set(review.checkedIds);
  candidates.forEach(({ id }) => checkedIds.delete(id));
  return { ...review, checkedIds };
}

/** Puts a corrected candidate in place of the marked one with the same id, and checks it. */
export function fixCandidate(review: Review, correction: Candidate): Review {
  const fixed = { ...correction, errors: [] };
  const candidates = review.candidates.map(current => (current.id === fixed.id ? fixed : current));
  const duplicates = findDuplicates(candidates, review.cv);
  // A correction can change which candidates are duplicates, and with it the free slots.
  const checkedCandidates = candidates.filter(({ id }) => review.checkedIds.has(id));
  const emptyReview = { cv: review.cv, candidates, duplicates, checkedIds: new Set<string>() };
  return checkCandidates(emptyReview, [...checkedCandidates, fixed]);
}

/** The operations of the checked candidates. A checked duplicate updates the CV's own item. */
export function createReviewOperations({
  candidates,
  duplicates,
  checkedIds,
}: Review): Operation[] {
  return candidates
    .filter(({ id }) => checkedIds.has(id))
    .map(candidate => toOperation(candidate, duplicates.get(candidate.id)));
}

// The casts hold because a checked candidate is valid and its values belong to its section.
function toOperation(candidate: Candidate, itemId: string | undefined): Operation {
  const shared = { section: candidate.section, source: 'user_text' };
  if ('field' in candidate) {
    return { ...shared, type: 'set', values: { [candidate.field]: candidate.text } } as Operation;
  }
  const { id: _id, ...values } = candidate.entry.item;
  return {
    ...shared,
    values,
    ...(itemId ? { type: 'update', itemId } : { type: 'add' }),
  } as Operation;
}
