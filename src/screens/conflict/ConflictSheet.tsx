import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { conflictsPostponed, selectPostponedCvIds } from '../../store/conflictSheetSlice';
import { selectConflict, selectConflictIds, type CvConflict } from '../../store/cvSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { ConflictForm } from './ConflictForm';

function selectNextConflict(state: RootState): CvConflict | null {
  const postponedCvIds = selectPostponedCvIds(state);
  const cvId = selectConflictIds(state).find(id => !postponedCvIds.includes(id));
  return cvId === undefined ? null : selectConflict(state, cvId);
}

/** Opens over any screen for each conflict that the user has not put off. */
export function ConflictSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const conflictIds = useAppSelector(selectConflictIds);
  const nextConflict = useAppSelector(selectNextConflict);
  // Stays until the sheet has closed, so that a double tap cannot answer the next conflict too.
  const [shownConflict, setShownConflict] = useState<CvConflict | null>(null);
  const isOpen =
    nextConflict !== null && nextConflict.cvId === (shownConflict ?? nextConflict).cvId;
  if (isOpen && shownConflict !== nextConflict) {
    setShownConflict(nextConflict);
  }

  function postponeAll() {
    dispatch(conflictsPostponed(conflictIds));
  }

  return (
    shownConflict && (
      <Sheet
        key={shownConflict.cvId}
        title={t(`conflict.${shownConflict.kind}.title`)}
        isOpen={isOpen}
        onClose={postponeAll}
        onClosed={() => setShownConflict(null)}
      >
        <ConflictForm conflict={shownConflict} onPostpone={postponeAll} />
      </Sheet>
    )
  );
}
