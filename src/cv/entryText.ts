import type { Language } from '../generated';
import { formatDateRange } from './dates';
import { CV_LABELS } from './labels';
import type { SectionEntry } from './sections';

export const PART_SEPARATOR = ' · ';

export function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}

/** An address as people write it: without the scheme, `www.` and a final slash. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '');
}

/** The two lines by which screens name an item. */
export function describeEntry(
  { section, item }: SectionEntry,
  language: Language,
): { title: string; subtitle: string } {
  const labels = CV_LABELS[language];
  switch (section) {
    case 'experience':
      return {
        title: item.role,
        subtitle: joinParts(item.organization, formatDateRange(item, language)),
      };
    case 'education':
      return {
        title: item.school,
        subtitle: joinParts(item.degree, item.field, formatDateRange(item, language)),
      };
    case 'skills':
      return { title: item.name, subtitle: '' };
    case 'projects':
      return {
        title: item.name,
        subtitle: item.url ? formatUrl(item.url) : (item.description ?? ''),
      };
    case 'languages':
      return { title: item.language, subtitle: labels.levels[item.level] };
    case 'references':
      return { title: item.name, subtitle: joinParts(item.position, item.contact) };
    case 'links':
      return { title: labels.linkKinds[item.kind], subtitle: formatUrl(item.url) };
  }
}
