import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Plan } from '../../adapters/billing/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { PaywallReason } from '../../navigation/types';
import { selectAccount } from '../../store/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { SPACING, useIsTextLarge } from '../../theme';
import { CheckoutBar } from './CheckoutBar';
import { MAX_FAN_HEIGHT, PaywallFan } from './PaywallFan';
import { PaywallLayout } from './PaywallLayout';
import { PlanComparison } from './PlanComparison';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { useCheckout } from './useCheckout';
import type { PlanOffer } from './usePlans';
import { useReasonText } from './useReasonText';

/** Below this usable height the text is smaller and the plans come first, where no banner hides them. */
const COMPACT_HEIGHT = 680;
/** What everything but the illustration needs at the default text size. */
const RESERVED_HEIGHT = { compact: 490, regular: 590 };
/** Held while the plans load, so that nothing moves when they arrive. */
const PLANS_MIN_HEIGHT = 126;
const MIN_FAN_HEIGHT = 56;

interface OfferViewProps {
  reason: PaywallReason;
  offer: PlanOffer;
  onChooseFreeTemplate: () => void;
}

export function OfferView({ reason, offer, onChooseFreeTemplate }: OfferViewProps) {
  const { t } = useTranslation();
  const { title, message } = useReasonText(reason);
  const allowances = useAppSelector(state => selectAccount(state)?.allowances);
  const isOnline = useAppSelector(selectIsOnline);
  const checkout = useCheckout();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const plan = chosenPlan ?? offer.plans.at(0);

  const usableHeight = useWindowDimensions().height - useSafeAreaInsets().top - useBottomInset();
  const isTextLarge = useIsTextLarge();
  const isCompact = usableHeight < COMPACT_HEIGHT || isTextLarge;
  const remainingHeight = isTextLarge
    ? 0
    : usableHeight - RESERVED_HEIGHT[isCompact ? 'compact' : 'regular'];
  const comparison = allowances && <PlanComparison allowances={allowances} isCompact={isCompact} />;

  return (
    <PaywallLayout
      footer={
        <CheckoutBar
          plan={plan}
          checkout={checkout}
          onChooseFreeTemplate={reason === 'template' ? onChooseFreeTemplate : undefined}
        />
      }
    >
      <PaywallFan
        tier="pro"
        height={Math.min(Math.max(remainingHeight, MIN_FAN_HEIGHT), MAX_FAN_HEIGHT)}
      />
      <View style={styles.heading}>
        <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'} align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'callout' : 'body'} color="mutedText" align="center">
          {message}
        </AppText>
      </View>
      {!isCompact && comparison}
      <View style={[styles.plans, offer.status === 'failed' && styles.failedPlans]}>
        {offer.status === 'loading' && <PlanPickerSkeleton />}
        {offer.status === 'failed' && isOnline && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={t('paywall.plansFailed')}
            action={{ label: t('common.retry'), onPress: offer.reloadPlans }}
          />
        )}
        {plan && (
          <>
            <PlanPicker
              plans={offer.plans}
              selectedPlan={plan}
              isDisabled={checkout.pendingAction !== null || checkout.outcome === 'unconfirmed'}
              onSelect={setChosenPlan}
            />
            <AppText variant="caption" color="mutedText" align="center">
              {t(`paywall.renewalTerms.${plan.period}`)}
            </AppText>
          </>
        )}
      </View>
      {isCompact && comparison}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  plans: { minHeight: PLANS_MIN_HEIGHT, gap: SPACING.sm },
  failedPlans: { justifyContent: 'center' },
});
