import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState } from '../../components/EmptyState';
import { COLUMN_STYLE, Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import type { ScreenProps } from '../../navigation/types';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppSelector } from '../../store/hooks';
import { usePhotoUri } from '../../store/usePhotoUri';
import { SPACING } from '../../theme';
import { ExportBar } from './ExportBar';
import { PdfPages } from './PdfPages';
import { useExportIssues } from './useExportIssues';
import { usePdfExport } from './usePdfExport';
import { usePreviewPdf } from './usePreviewPdf';

export function PreviewScreen({ navigation }: ScreenProps<'Preview'>) {
  const { t } = useTranslation();
  const cv = useAppSelector(selectDraftCv);
  const photoUri = usePhotoUri(cv.photoKey);
  const { file, hasFailed, reportFailure, retryRender } = usePreviewPdf(cv, photoUri);
  const pdfExport = usePdfExport(file?.pdf);
  const { findFieldIssue, findOmissions } = useExportIssues();
  // One banner leaves room for the page on a small phone. Export asks about every issue.
  const issue = findFieldIssue(cv) ?? (file && findOmissions(file.pdf).at(0));
  const template = TEMPLATE_CATALOG[cv.templateId].name;

  return (
    <Screen
      background="recessedCanvas"
      header={
        <>
          <ScreenHeader
            title={t('preview.title')}
            subtitle={
              file ? t('preview.subtitle', { template, count: file.pdf.pageCount }) : template
            }
            leading={<BackButton />}
            trailing={
              <CircleButton
                icon="grid-outline"
                label={t('preview.changeTemplate')}
                onPress={() =>
                  navigation.navigate('TemplatePicker', undefined, { pop: true, merge: true })
                }
              />
            }
          />
          {issue && <Banner tone="warning" {...issue.notice} />}
        </>
      }
      footer={<ExportBar {...pdfExport} />}
    >
      {hasFailed ? (
        <ScreenScrollView>
          <EmptyState
            icon="document-outline"
            tone="danger"
            title={t('preview.renderFailed.title')}
            message={t('preview.renderFailed.message')}
          >
            <Button label={t('common.retry')} variant="secondary" onPress={retryRender} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <View style={[COLUMN_STYLE, styles.content]}>
          <PdfPages uri={file?.uri ?? null} cv={cv} photoUri={photoUri} onError={reportFailure} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.md },
});
