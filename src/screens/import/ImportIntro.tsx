import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LIMITS } from '../../generated';
import { useUsage } from '../../hooks/useUsage';
import { PageIllustration } from './PageIllustration';

export function ImportIntro({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const usage = useUsage();
  return (
    <EmptyState
      illustration={<PageIllustration />}
      title={t('pdfImport.intro.title')}
      message={t('pdfImport.intro.message', { pageCount: LIMITS.importPageCount })}
    >
      <Button label={t('pdfImport.intro.choose')} onPress={onChoose} />
      {usage && (
        <AppText variant="secondary" color="mutedText" align="center">
          {t('pdfImport.remaining', { count: usage.importLimit - usage.importUsed })}
        </AppText>
      )}
    </EmptyState>
  );
}
