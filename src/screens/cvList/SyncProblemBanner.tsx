import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { CvRecord } from '../../storage/cvRecord';
import { selectConflict } from '../../store/cvSelectors';
import { useAppSelector } from '../../store/hooks';
import { getSectionsOfFields } from '../../store/sync/cvComparison';
import { usePartLabel } from '../conflict/usePartLabel';
import type { CvActions } from './useCvActions';

interface SyncProblemBannerProps {
  record: CvRecord;
  actions: CvActions;
}

/** Says why a CV cannot sync, and what the user can do about it. */
export function SyncProblemBanner({ record, actions }: SyncProblemBannerProps) {
  const { t } = useTranslation();
  const getPartLabel = usePartLabel();
  const conflict = useAppSelector(state => selectConflict(state, record.id));
  if (conflict !== null) {
    return (
      <Banner
        icon="git-compare-outline"
        tone="warning"
        message={t(`conflict.${conflict.kind}.title`)}
        action={{ label: t('conflict.review'), onPress: () => actions.reviewConflict(record) }}
      />
    );
  }
  if (record.refusal?.code === 'cv_limit_reached') {
    return (
      <Banner icon="alert-circle-outline" tone="danger" message={t('cvList.refused.cvLimit')} />
    );
  }

  function getRefusalMessage(): string {
    // With no save queued, what the server refused is the photo's upload.
    if (record.pendingMutation === null) {
      return t('cvList.refused.photo');
    }
    const parts = getSectionsOfFields(record.refusal?.errors.map(({ field }) => field) ?? []);
    return parts.length > 0
      ? t('cvList.refused.parts', { parts: parts.map(getPartLabel).join(', ') })
      : t('cvList.refused.other');
  }

  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={getRefusalMessage()}
      action={{ label: t('cvList.refused.action'), onPress: () => actions.editCv(record) }}
    />
  );
}
