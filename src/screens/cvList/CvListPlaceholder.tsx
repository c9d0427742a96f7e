import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageFan } from '../../components/PageFan';
import { selectListStatus } from '../../store/cvSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { refreshCvs } from '../../store/syncThunks';
import { SPACING, useIsTextLarge } from '../../theme';
import { CvCardSkeleton } from './CvCard';

const TEMPLATE_IDS = ['nordic', 'modern', 'classic'] as const;
const FAN_HEIGHT = { max: 240, shareOfWindow: 0.26 };

/** Stands in for the cards while there are none: empty, offline, loading or failed. */
export function CvListPlaceholder({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectListStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const isTextLarge = useIsTextLarge();
  const fanHeight = Math.min(
    FAN_HEIGHT.max,
    useWindowDimensions().height * FAN_HEIGHT.shareOfWindow,
  );

  if (status === 'loaded') {
    return (
      <EmptyState
        illustration={!isTextLarge && <PageFan templateIds={TEMPLATE_IDS} height={fanHeight} />}
        title={t('cvList.empty.title')}
        message={t('cvList.empty.message')}
      >
        <Button icon="add" label={t('cvList.newCv')} onPress={onCreate} />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('cvList.loadOffline.title')}
        message={t('cvList.loadOffline.message')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('cvList.loadFailed.title')}
        message={t('cvList.loadFailed.message')}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => dispatch(refreshCvs())}
        />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
      <CvCardSkeleton />
      <CvCardSkeleton />
      <CvCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
});
