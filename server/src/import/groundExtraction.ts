import { findDates } from '../grounding/dates.js';
import { isValueGrounded, type GroundedField } from '../grounding/fieldRules.js';
import { createSourceIndex } from '../grounding/sourceIndex.js';
import { joinBrokenTokens } from './brokenTokens.js';
import type { ExtractedCv } from './importSchemas.js';

const LIST_MARKER = /^[•*–-]\s+/;
const INNER_HYPHEN = /(?<=\p{L})-(?=\p{L})/gu;
const PROSE_FIELDS: ReadonlySet<GroundedField> = new Set(['summary', 'bullets', 'description']);

/**
 * Removes each value that `pdfText` does not state, and each item that is left with nothing to
 * identify it. A removed value becomes `null`, or `''` where the field is required.
 */
export function groundExtraction(
  extracted: ExtractedCv,
  pdfText: string,
  now: Date,
): { cv: ExtractedCv; droppedValueCount: number } {
  const checker = createValueChecker(pdfText, now);
  const { checkText, checkDate } = checker;

  const cv: ExtractedCv = {
    fullName: checkText('fullName', extracted.fullName),
    headline: checkText('headline', extracted.headline),
    email: checkText('email', extracted.email),
    phone: checkText('phone', extracted.phone),
    location: checkText('location', extracted.location),
    summary: checkText('summary', extracted.summary),
    experience: extracted.experience
      .map(job => {
        const endDate = checkDate(job.endDate);
        return {
          role: checkText('role', job.role) ?? '',
          organization: checkText('organization', job.organization) ?? '',
          city: checkText('city', job.city),
          startDate: checkDate(job.startDate),
          endDate,
          isCurrent: job.isCurrent && endDate === null && checker.hasOpenEndDate,
          bullets: job.bullets.flatMap(bullet => checkText('bullets', bullet) ?? []),
        };
      })
      .filter(job => job.role || job.organization),
    education: extracted.education
      .map(item => ({
        school: checkText('school', item.school) ?? '',
        degree: checkText('degree', item.degree),
        field: checkText('field', item.field),
        startDate: checkDate(item.startDate),
        endDate: checkDate(item.endDate),
      }))
      .filter(item => item.school || item.degree || item.field),
    skills: extracted.skills
      .map(skill => ({ name: checkText('name', skill.name) ?? '' }))
      .filter(skill => skill.name),
    projects: extracted.projects
      .map(project => ({
        name: checkText('name', project.name) ?? '',
        description: checkText('description', project.description),
        url: checkText('url', project.url),
      }))
      .filter(project => project.name || project.description),
    languages: extracted.languages
      .map(item => ({
        language: checkText('language', item.language) ?? '',
        level: checkText('level', item.level) === null ? null : item.level,
      }))
      .filter(item => item.language),
    references: extracted.references
      .map(reference => ({
        name: checkText('name', reference.name) ?? '',
        position: checkText('position', reference.position),
        contact: checkText('contact', reference.contact),
      }))
      .filter(reference => reference.name || reference.contact),
    links: extracted.links
      .map(link => ({ kind: link.kind, url: checkText('url', link.url) ?? '' }))
      .filter(link => link.url),
  };
  return { cv, droppedValueCount: checker.getDroppedValueCount() };
}

function createValueChecker(pdfText: string, now: Date) {
  const source = createSourceIndex([pdfText, joinBrokenTokens(pdfText)], now);
  let droppedValueCount = 0;

  function checkText(field: GroundedField, rawValue: string | null): string | null {
    const value = cleanText(rawValue ?? '');
    if (!value) {
      return null;
    }
    // The model may restore a hyphen that extraction took for a line break.
    const spellings = PROSE_FIELDS.has(field) ? [value, value.replace(INNER_HYPHEN, '')] : [value];
    if (spellings.some(spelling => isValueGrounded(field, spelling, source))) {
      return value;
    }
    droppedValueCount += 1;
    return null;
  }

  /** Accepts a date as printed too. When only its year is in the PDF, the year is kept. */
  function checkDate(rawValue: string | null): string | null {
    const [date] = findDates(rawValue ?? '', now);
    if (date === undefined) {
      return null;
    }
    const year = date.slice(0, 4);
    return checkText('startDate', date) ?? (source.dates.has(year) ? year : null);
  }

  return {
    checkText,
    checkDate,
    hasOpenEndDate: source.hasOpenEndDate,
    getDroppedValueCount: () => droppedValueCount,
  };
}

function cleanText(text: string): string {
  const singleLine = text.toWellFormed().replace(/[\s\p{Cc}]+/gu, ' ');
  return singleLine.trim().replace(LIST_MARKER, '').normalize('NFC');
}
