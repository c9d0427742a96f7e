import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/ToastProvider';
import { createBlankEntry, createEntry, getItems } from '../../cv/items';
import type { ScreenProps } from '../../navigation/types';
import { selectDraftCv } from '../../store/draftSelectors';
import { draftEdited } from '../../store/draftSlice';
import { putDraftItem, removeDraftItem } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AddSkillsForm } from './AddSkillsForm';
import { EntryForm } from './EntryForm';

export function EntryFormScreen({ navigation, route }: ScreenProps<'EntryForm'>) {
  const { section, itemId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const cv = useAppSelector(selectDraftCv);
  const [entry] = useState(() => {
    const item = getItems(cv, section).find(({ id }) => id === itemId);
    return item ? createEntry(section, item) : createBlankEntry(section, createUuid());
  });

  /** A second tap while the screen slides away must not edit the draft again. */
  function editAndClose(editDraft: () => void) {
    if (navigation.isFocused()) {
      editDraft();
      navigation.goBack();
    }
  }

  function addSkills(names: string[]) {
    const skills = [...cv.skills, ...names.map(name => ({ id: createUuid(), name }))];
    dispatch(draftEdited({ cv: { skills } }));
  }

  function deleteItem() {
    dispatch(removeDraftItem(section, entry.item.id));
    showToast({ message: t('entry.deleted') });
  }

  if (section === 'skills' && itemId === undefined) {
    return (
      <AddSkillsForm
        skills={cv.skills}
        onSubmit={names => editAndClose(() => addSkills(names))}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <EntryForm
      entry={entry}
      onSubmit={submitted => editAndClose(() => dispatch(putDraftItem(submitted)))}
      onClose={navigation.goBack}
      onDelete={itemId === undefined ? undefined : () => editAndClose(deleteItem)}
    />
  );
}
