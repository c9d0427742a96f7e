import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CvMiniature } from '../../components/CvMiniature';
import { Icon } from '../../components/Icon';
import type { CvContent } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { formatShortDate, formatTime, getRelativeDay } from '../../i18n/dateFormat';
import { PAGE_ASPECT_RATIO } from '../../pdf/layout/page';
import { RADIUS, SPACING, useIsTextLarge, useThemedStyles, type Colors } from '../../theme';

const PAGE_WIDTH = 52;

interface VersionTileProps {
  label: string;
  /** `null` when this side deleted the CV. */
  cv: CvContent | null;
  /** Unknown for a deletion on another phone. */
  changedAt: string | undefined;
}

export function VersionTile({ label, cv, changedAt }: VersionTileProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const language = useLanguage();
  const nowMs = useNow();
  const isTextLarge = useIsTextLarge();
  const time =
    changedAt &&
    t(`conflict.changedAt.${getRelativeDay(changedAt, nowMs)}`, {
      date: formatShortDate(changedAt, language, nowMs),
      time: formatTime(changedAt, language),
    });
  const details = [cv === null && t('conflict.deleted'), time].filter(Boolean);
  return (
    <View accessible role="group" aria-label={[label, ...details].join(', ')} style={styles.tile}>
      {!isTextLarge && cv !== null && <CvMiniature cv={cv} width={PAGE_WIDTH} />}
      {!isTextLarge && cv === null && (
        <View style={styles.deletedPage}>
          <Icon name="trash-outline" color="mutedText" />
        </View>
      )}
      <View>
        <AppText variant="calloutStrong" align="center">
          {label}
        </AppText>
        <AppText variant="secondary" color="mutedText" align="center">
          {details.join('\n')}
        </AppText>
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.mutedSurface,
    },
    deletedPage: {
      width: PAGE_WIDTH,
      aspectRatio: PAGE_ASPECT_RATIO,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.page,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.strongBorder,
    },
  });
}
