import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PageThumbnail } from '../../components/PageThumbnail';
import { ProBadge } from '../../components/ProBadge';
import { SpringTouchable } from '../../components/SpringTouchable';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import type { CvContent, TemplateId } from '../../generated';
import { PAGE_ASPECT_RATIO } from '../../pdf/layout/page';
import {
  FADE_DURATION_MS,
  RADIUS,
  SHADOW,
  SPACING,
  useThemedStyles,
  type Colors,
} from '../../theme';

const RING = { width: 2.5, offset: 5 };
const CAPTION_MIN_HEIGHT = 24;
const CHECK_SIZE = 32;

interface TemplateCellProps {
  templateId: TemplateId;
  cv: CvContent;
  photoUri: string | null;
  width: number;
  isSelected: boolean;
  /** A cell that the filter excludes stays mounted, so that its page is not laid out again. */
  isHidden: boolean;
  isDrawn: boolean;
  onSelect: (templateId: TemplateId) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export const TemplateCell = memo(function TemplateCellContent({
  templateId,
  cv,
  photoUri,
  width,
  isSelected,
  isHidden,
  isDrawn,
  onSelect,
  onLayout,
}: TemplateCellProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const templateCv = useMemo(() => ({ ...cv, templateId }), [cv, templateId]);
  const { name, isPremium } = TEMPLATE_CATALOG[templateId];
  return (
    <SpringTouchable
      role="radio"
      aria-label={isPremium ? `${name}, ${t('common.pro')}` : name}
      aria-checked={isSelected}
      accessibilityHint={t(`templatePicker.descriptions.${templateId}`)}
      onPress={() => onSelect(templateId)}
      onLayout={onLayout}
      style={[styles.cell, { width }, isHidden && styles.hidden]}
    >
      <View style={[styles.paper, { height: width / PAGE_ASPECT_RATIO }]}>
        {isDrawn && (
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.thumbnail}>
            <PageThumbnail cv={templateCv} photoUri={photoUri} width={width} detail="text" />
          </Animated.View>
        )}
        {isSelected && (
          <View style={styles.ring}>
            <View style={styles.check}>
              <Icon name="checkmark" size="medium" color="onPrimary" />
            </View>
          </View>
        )}
      </View>
      <View>
        <View style={styles.caption}>
          <AppText variant="calloutStrong">{name}</AppText>
          {isPremium && <ProBadge />}
        </View>
        <AppText variant="caption" color="mutedText">
          {t(`templatePicker.descriptions.${templateId}`)}
        </AppText>
      </View>
    </SpringTouchable>
  );
});

function createStyles(colors: Colors) {
  return StyleSheet.create({
    cell: { gap: SPACING.md },
    hidden: { display: 'none' },
    paper: { borderRadius: RADIUS.page, backgroundColor: colors.paper, boxShadow: SHADOW.page },
    // Clipping is on a view of its own, because the ring extends beyond the page.
    thumbnail: { overflow: 'hidden', borderRadius: RADIUS.page },
    ring: {
      position: 'absolute',
      inset: -RING.offset,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      borderRadius: RADIUS.page + RING.offset,
      borderWidth: RING.width,
      borderColor: colors.primary,
    },
    check: {
      width: CHECK_SIZE,
      height: CHECK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      margin: -SPACING.sm,
      borderRadius: RADIUS.pill,
      borderWidth: RING.width,
      borderColor: colors.canvas,
      backgroundColor: colors.primary,
    },
    caption: {
      minHeight: CAPTION_MIN_HEIGHT,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
}
