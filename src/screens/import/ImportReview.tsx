import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Underlay } from '../../components/Underlay';
import { createCandidates, type Candidate } from '../../cv/importCandidates';
import { createReview, createReviewOperations, fixCandidate } from '../../cv/importReview';
import { applyOperations } from '../../cv/operations';
import { LIST_SECTIONS } from '../../cv/sections';
import type { CvContent, ImportResult } from '../../generated';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { CandidateForm } from './CandidateForm';
import { ReviewSection } from './ReviewSection';

const SECTIONS = ['personal', 'summary', ...LIST_SECTIONS] as const;

interface ImportReviewProps {
  fileName: string;
  result: ImportResult;
  onApply: (cv: CvContent, appliedCount: number) => void;
  onClose: () => void;
}

export function ImportReview({ fileName, result, onApply, onClose }: ImportReviewProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const cv = useAppSelector(selectDraftCv);
  const [review, setReview] = useState(() =>
    createReview(createCandidates(result.operations, createUuid), cv),
  );
  const [openCandidate, setOpenCandidate] = useState<Candidate | null>(null);

  const checkedCount = review.checkedIds.size;
  const newCandidates = review.candidates.filter(({ id }) => !review.duplicates.has(id));
  const invalidCount = newCandidates.filter(({ errors }) => errors.length > 0).length;

  async function requestClose() {
    if (
      newCandidates.length === 0 ||
      (await confirmDiscard(t('pdfImport.review.discardMessage')))
    ) {
      onClose();
    }
  }

  useAndroidBack(true, requestClose);

  return (
    <View style={styles.fill}>
      <Underlay isCovered={openCandidate !== null}>
        <Screen
          header={
            <ScreenHeader
              title={t('pdfImport.review.title')}
              leading={<BackButton kind="close" onPress={requestClose} />}
            />
          }
          footer={
            <Button
              label={
                checkedCount > 0
                  ? t('pdfImport.review.apply', { count: checkedCount })
                  : t('pdfImport.review.nothingChecked')
              }
              isDisabled={checkedCount === 0}
              onPress={() =>
                onApply(
                  applyOperations(cv, createReviewOperations(review), createUuid),
                  checkedCount,
                )
              }
            />
          }
        >
          <ScreenScrollView>
            <AppText variant="callout" color="mutedText" style={styles.intro}>
              <Trans
                i18nKey="pdfImport.review.intro"
                components={{ file: <FileName name={fileName} /> }}
              />
            </AppText>
            {newCandidates.length === 0 && (
              <Banner
                tone="success"
                icon="checkmark-circle-outline"
                message={t('pdfImport.review.allPresent')}
              />
            )}
            {invalidCount > 0 && (
              <Banner
                tone="warning"
                icon="create-outline"
                message={t('pdfImport.review.marked', { count: invalidCount })}
              />
            )}
            {result.droppedValueCount > 0 && (
              <Banner
                icon="information-circle-outline"
                message={t('pdfImport.review.dropped', { count: result.droppedValueCount })}
              />
            )}
            {SECTIONS.map(section => (
              <ReviewSection
                key={section}
                section={section}
                review={review}
                onChange={setReview}
                onOpen={setOpenCandidate}
              />
            ))}
          </ScreenScrollView>
        </Screen>
      </Underlay>
      {openCandidate && (
        <CandidateForm
          candidate={openCandidate}
          onSubmit={correction => {
            setReview(fixCandidate(review, correction));
            setOpenCandidate(null);
          }}
          onClose={() => setOpenCandidate(null)}
        />
      )}
    </View>
  );
}

/** A component rather than a value of `Trans`, which would parse markup in the name. */
function FileName({ name }: { name: string }) {
  return <AppText variant="calloutStrong">{name}</AppText>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  intro: { paddingHorizontal: SPACING.xs },
});
