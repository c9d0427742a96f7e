import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { TEMPLATE_IDS } from '../../cv/templates';
import { FREE_TEMPLATE_IDS } from '../../cv/templateTiers';
import type { Account } from '../../generated';
import { MAX_FONT_SCALE, SPACING, useIsTextLarge } from '../../theme';

const VALUE_COLUMN_WIDTH = { free: 64, pro: 44 };

interface PlanComparisonProps {
  allowances: Account['allowances'];
  isCompact: boolean;
}

export function PlanComparison({ allowances: { free, pro }, isCompact }: PlanComparisonProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.row, isCompact && styles.compactRow, isTextLarge && styles.wrappedRow];
  const rows = [
    {
      feature: t('paywall.comparison.templates'),
      free: FREE_TEMPLATE_IDS.length,
      pro: TEMPLATE_IDS.length,
    },
    { feature: t('paywall.comparison.assistant'), free: free.assistant, pro: pro.assistant },
    { feature: t('paywall.comparison.import'), free: free.import, pro: pro.import },
  ];
  return (
    <DividedCard>
      <View aria-hidden style={rowStyle}>
        <Values free={t('paywall.comparison.free')} pro={t('common.pro')} variant="secondary" />
      </View>
      {rows.map(row => (
        <View
          key={row.feature}
          accessible
          role="group"
          aria-label={t('paywall.comparison.rowLabel', row)}
          style={rowStyle}
        >
          <AppText
            variant={isCompact ? 'secondary' : 'callout'}
            style={isTextLarge ? styles.fullWidthFeature : styles.feature}
          >
            {row.feature}
          </AppText>
          <Values free={row.free} pro={row.pro} variant={isCompact ? 'callout' : 'body'} />
        </View>
      ))}
    </DividedCard>
  );
}

interface ValuesProps {
  free: string | number;
  pro: string | number;
  variant: 'secondary' | 'callout' | 'body';
}

function Values({ free, pro, variant }: ValuesProps) {
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE.bar } as const;
  return (
    <>
      <AppText variant={variant} color="mutedText" style={styles.freeValue} {...textProps}>
        {free}
      </AppText>
      <AppText variant={`${variant}Strong`} style={styles.proValue} {...textProps}>
        {pro}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  compactRow: { paddingVertical: SPACING.xs + SPACING.xxs },
  wrappedRow: { flexWrap: 'wrap' },
  feature: { flex: 1 },
  fullWidthFeature: { width: '100%' },
  // Only the heading fills this column, so a feature's name can extend into it.
  freeValue: { width: VALUE_COLUMN_WIDTH.free, marginLeft: -SPACING.lg },
  proValue: { width: VALUE_COLUMN_WIDTH.pro },
});
