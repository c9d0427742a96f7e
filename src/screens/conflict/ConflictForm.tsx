import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import type { CvConflict } from '../../store/cvSelectors';
import { resolveConflict, type ConflictChoice } from '../../store/cvThunks';
import { selectHasUnsavedChanges } from '../../store/draftSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { usePartLabel } from './usePartLabel';
import { VersionTile } from './VersionTile';

interface ConflictFormProps {
  conflict: CvConflict;
  onPostpone: () => void;
}

export function ConflictForm({ conflict, onPostpone }: ConflictFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getPartLabel = usePartLabel();
  const { cvId, kind, mine, theirs, changedSections } = conflict;
  const hasUnsavedEdits = useAppSelector(
    state => state.draft?.cvId === cvId && selectHasUnsavedChanges(state),
  );
  const [status, setStatus] = useState<'undecided' | 'decided' | 'storageFailed'>('undecided');
  const partLabels = changedSections.map(getPartLabel);
  const isDeletedHere = kind === 'editedBeforeDeletion';
  // The choice that keeps the CV is the primary button, whichever side it is on.
  const choices: ConflictChoice[] = isDeletedHere ? ['theirs', 'mine'] : ['mine', 'theirs'];

  async function submitChoice(choice: ConflictChoice) {
    setStatus('decided');
    if ((await dispatch(resolveConflict(cvId, choice))) === 'storageFailed') {
      setStatus('storageFailed');
    }
  }

  return (
    <>
      <AppText variant="callout" color="mutedText" style={styles.inset}>
        {t(`conflict.${kind}.message`, { title: mine.cv.title })}
      </AppText>
      <Columns>
        <VersionTile
          label={t('conflict.thisPhone')}
          cv={isDeletedHere ? null : mine.cv}
          changedAt={mine.editedAt}
        />
        <VersionTile
          label={t('conflict.otherPhone')}
          cv={theirs?.cv ?? null}
          changedAt={theirs?.editedAt}
        />
      </Columns>
      {partLabels.length > 0 && (
        <View
          accessible
          role="group"
          aria-label={`${t('conflict.differences')}: ${partLabels.join(', ')}`}
          style={[styles.differences, styles.inset]}
        >
          <AppText variant="secondaryStrong" color="mutedText">
            {t('conflict.differences')}
          </AppText>
          {partLabels.map(label => (
            <Badge key={label} tone="warning" label={label} />
          ))}
        </View>
      )}
      {hasUnsavedEdits && (
        <Banner
          icon="create-outline"
          tone="warning"
          message={t('conflict.unsavedEdits', { choice: t(`conflict.${kind}.theirs`) })}
        />
      )}
      {status === 'storageFailed' && (
        <Banner icon="alert-circle-outline" tone="danger" message={t('cvList.storageFailed')} />
      )}
      <View style={styles.actions}>
        {choices.map((choice, index) => (
          <Button
            key={choice}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t(`conflict.${kind}.${choice}`)}
            isDisabled={status === 'decided'}
            onPress={() => submitChoice(choice)}
          />
        ))}
        <Button variant="plain" label={t('conflict.later')} onPress={onPostpone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  differences: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
  actions: { gap: SPACING.sm },
});
