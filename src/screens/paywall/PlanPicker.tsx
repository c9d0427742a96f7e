import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../adapters/billing/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { createCardStyle } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { SpringTouchable } from '../../components/SpringTouchable';
import { useLanguage } from '../../hooks/useLanguage';
import { SPACING, useThemedStyles, type Colors } from '../../theme';
import { formatMonthlyEquivalent, formatPrice, getYearlySavingPercent } from './prices';

const CARD_MIN_HEIGHT = 94;
const CARD_BORDER_WIDTH = 2;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ plans, selectedPlan, isDisabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const savingPercent = getYearlySavingPercent(plans);

  function renderPlan(plan: Plan) {
    const isYearly = plan.period === 'yearly';
    const isSelected = plan === selectedPlan;
    const name = t(`paywall.plans.${plan.period}`);
    const price = formatPrice(plan, language);
    const detail = isYearly
      ? t('paywall.plans.monthlyEquivalent', { price: formatMonthlyEquivalent(plan, language) })
      : t('paywall.plans.cancelAnyTime');
    const saving =
      isYearly && savingPercent > 0 ? t('paywall.plans.saving', { percent: savingPercent }) : null;
    return (
      <SpringTouchable
        key={plan.period}
        role="radio"
        aria-label={[name, price, detail, saving].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(plan)}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={styles.nameRow}>
          <AppText variant="calloutStrong">{name}</AppText>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'strongBorder'}
          />
        </View>
        <AppText variant="header" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {detail}
        </AppText>
        {saving && (
          <View style={styles.saving}>
            <Badge label={saving} tone="success" />
          </View>
        )}
      </SpringTouchable>
    );
  }

  return (
    <Columns role="radiogroup" aria-label={t('paywall.plans.label')} style={styles.plans}>
      {plans.map(renderPlan)}
    </Columns>
  );
}

export function PlanPickerSkeleton() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Columns
      accessible
      role="progressbar"
      aria-label={t('paywall.plans.loading')}
      style={styles.plans}
    >
      {['yearly', 'monthly'].map(period => (
        <View key={period} style={[styles.card, styles.skeletonCard]}>
          <Skeleton width="45%" />
          <Skeleton width="65%" height={SPACING.lg} />
          <Skeleton width="80%" />
        </View>
      ))}
    </Columns>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    plans: { paddingTop: SPACING.sm },
    card: {
      ...createCardStyle(colors),
      flexGrow: 1,
      minHeight: CARD_MIN_HEIGHT,
      paddingHorizontal: SPACING.lg - CARD_BORDER_WIDTH,
      paddingVertical: SPACING.md,
      borderWidth: CARD_BORDER_WIDTH,
    },
    selectedCard: { borderColor: colors.primary },
    skeletonCard: { justifyContent: 'center', gap: SPACING.sm },
    nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    saving: { position: 'absolute', top: -SPACING.md, left: SPACING.md },
  });
}
