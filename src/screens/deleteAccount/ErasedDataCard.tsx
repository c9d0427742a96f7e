import { useTranslation } from 'react-i18next';
import { DividedCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { selectDataCounts } from '../../store/cvSelectors';
import { useAppSelector } from '../../store/hooks';

export function ErasedDataCard() {
  const { t } = useTranslation();
  const { cvCount, photoCount, unsyncedCount } = useAppSelector(selectDataCounts);
  // Before the first list arrives, this phone's counts would understate what the account holds.
  const areCountsKnown = useAppSelector(state => state.cvs.isListComplete);
  return (
    <DividedCard>
      <Row
        leading={<Icon name="key-outline" color="mutedText" />}
        title={t('deleteAccount.account')}
        subtitle={t('deleteAccount.accountData')}
      />
      {(!areCountsKnown || cvCount > 0) && (
        <Row
          leading={<Icon name="documents-outline" color="mutedText" />}
          title={
            areCountsKnown ? t('deleteAccount.cvs', { count: cvCount }) : t('deleteAccount.allCvs')
          }
          subtitle={
            unsyncedCount > 0 ? t('deleteAccount.unsynced', { count: unsyncedCount }) : undefined
          }
        />
      )}
      {(!areCountsKnown || photoCount > 0) && (
        <Row
          leading={<Icon name="person-circle-outline" color="mutedText" />}
          title={
            areCountsKnown
              ? t('deleteAccount.photos', { count: photoCount })
              : t('deleteAccount.allPhotos')
          }
        />
      )}
    </DividedCard>
  );
}
