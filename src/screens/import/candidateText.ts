import type { TFunction } from 'i18next';
import { describeEntry } from '../../cv/entryText';
import type { Candidate, FieldCandidate, ItemCandidate } from '../../cv/importCandidates';
import type { Review } from '../../cv/importReview';
import { LIMITS, type FieldError, type Language } from '../../generated';

const REQUIRED_FIELDS = ['startMonth', 'role', 'organization', 'school', 'name', 'level'] as const;

interface CandidateText {
  title: string;
  subtitle: string;
  /** A third line: that the CV has the candidate, what to fix, or how many bullets it brings. */
  note: string;
  isNoteError: boolean;
}

export function describeCandidate(
  candidate: Candidate,
  review: Review,
  t: TFunction,
  language: Language,
): CandidateText {
  const text =
    'field' in candidate
      ? describeField(candidate, review, t)
      : describeItem(candidate, t, language);
  if (review.duplicates.has(candidate.id)) {
    const isReplacing = review.checkedIds.has(candidate.id);
    const note = t(isReplacing ? 'pdfImport.review.replacesItem' : 'pdfImport.review.duplicate');
    return { ...text, note, isNoteError: false };
  }
  const fixes = new Set(candidate.errors.map(error => describeFix(error, t)));
  return fixes.size > 0
    ? { ...text, note: [...fixes].join('\n'), isNoteError: true }
    : { ...text, isNoteError: false };
}

function describeField({ id, field, text }: FieldCandidate, review: Review, t: TFunction) {
  const replacedValue = review.duplicates.has(id) ? null : review.cv[field];
  if (field === 'summary') {
    return {
      title: text,
      subtitle: replacedValue ? t('pdfImport.review.replacesSummary') : '',
      note: '',
    };
  }
  const label = t(`common.fields.${field}`);
  const subtitle = replacedValue
    ? t('pdfImport.review.replaces', { label, value: replacedValue })
    : label;
  return { title: text, subtitle, note: '' };
}

function describeItem({ entry, errors }: ItemCandidate, t: TFunction, language: Language) {
  const { title, subtitle } = describeEntry(entry, language);
  const count = entry.section === 'experience' ? entry.item.bullets.length : 0;
  const note = count > 0 ? t('pdfImport.review.highlights', { count }) : '';
  // The level of such a language is the form's default, not something that the PDF says.
  const isLevelMissing = errors.some(({ field }) => field === 'level');
  return title
    ? { title, subtitle: isLevelMissing ? '' : subtitle, note }
    : { title: subtitle, subtitle: '', note };
}

function describeFix({ field, code }: FieldError, t: TFunction): string {
  switch (code) {
    case 'required':
      return t(`pdfImport.fixes.${REQUIRED_FIELDS.find(known => known === field) ?? 'other'}`);
    case 'end_before_start':
      return t('pdfImport.fixes.dateOrder');
    case 'too_many':
      return t('pdfImport.fixes.bulletCount', { limit: LIMITS.bulletCount });
    case 'too_long':
      return t(
        field.startsWith('bullets') ? 'pdfImport.fixes.bulletLength' : 'pdfImport.fixes.length',
      );
    default:
      return t('pdfImport.fixes.other');
  }
}
