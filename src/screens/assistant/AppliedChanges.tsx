import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/DialogProvider';
import { diffCvs } from '../../cv/diff';
import type { CvContent } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { selectPendingTurnId } from '../../store/assistantSlice';
import { selectIsStepUndone } from '../../store/assistantThunks';
import { selectLaterStepCount } from '../../store/draftSelectors';
import { draftUndone } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { ChangeCard } from './ChangeCard';

interface AppliedChangesProps {
  stepId: string;
  before: CvContent;
  after: CvContent;
}

/** The diff of one applied turn, and its undo chip. */
export function AppliedChanges({ stepId, before, after }: AppliedChangesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const laterStepCount = useAppSelector(state => selectLaterStepCount(state, stepId));
  const isUndone = useAppSelector(state => selectIsStepUndone(state, stepId));
  // A pending reply may build on this change, and would alter the count that the dialog gives.
  const isReplyPending = useAppSelector(selectPendingTurnId) !== null;
  const groups = useMemo(() => diffCvs(before, after, language), [before, after, language]);

  async function undoTurn() {
    const isConfirmed =
      !laterStepCount ||
      (await confirm({
        title: t('assistant.undo.title'),
        message: t('assistant.undo.message', { count: laterStepCount }),
        confirmLabel: t('assistant.undo.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      dispatch(draftUndone(stepId));
    }
  }

  return (
    <View style={styles.changes}>
      {groups.map(group => (
        <ChangeCard key={`${group.section}-${group.status}`} group={group} isUndone={isUndone} />
      ))}
      <Chip
        icon={isUndone ? 'checkmark' : 'arrow-undo-outline'}
        label={t(isUndone ? 'assistant.undo.done' : 'common.undo')}
        disabled={laterStepCount === null || isReplyPending}
        onPress={undoTurn}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm },
  chip: { alignSelf: 'flex-start' },
});
