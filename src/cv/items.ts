import type { CvContent, LinkKind } from '../generated';
import type { ListSection, SectionEntry, SectionItem } from './sections';

const EMPTY_DATES = { isStartYearOnly: false, endMonth: null, isEndYearOnly: false };

const BLANK_VALUES: { [S in ListSection]: Omit<SectionItem<S>, 'id'> } = {
  experience: {
    role: '',
    organization: '',
    city: null,
    startMonth: '',
    ...EMPTY_DATES,
    isCurrent: false,
    bullets: [],
  },
  education: { school: '', degree: null, field: null, startMonth: null, ...EMPTY_DATES },
  skills: { name: '' },
  projects: { name: '', description: null, url: null },
  languages: { language: '', level: 'intermediate' },
  references: { name: '', position: null, contact: null },
  links: { kind: 'website', url: '' },
};

const LINK_HOSTS: [LinkKind, RegExp][] = [
  ['github', /^(\w+:\/\/)?(www\.)?github\.com(\/|$)/i],
  ['linkedin', /^(\w+:\/\/)?(\w+\.)?linkedin\.com(\/|$)/i],
  ['appstore', /^(\w+:\/\/)?(apps|itunes)\.apple\.com(\/|$)/i],
];

/** Pairs `item` with its section. The caller guarantees that `item` belongs to `section`. */
export function createEntry(section: ListSection, item: SectionItem): SectionEntry {
  return { section, item } as SectionEntry;
}

export function createBlankEntry(section: ListSection, id: string): SectionEntry {
  return createEntry(section, { id, ...BLANK_VALUES[section] });
}

export function getItems(cv: CvContent, section: ListSection): SectionItem[] {
  return cv[section];
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** `undefined` when the address is not that of a known service. */
export function detectLinkKind(url: string): LinkKind | undefined {
  return LINK_HOSTS.find(([, pattern]) => pattern.test(url.trim()))?.[0];
}
