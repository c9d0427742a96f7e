import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Group } from '../../components/Group';
import { Touchable } from '../../components/Touchable';
import { describeEntry } from '../../cv/entryText';
import type { Candidate, ItemCandidate } from '../../cv/importCandidates';
import {
  checkCandidates,
  getNewCandidates,
  getSectionCandidates,
  hasRoomFor,
  uncheckCandidates,
  type Review,
} from '../../cv/importReview';
import type { Section } from '../../cv/sections';
import { LIMITS } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { useServices } from '../../hooks/useServices';
import { SIZE, SPACING, TYPOGRAPHY } from '../../theme';
import { CandidateRow } from './CandidateRow';

const BULK_BUTTON_PADDING = (SIZE.touchTarget - TYPOGRAPHY.secondaryStrong.lineHeight) / 2;

interface ReviewSectionProps {
  section: Section;
  review: Review;
  onChange: (review: Review) => void;
  onOpen: (candidate: Candidate) => void;
}

function isChip(candidate: Candidate): candidate is ItemCandidate {
  return candidate.section === 'skills' && candidate.errors.length === 0;
}

export function ReviewSection({ section, review, onChange, onOpen }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const language = useLanguage();
  const label = useSectionLabel()(section);
  const candidates = getSectionCandidates(review, section);
  if (candidates.length === 0) {
    return null;
  }

  const newCandidates = getNewCandidates(review, candidates);
  const firstUnchecked = newCandidates.find(candidate => !isChecked(candidate));
  const isFull = firstUnchecked !== undefined && !hasRoomFor(review, firstUnchecked);
  const canSelectMore = firstUnchecked !== undefined && !isFull;
  const bulkLabel = t(canSelectMore ? 'pdfImport.review.selectAll' : 'pdfImport.review.clearAll');
  const chips = candidates.filter(isChip);
  const duplicateChipCount = chips.filter(
    chip => review.duplicates.has(chip.id) && !isChecked(chip),
  ).length;

  function isChecked({ id }: Candidate) {
    return review.checkedIds.has(id);
  }

  function toggleCandidate(candidate: Candidate) {
    haptics.playEffect(hasRoomFor(review, candidate) ? 'selection' : 'error');
    onChange((isChecked(candidate) ? uncheckCandidates : checkCandidates)(review, [candidate]));
  }

  function toggleAll() {
    haptics.playEffect('selection');
    onChange(
      canSelectMore
        ? checkCandidates(review, newCandidates)
        : uncheckCandidates(review, candidates),
    );
  }

  const bulkButton = candidates.length > 1 && (canSelectMore || candidates.some(isChecked)) && (
    <Touchable aria-label={`${bulkLabel}: ${label}`} onPress={toggleAll} style={styles.bulkButton}>
      <AppText variant="secondaryStrong" color="mutedText">
        {bulkLabel}
      </AppText>
    </Touchable>
  );

  return (
    <Group caption={label} accessory={bulkButton}>
      <DividedCard>
        {chips.length > 0 && (
          <View style={styles.chips}>
            {chips.map(chip => (
              <Chip
                key={chip.id}
                role="checkbox"
                aria-checked={isChecked(chip)}
                label={describeEntry(chip.entry, language).title}
                icon={isChecked(chip) ? 'checkmark-circle' : 'ellipse-outline'}
                onPress={() => toggleCandidate(chip)}
              />
            ))}
          </View>
        )}
        {candidates
          .filter(candidate => !isChip(candidate))
          .map(candidate => (
            <CandidateRow
              key={candidate.id}
              candidate={candidate}
              review={review}
              onPress={() =>
                candidate.errors.length > 0 ? onOpen(candidate) : toggleCandidate(candidate)
              }
            />
          ))}
      </DividedCard>
      {duplicateChipCount > 0 && (
        <AppText variant="secondary" color="mutedText" style={styles.footnote}>
          {t('pdfImport.review.duplicateSkills', { count: duplicateChipCount })}
        </AppText>
      )}
      {isFull && 'entry' in firstUnchecked && (
        <AppText variant="secondary" color="danger" style={styles.footnote}>
          {t('pdfImport.review.sectionFull', {
            limit: LIMITS.itemCount[firstUnchecked.entry.section],
          })}
        </AppText>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes only the caption's height.
  bulkButton: { marginVertical: -BULK_BUTTON_PADDING, paddingVertical: BULK_BUTTON_PADDING },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.xs },
});
