import type { CvContent, ExperienceItem } from '../generated';
import type { SectionEntry, TextField } from './sections';

/** Control characters other than white space, lone surrogates, and invisible marks from pasting. */
const INVISIBLE_CHARACTERS =
  /(?![\t-\r])[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
export const LINE_BREAK = /\r\n|[\n-\r\u2028\u2029]/;
/** A scheme has no dot and is not followed by a port, which tells it from `example.com:8080`. */
const URL_SCHEME = /^[a-z][a-z0-9+-]*:(?!\d)/i;

export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

function normalizeOptionalLine(text: string | null): string | null {
  return normalizeLine(text ?? '') || null;
}

/** Keeps line breaks, with at most one empty line between paragraphs. */
function normalizeParagraphs(text: string | null): string | null {
  const lines = (text ?? '').split(LINE_BREAK).map(normalizeLine);
  return (
    lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim() || null
  );
}

/** Adds `https://` to an address without a scheme. Other schemes stay, for validation to refuse. */
export function normalizeUrl(text: string): string {
  const url = normalizeLine(text);
  if (URL_SCHEME.test(url)) {
    return url.replace(URL_SCHEME, scheme => scheme.toLowerCase());
  }
  return url && `https://${url.replace(/^\/\//, '')}`;
}

export function normalizeTextField(cv: CvContent, field: TextField): CvContent {
  switch (field) {
    case 'fullName':
      return { ...cv, fullName: normalizeLine(cv.fullName) };
    case 'summary':
      return { ...cv, summary: normalizeParagraphs(cv.summary) };
    case 'email':
      return { ...cv, email: normalizeLine(cv.email ?? '').replace(/^mailto:/i, '') || null };
    default:
      return { ...cv, [field]: normalizeOptionalLine(cv[field]) };
  }
}

function normalizeExperience(item: ExperienceItem): ExperienceItem {
  return {
    ...item,
    role: normalizeLine(item.role),
    organization: normalizeLine(item.organization),
    city: normalizeOptionalLine(item.city),
    endMonth: item.isCurrent ? null : item.endMonth,
    isEndYearOnly: !item.isCurrent && item.isEndYearOnly,
    bullets: item.bullets.map(normalizeLine).filter(Boolean),
  };
}

/** Turns an item as typed into the item to store. It does not validate. */
export function normalizeEntry({ section, item }: SectionEntry): SectionEntry {
  switch (section) {
    case 'experience':
      return { section, item: normalizeExperience(item) };
    case 'education':
      return {
        section,
        item: {
          ...item,
          school: normalizeLine(item.school),
          degree: normalizeOptionalLine(item.degree),
          field: normalizeOptionalLine(item.field),
        },
      };
    case 'skills':
      return { section, item: { ...item, name: normalizeLine(item.name) } };
    case 'projects':
      return {
        section,
        item: {
          ...item,
          name: normalizeLine(item.name),
          description: normalizeParagraphs(item.description),
          url: normalizeUrl(item.url ?? '') || null,
        },
      };
    case 'languages':
      return { section, item: { ...item, language: normalizeLine(item.language) } };
    case 'references':
      return {
        section,
        item: {
          ...item,
          name: normalizeLine(item.name),
          position: normalizeOptionalLine(item.position),
          contact: normalizeOptionalLine(item.contact),
        },
      };
    case 'links':
      return { section, item: { ...item, url: normalizeUrl(item.url) } };
  }
}
