import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING, TYPOGRAPHY, useThemedStyles, type Colors } from '../../theme';

const BAR_HEIGHT = 6;

interface AllowanceMeterProps {
  label: string;
  usedCount: number;
  limit: number;
}

/** Shows what is left of a daily allowance. */
export function AllowanceMeter({ label, usedCount, limit }: AllowanceMeterProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  // `usedCount` exceeds `limit` on the day that a subscription ends.
  const remaining = Math.max(0, limit - usedCount);
  const remainingText = t('settings.plan.remaining', { remaining, limit });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={remaining}
      aria-valuetext={remainingText}
      style={styles.meter}
    >
      <View style={styles.labels}>
        <AppText variant="callout">{label}</AppText>
        <AppText variant="secondary" color={remaining === 0 ? 'warning' : 'mutedText'}>
          {remainingText}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remaining) / limit}%` }]} />
      </View>
    </View>
  );
}

export function AllowanceMeterSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.meter}>
      <View style={styles.skeletonLabels}>
        <Skeleton width="40%" />
        <Skeleton width="20%" />
      </View>
      <Skeleton width="100%" height={BAR_HEIGHT} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    meter: { gap: SPACING.xs + SPACING.xxs },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    skeletonLabels: {
      height: TYPOGRAPHY.callout.lineHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.track },
    fill: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  });
}
