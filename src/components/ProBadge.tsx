import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export function ProBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pro')} tone="warning" icon="diamond" />;
}
