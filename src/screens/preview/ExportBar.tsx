import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { ProBadge } from '../../components/ProBadge';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { selectIsExportLocked } from '../../store/billingSelectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { PdfExport } from './usePdfExport';

export function ExportBar({ exportPdf, pendingTarget, failedTarget }: PdfExport) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const nowMs = useNow();
  const isLocked = useAppSelector(state => selectIsExportLocked(state, nowMs));
  return (
    <>
      {failedTarget !== null && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`preview.exportFailed.${failedTarget}`)}
          action={{ label: t('common.retry'), onPress: () => exportPdf(failedTarget) }}
        />
      )}
      {isLocked && (
        <View style={styles.row}>
          <ProBadge />
          <AppText variant="secondary" color="mutedText" style={styles.proNotice}>
            {t('preview.proNotice')}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <Button
          label={t('preview.share')}
          icon="share-outline"
          isLoading={pendingTarget === 'share'}
          isDisabled={pendingTarget === 'save'}
          onPress={() => exportPdf('share')}
          style={styles.shareButton}
        />
        {sharing.saveFile !== null && (
          <CircleButton
            icon="download-outline"
            label={t('preview.save')}
            isDisabled={pendingTarget !== null}
            onPress={() => exportPdf('save')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  proNotice: { flexShrink: 1 },
  shareButton: { flex: 1 },
});
