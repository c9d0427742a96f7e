import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useLanguage } from '../../hooks/useLanguage';
import { useColors } from '../../theme';
import { PageIllustration } from './PageIllustration';

interface ImportProgressProps {
  fileName: string;
  uploadedRatio: number;
  onCancel: () => void;
}

export function ImportProgress({ fileName, uploadedRatio, onCancel }: ImportProgressProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const isUploaded = uploadedRatio >= 1;
  const title = t(isUploaded ? 'pdfImport.progress.reading' : 'pdfImport.progress.uploading');
  const indicator = isUploaded ? (
    <ActivityIndicator aria-label={title} color={colors.mutedText} />
  ) : (
    <AppText variant="secondaryStrong" color="mutedText" style={styles.percentage}>
      {uploadedRatio.toLocaleString(language, { style: 'percent' })}
    </AppText>
  );
  return (
    <EmptyState
      illustration={<PageIllustration isScanning={isUploaded} />}
      title={title}
      message={t('pdfImport.progress.hint')}
    >
      <Card>
        <Row
          title={fileName}
          lineCount={1}
          leading={<Icon name="document-text-outline" />}
          trailing={indicator}
        />
      </Card>
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  percentage: { fontVariant: ['tabular-nums'] },
});
