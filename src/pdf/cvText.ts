import { formatDateRange } from '../cv/dates';
import { formatUrl } from '../cv/entryText';
import { getInitials } from '../cv/initials';
import { CV_LABELS } from '../cv/labels';
import type { CvContent, Language } from '../generated';
import { cleanText } from './fonts/cleanText';

export interface LinkedText {
  text: string;
  url: string | null;
}

export interface Contact extends LinkedText {
  field: 'email' | 'phone' | 'location';
}

export interface LabelledLink extends LinkedText {
  label: string;
}

/** A job, a degree, a project or a reference. */
export interface Entry {
  title: string;
  subtitle: string;
  dates: string;
  link: LinkedText | null;
  description: string;
  bullets: string[];
}

/** A skill, or a language with its level as the `note`. */
export interface ListItem {
  text: string;
  note: string;
}

/** A CV as it is printed: drawable characters, formatted dates, and `''` for an absent value. */
export interface CvText {
  language: Language;
  name: string;
  initials: string;
  headline: string;
  contacts: Contact[];
  summary: string;
  experience: Entry[];
  education: Entry[];
  projects: Entry[];
  references: Entry[];
  skills: ListItem[];
  languages: ListItem[];
  links: LabelledLink[];
  unsupportedCharacters: string[];
}

/** Later line breaks become spaces, so that no number of them makes a text taller than a page. */
const MAX_PARAGRAPH_COUNT = 20;
/** Any whitespace but a single space. */
const EXCESS_WHITESPACE = /\s{2,}|[^\S ]/g;
const WEB_SCHEME = /^https?:\/\//i;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+$/;
const PHONE_NUMBER = /^\+?[\d\s().–-]{7,}$/;

const EMPTY_ENTRY: Entry = {
  title: '',
  subtitle: '',
  dates: '',
  link: null,
  description: '',
  bullets: [],
};

function collapseSpaces(text: string): string {
  return text.replace(EXCESS_WHITESPACE, ' ').trim();
}

function joinParagraphs(text: string): string {
  const paragraphs = text.split('\n').map(collapseSpaces).filter(Boolean);
  const lastParagraph = paragraphs.slice(MAX_PARAGRAPH_COUNT - 1).join(' ');
  return [...paragraphs.slice(0, MAX_PARAGRAPH_COUNT - 1), lastParagraph].join('\n').trim();
}

function linkContact(text: string): LinkedText {
  if (EMAIL_ADDRESS.test(text)) {
    return { text, url: `mailto:${text.replace(/[%?&#]/g, encodeURIComponent)}` };
  }
  // The "(0)" in "+44 (0) 20" is not dialled.
  const digits = text.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return { text, url: PHONE_NUMBER.test(text) ? `tel:${digits}` : null };
}

function hasText({ text }: { text: string }): boolean {
  return text !== '';
}

function hasContent({ title, subtitle, dates, link, description, bullets }: Entry): boolean {
  return [title, subtitle, dates, link?.text, description, ...bullets].some(Boolean);
}

function toEntries(entries: Partial<Entry>[]): Entry[] {
  return entries.map(entry => ({ ...EMPTY_ENTRY, ...entry })).filter(hasContent);
}

export function createCvText(cv: CvContent): CvText {
  const { language } = cv;
  const labels = CV_LABELS[language];
  const unsupportedCharacters = new Set<string>();

  function toLine(text: string | null): string {
    return collapseSpaces(cleanText(text ?? '', unsupportedCharacters));
  }
  function toProse(text: string | null): string {
    return joinParagraphs(cleanText(text ?? '', unsupportedCharacters));
  }
  function toList(...texts: (string | null)[]): string {
    return texts.map(toLine).filter(Boolean).join(', ');
  }
  function toWebLink(url: string): LinkedText {
    return { text: toLine(formatUrl(url)), url: WEB_SCHEME.test(url) ? url : null };
  }

  const name = toLine(cv.fullName);
  const contacts: Contact[] = [
    { field: 'email', ...linkContact(toLine(cv.email)) },
    { field: 'phone', ...linkContact(toLine(cv.phone)) },
    { field: 'location', text: toLine(cv.location), url: null },
  ];
  return {
    language,
    name,
    initials: cleanText(getInitials(name, language), new Set()),
    headline: toLine(cv.headline),
    contacts: contacts.filter(hasText),
    summary: toProse(cv.summary),
    experience: toEntries(
      cv.experience.map(item => ({
        title: toLine(item.role),
        subtitle: toList(item.organization, item.city),
        dates: formatDateRange(item, language),
        bullets: item.bullets.map(toLine).filter(Boolean),
      })),
    ),
    education: toEntries(
      cv.education.map(item => {
        const programme = toList(item.degree, item.field);
        const school = toLine(item.school);
        return {
          title: programme || school,
          subtitle: programme && school,
          dates: formatDateRange(item, language),
        };
      }),
    ),
    projects: toEntries(
      cv.projects.map(item => ({
        title: toLine(item.name),
        link: item.url ? toWebLink(item.url) : null,
        description: toProse(item.description),
      })),
    ),
    references: toEntries(
      cv.references.map(item => ({
        title: toLine(item.name),
        subtitle: toLine(item.position),
        link: linkContact(toLine(item.contact)),
      })),
    ),
    skills: cv.skills.map(item => ({ text: toLine(item.name), note: '' })).filter(hasText),
    languages: cv.languages
      .map(item => ({ text: toLine(item.language), note: labels.levels[item.level] }))
      .filter(hasText),
    links: cv.links
      .map(item => ({ label: labels.linkKinds[item.kind], ...toWebLink(item.url) }))
      .filter(hasText),
    unsupportedCharacters: [...unsupportedCharacters],
  };
}
