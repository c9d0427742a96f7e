import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../adapters/billing/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useLanguage } from '../../hooks/useLanguage';
import type { BillingOutcome } from '../../store/billingThunks';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { SPACING, type Tone } from '../../theme';
import { formatPrice } from './prices';
import type { Checkout } from './useCheckout';

const INFORMATION = { tone: 'neutral', icon: 'information-circle-outline' } as const;
const FAILURE = { tone: 'danger', icon: 'alert-circle-outline' } as const;

const OUTCOME_BANNERS: Record<
  Exclude<BillingOutcome, 'activated'>,
  { tone: Tone; icon: IconName }
> = {
  cancelled: INFORMATION,
  nothingToRestore: INFORMATION,
  expired: INFORMATION,
  unconfirmed: { tone: 'warning', icon: 'time-outline' },
  purchaseFailed: FAILURE,
  restoreFailed: FAILURE,
  unreachable: FAILURE,
  inUse: FAILURE,
  invalid: FAILURE,
};

interface CheckoutBarProps {
  /** `undefined` until the plans have loaded. */
  plan: Plan | undefined;
  checkout: Checkout;
  /** Given when the Paywall opened for a premium template. */
  onChooseFreeTemplate?: () => void;
}

export function CheckoutBar({ plan, checkout, onChooseFreeTemplate }: CheckoutBarProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const { pendingAction, outcome } = checkout;
  const isUnconfirmed = outcome === 'unconfirmed' || pendingAction === 'confirm';
  const buyLabel = plan
    ? t(`paywall.buy.${plan.period}`, { price: formatPrice(plan, language) })
    : t('paywall.subscribe');

  function isActionDisabled(action: Checkout['pendingAction']) {
    return pendingAction === null ? !isOnline : pendingAction !== action;
  }

  function renderBanner() {
    // A user who has paid is told so even while offline.
    if (!isOnline && outcome !== 'unconfirmed') {
      return <Banner icon="cloud-offline-outline" message={t('paywall.offline')} />;
    }
    if (outcome === null || outcome === 'activated') {
      return null;
    }
    return <Banner {...OUTCOME_BANNERS[outcome]} message={t(`paywall.outcomes.${outcome}`)} />;
  }

  return (
    <>
      {renderBanner()}
      {isUnconfirmed ? (
        <Button
          label={t(pendingAction === 'confirm' ? 'paywall.activating' : 'paywall.activate')}
          isLoading={pendingAction === 'confirm'}
          isDisabled={isActionDisabled('confirm')}
          onPress={checkout.startConfirmation}
        />
      ) : (
        <>
          <Button
            label={pendingAction === 'purchase' ? t('paywall.purchasing') : buyLabel}
            isLoading={pendingAction === 'purchase'}
            isDisabled={plan === undefined || isActionDisabled('purchase')}
            onPress={() => plan && checkout.startPurchase(plan)}
          />
          <View style={styles.links}>
            <Button
              label={t('paywall.restore')}
              variant="plain"
              isCompact
              isLoading={pendingAction === 'restore'}
              isDisabled={isActionDisabled('restore')}
              onPress={checkout.startRestore}
              style={styles.link}
            />
            {onChooseFreeTemplate && (
              <Button
                label={t('paywall.freeTemplates')}
                variant="plain"
                isCompact
                isDisabled={pendingAction !== null}
                onPress={onChooseFreeTemplate}
                style={styles.link}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-evenly' },
  link: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
