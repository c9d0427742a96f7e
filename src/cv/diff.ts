import type { CvContent, Language } from '../generated';
import { describeEntry, joinParts } from './entryText';
import { createEntry, getItems } from './items';
import {
  LIST_SECTIONS,
  PERSONAL_FIELDS,
  type ListSection,
  type PersonalField,
  type Section,
  type SectionEntry,
} from './sections';

const CHANGE_STATUSES = ['added', 'changed', 'removed'] as const;

export type ChangeStatus = (typeof CHANGE_STATUSES)[number];

export interface DiffLine {
  kind: 'title' | 'detail' | 'paragraph' | 'bullet';
  /** At most one is null. They are equal in a line that only names the changed item. */
  before: string | null;
  after: string | null;
}

/** The change to one item or one field. */
export interface Change {
  id: string;
  status: ChangeStatus;
  field?: PersonalField;
  lines: DiffLine[];
}

export interface ChangeGroup {
  section: Section;
  status: ChangeStatus;
  changes: Change[];
}

function getStatus(before: unknown, after: unknown): ChangeStatus {
  return !before ? 'added' : !after ? 'removed' : 'changed';
}

function diffText(
  kind: DiffLine['kind'],
  before?: string | null,
  after?: string | null,
): DiffLine[] {
  return before || after ? [{ kind, before: before || null, after: after || null }] : [];
}

/** Everything that an item says, including what its row in the Editor leaves out. */
function getEntryTexts(entry: SectionEntry, language: Language) {
  const { title, subtitle } = describeEntry(entry, language);
  const texts = { title, detail: subtitle, paragraph: '', bullets: [] as string[] };
  switch (entry.section) {
    case 'experience':
      return {
        ...texts,
        detail: joinParts(subtitle, entry.item.city),
        bullets: entry.item.bullets,
      };
    case 'projects':
      return {
        ...texts,
        detail: entry.item.url ? subtitle : '',
        paragraph: entry.item.description ?? '',
      };
    default:
      return texts;
  }
}

/** Lists the removed bullets, then the added ones. When only the order differs, lists them all. */
function diffBullets(before: string[] = [], after: string[] = []): DiffLine[] {
  const lines = [
    ...before.filter(text => !after.includes(text)).flatMap(text => diffText('bullet', text, null)),
    ...after.filter(text => !before.includes(text)).flatMap(text => diffText('bullet', null, text)),
  ];
  const isReordered = lines.length === 0 && before.join() !== after.join();
  return isReordered ? after.flatMap(text => diffText('bullet', text, text)) : lines;
}

function diffItems(
  section: ListSection,
  beforeCv: CvContent,
  afterCv: CvContent,
  language: Language,
): Change[] {
  const itemLists = [getItems(beforeCv, section), getItems(afterCv, section)];
  return [...new Set(itemLists.flat().map(item => item.id))].flatMap(id => {
    const [beforeItem, afterItem] = itemLists.map(items => items.find(item => item.id === id));
    if (beforeItem === afterItem) {
      return [];
    }
    const [before, after] = [beforeItem, afterItem].map(
      item => item && getEntryTexts(createEntry(section, item), language),
    );
    const lines = [
      ...diffText('title', before?.title, after?.title),
      ...diffText('detail', before?.detail, after?.detail),
      ...diffText('paragraph', before?.paragraph, after?.paragraph).filter(
        line => line.before !== line.after,
      ),
      ...diffBullets(before?.bullets, after?.bullets),
    ];
    return { id, status: getStatus(before, after), lines };
  });
}

function diffField(id: string, before: string | null, after: string | null): Change[] {
  return before === after
    ? []
    : [{ id, status: getStatus(before, after), lines: diffText('paragraph', before, after) }];
}

function groupChanges(section: Section, changes: Change[]): ChangeGroup[] {
  return CHANGE_STATUSES.map(status => ({
    section,
    status,
    changes: changes.filter(change => change.status === status),
  })).filter(group => group.changes.length > 0);
}

/** Compares items by reference, so `after` must derive from `before`. Dates are in `language`. */
export function diffCvs(before: CvContent, after: CvContent, language: Language): ChangeGroup[] {
  const personalChanges = PERSONAL_FIELDS.flatMap(field =>
    diffField(field, before[field], after[field]).map(change => ({ ...change, field })),
  );
  return [
    ...groupChanges('personal', personalChanges),
    ...groupChanges('summary', diffField('summary', before.summary, after.summary)),
    ...LIST_SECTIONS.flatMap(section =>
      groupChanges(section, diffItems(section, before, after, language)),
    ),
  ];
}
