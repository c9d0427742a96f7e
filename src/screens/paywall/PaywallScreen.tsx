import { useEffect } from 'react';
import { useIsPro } from '../../hooks/useIsPro';
import type { ScreenProps } from '../../navigation/types';
import { selectAccount } from '../../store/accountSelectors';
import { refreshAccount } from '../../store/accountThunks';
import { syncStorePurchase } from '../../store/billingThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { NoStoreView } from './NoStoreView';
import { OfferView } from './OfferView';
import { SuccessView } from './SuccessView';
import { usePlans } from './usePlans';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason } = route.params;
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const isBillingAvailable = useAppSelector(state => selectAccount(state)?.isBillingAvailable);
  const offer = usePlans();

  // The cached entitlement may predate a renewal, or a purchase on another phone.
  useEffect(() => {
    void dispatch(refreshAccount());
    void dispatch(syncStorePurchase());
  }, [dispatch]);

  function chooseFreeTemplate() {
    navigation.popTo('TemplatePicker', { filter: 'free' });
  }

  if (isPro) {
    return <SuccessView isActionPending={reason !== 'upgrade'} onClose={navigation.goBack} />;
  }
  // A store without a verifier on the server would take money for nothing.
  if (isBillingAvailable === false || (offer.status === 'loaded' && offer.plans.length === 0)) {
    return (
      <NoStoreView
        reason={reason}
        onChooseFreeTemplate={chooseFreeTemplate}
        onClose={navigation.goBack}
      />
    );
  }
  return <OfferView reason={reason} offer={offer} onChooseFreeTemplate={chooseFreeTemplate} />;
}
