import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { LIMITS } from '../../generated';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';
import { DraftField } from './DraftField';
import { SectionCard } from './SectionCard';
import { SectionIcon } from './SectionIcon';

/** More than one line of the collapsed card can show. */
const EXCERPT_LENGTH = 120;

export function SummaryCard({ isFocusRequested }: { isFocusRequested: boolean }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const excerpt = useAppSelector(state =>
    selectDraftCv(state).summary?.slice(0, EXCERPT_LENGTH).trim(),
  );
  return (
    <SectionCard
      label={t('common.fields.summary')}
      subtitle={excerpt || t('editor.hints.summary')}
      expandedSubtitle={t('editor.hints.summary')}
      leading={<SectionIcon name="reader-outline" />}
      isExpansionRequested={isFocusRequested}
    >
      <DraftField
        field="summary"
        inputRef={inputRef}
        isFocusRequested={isFocusRequested}
        isLabelHidden
        multiline
        placeholder={t('editor.placeholders.summary')}
        maxCharacterCount={LIMITS.textLength.summary}
        style={styles.input}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112 },
});
