import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailText } from '../../components/DetailText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Candidate } from '../../cv/importCandidates';
import type { Review } from '../../cv/importReview';
import { useLanguage } from '../../hooks/useLanguage';
import { SIZE, SPACING, useIsTextLarge } from '../../theme';
import { describeCandidate } from './candidateText';

const LINE_COUNT = { long: 5, short: 2 };

interface CandidateRowProps {
  candidate: Candidate;
  review: Review;
  onPress: () => void;
}

/** A checkbox, or a button that opens the form when the candidate needs a fix. */
export function CandidateRow({ candidate, review, onPress }: CandidateRowProps) {
  const { t } = useTranslation();
  const { title, subtitle, note, isNoteError } = describeCandidate(
    candidate,
    review,
    t,
    useLanguage(),
  );
  const isChecked = review.checkedIds.has(candidate.id);
  const hasErrors = candidate.errors.length > 0;
  const isSummary = candidate.section === 'summary';
  const lineCount = useIsTextLarge() ? LINE_COUNT.long : LINE_COUNT.short;
  return (
    <Touchable
      role={hasErrors ? 'button' : 'checkbox'}
      aria-checked={hasErrors ? undefined : isChecked}
      aria-label={[title, subtitle, note].filter(Boolean).join(', ')}
      accessibilityHint={hasErrors ? t('pdfImport.review.fixHint') : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size="large"
        color={isChecked ? 'primary' : 'mutedText'}
      />
      <View style={styles.text}>
        <AppText
          variant={isSummary ? 'callout' : 'body'}
          numberOfLines={isSummary ? LINE_COUNT.long : lineCount}
        >
          {title}
        </AppText>
        {subtitle !== '' && <DetailText text={subtitle} numberOfLines={lineCount} />}
        {note !== '' && (
          <AppText variant="secondary" color={isNoteError ? 'danger' : 'mutedText'}>
            {note}
          </AppText>
        )}
      </View>
      {hasErrors && <Icon name="chevron-forward" size="medium" color="mutedText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
});
