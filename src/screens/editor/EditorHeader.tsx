import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import {
  selectCanUndo,
  selectDraftCv,
  selectHasUnsavedChanges,
  selectIsSaving,
} from '../../store/draftSelectors';
import { draftUndone } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { RADIUS, SHADOW, SIZE, SPACING, useThemedStyles, type Colors } from '../../theme';
import { CvDetailsSheet } from './CvDetailsSheet';
import { useSaveDraft } from './useSaveDraft';

/** In a narrower window the buttons leave room for only a few large characters of the title. */
const MIN_WINDOW_WIDTH_FOR_LARGE_TITLE = 360;

export function EditorHeader() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const saveDraft = useSaveDraft();
  const title = useAppSelector(state => selectDraftCv(state).title);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isSaving = useAppSelector(selectIsSaving);
  const canUndo = useAppSelector(selectCanUndo);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTitleLarge = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_LARGE_TITLE;
  const statusLabel = t(isSaving ? 'editor.saving' : 'editor.unsaved');

  return (
    <View style={styles.row}>
      <BackButton />
      <Touchable
        aria-label={hasUnsavedChanges ? `${title}, ${statusLabel}` : title}
        accessibilityHint={t('editor.details')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <AppText
          role="heading"
          variant={isTitleLarge ? 'header' : 'secondaryStrong'}
          numberOfLines={isTitleLarge ? 1 : 2}
          style={styles.titleText}
        >
          {title}
        </AppText>
        <View style={[styles.dot, hasUnsavedChanges && styles.unsavedDot]} />
      </Touchable>
      <View style={styles.capsule}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          isDisabled={!canUndo}
          onPress={() => dispatch(draftUndone())}
        />
        <Button
          isCompact
          label={t('editor.save')}
          isDisabled={!hasUnsavedChanges || isSaving}
          onPress={saveDraft}
        />
      </View>
      <CvDetailsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { height: SIZE.headerButton, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: {
      flex: 1,
      height: SIZE.headerButton,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs + 2,
      paddingLeft: SPACING.xs,
    },
    titleText: { flexShrink: 1 },
    dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
    unsavedDot: { backgroundColor: colors.link },
    capsule: {
      flexDirection: 'row',
      padding: SPACING.xxs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.control,
    },
  });
}
