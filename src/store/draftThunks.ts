import { getItems, moveItem, upsertItem } from '../cv/items';
import type { ListSection, SectionEntry, SectionItem } from '../cv/sections';
import { selectDraftCv } from './draftSelectors';
import { draftEdited } from './draftSlice';
import type { AppThunk } from './types';

function editItems(
  section: ListSection,
  edit: (items: SectionItem[]) => SectionItem[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const items = getItems(selectDraftCv(getState()), section);
    dispatch(draftEdited({ cv: { [section]: edit(items) } }));
  };
}

export function putDraftItem({ section, item }: SectionEntry): AppThunk<void> {
  return editItems(section, items => upsertItem(items, item));
}

export function removeDraftItem(section: ListSection, itemId: string): AppThunk<void> {
  return editItems(section, items => items.filter(({ id }) => id !== itemId));
}

export function moveDraftItem(
  section: ListSection,
  fromIndex: number,
  toIndex: number,
): AppThunk<void> {
  return editItems(section, items => moveItem(items, fromIndex, toIndex));
}
