import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LIMITS } from '../../generated';
import { useNow } from '../../hooks/useNow';
import { selectUsage } from '../../store/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { PageIllustration } from './PageIllustration';

export function ImportIntro({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const usage = useAppSelector(state => selectUsage(state, nowMs));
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
