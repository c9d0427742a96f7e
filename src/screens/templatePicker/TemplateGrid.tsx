import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../components/Banner';
import { useContentStyle } from '../../components/ScreenScrollView';
import { addSampleContent, isNearlyEmpty } from '../../cv/sampleContent';
import { TEMPLATE_IDS } from '../../cv/templates';
import type { CvContent, TemplateId } from '../../generated';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';
import { usePhotoUri } from '../../store/usePhotoUri';
import { SPACING } from '../../theme';
import { COLUMN_GAP, getCellWidth } from './gridLayout';
import { TemplateCell } from './TemplateCell';
import { useDrawnTemplateIds } from './useDrawnTemplateIds';

/** Each thumbnail has its own template, so a change of the draft's template redraws none. */
function isSameContent(first: CvContent, second: CvContent): boolean {
  return shallowEqual({ ...first, templateId: null }, { ...second, templateId: null });
}

interface TemplateGridProps {
  /** Must keep its identity: a new array scrolls the grid to the top. */
  listedIds: TemplateId[];
  selectedId: TemplateId;
  onSelect: (templateId: TemplateId) => void;
}

export function TemplateGrid({ listedIds, selectedId, onSelect }: TemplateGridProps) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const cellWidth = getCellWidth(useWindowDimensions().width - insets.left - insets.right);
  const draftCv = useAppSelector(selectDraftCv, isSameContent);
  const photoUri = usePhotoUri(draftCv.photoKey);
  const hasSampleContent = isNearlyEmpty(draftCv);
  const cv = useMemo(
    () => (hasSampleContent ? addSampleContent(draftCv) : draftCv),
    [draftCv, hasSampleContent],
  );
  const drawnIds = useDrawnTemplateIds(listedIds, selectedId);

  const scrollRef = useRef<ScrollView>(null);
  // The notice about sample text must be seen, so the grid then opens at its top.
  const [initialId] = useState(hasSampleContent ? null : selectedId);
  const hasScrolled = useRef(false);

  const scrollToInitialCell = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }, []);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [listedIds]);

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[contentStyle, styles.content]}>
      {hasSampleContent && (
        <Banner icon="information-circle-outline" message={t('templatePicker.sampleContent')} />
      )}
      <View role="radiogroup" aria-label={t('templatePicker.title')} style={styles.grid}>
        {TEMPLATE_IDS.map(templateId => (
          <TemplateCell
            key={templateId}
            templateId={templateId}
            cv={cv}
            photoUri={photoUri}
            width={cellWidth}
            isSelected={templateId === selectedId}
            isHidden={!listedIds.includes(templateId)}
            isDrawn={drawnIds.includes(templateId)}
            onSelect={onSelect}
            onLayout={templateId === initialId ? scrollToInitialCell : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.lg + SPACING.xs, paddingBottom: SPACING.xl },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: SPACING.xl },
});
