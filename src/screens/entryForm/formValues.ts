import { nanoid } from '@reduxjs/toolkit';
import { createEntry } from '../../cv/items';
import { normalizeEntry } from '../../cv/normalization';
import { splitBullets } from '../../cv/pastedLists';
import type { ListSection, SectionEntry, SectionItem } from '../../cv/sections';

/** A bullet with an identity, which dragging needs. */
export interface Highlight {
  id: string;
  text: string;
}

export interface EntryFormValues {
  item: SectionItem;
  /** Stands in for `item.bullets` while an experience is edited. */
  highlights: Highlight[];
}

export function createHighlight(text: string): Highlight {
  return { id: nanoid(), text };
}

export function toFormValues({ item }: SectionEntry): EntryFormValues {
  return { item, highlights: 'bullets' in item ? item.bullets.map(createHighlight) : [] };
}

export function toEntry(section: ListSection, { item, highlights }: EntryFormValues): SectionEntry {
  const bullets = highlights.flatMap(({ text }) => splitBullets(text));
  return normalizeEntry(createEntry(section, 'bullets' in item ? { ...item, bullets } : item));
}
