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

function getSortMonth(item: SectionItem): string | null {
  return 'startMonth' in item ? (item.startMonth ?? item.endMonth) : null;
}

/** A dated item goes before the first older one, as CVs list them. Any other item goes last. */
function insertItem(items: SectionItem[], item: SectionItem): SectionItem[] {
  const month = getSortMonth(item);
  const index = items.findIndex(other => month !== null && (getSortMonth(other) ?? month) < month);
  return index === -1 ? [...items, item] : [...items.slice(0, index), item, ...items.slice(index)];
}

/** Replaces the item that has the same id, or inserts `item`. */
export function upsertItem(items: SectionItem[], item: SectionItem): SectionItem[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : insertItem(items, item);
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
