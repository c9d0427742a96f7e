import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PaywallReason } from '../../navigation/types';
import { PaywallFan } from './PaywallFan';
import { PaywallLayout } from './PaywallLayout';
import { useReasonText } from './useReasonText';

interface NoStoreViewProps {
  reason: PaywallReason;
  onChooseFreeTemplate: () => void;
  onClose: () => void;
}

export function NoStoreView({ reason, onChooseFreeTemplate, onClose }: NoStoreViewProps) {
  const { t } = useTranslation();
  const { noStoreMessage } = useReasonText(reason);
  return (
    <PaywallLayout
      footer={
        reason === 'template' ? (
          <Button
            label={t('paywall.chooseFreeTemplate')}
            icon="grid-outline"
            onPress={onChooseFreeTemplate}
          />
        ) : (
          <Button label={t('common.ok')} onPress={onClose} />
        )
      }
    >
      <EmptyState
        illustration={<PaywallFan tier="free" />}
        title={t('paywall.noStore.title')}
        message={noStoreMessage}
      />
    </PaywallLayout>
  );
}
