import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { LIMITS } from '../../generated';
import { useAllowanceResetMessage } from '../../hooks/useAllowanceResetMessage';
import { useIsPro } from '../../hooks/useIsPro';
import { selectAccount } from '../../store/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import type { Tone } from '../../theme';
import type { ImportFailure } from './importFailure';

const FILE_LIMITS = {
  megabyteCount: LIMITS.importByteCount / 1024 / 1024,
  pageCount: LIMITS.importPageCount,
};

const APPEARANCES: Record<ImportFailure['kind'], { icon: IconName; tone: Tone }> = {
  unreadable: { icon: 'document-outline', tone: 'danger' },
  nothingFound: { icon: 'search-outline', tone: 'neutral' },
  allowanceReached: { icon: 'hourglass-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  rateLimited: { icon: 'time-outline', tone: 'warning' },
  serverError: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface ImportFailureStateProps {
  failure: ImportFailure;
  onChoose: () => void;
  onRetry: () => void;
  onUpgrade: () => void;
  onClose: () => void;
}

export function ImportFailureState({
  failure,
  onChoose,
  onRetry,
  onUpgrade,
  onClose,
}: ImportFailureStateProps) {
  const { t } = useTranslation();
  const getResetMessage = useAllowanceResetMessage();
  const isOnline = useAppSelector(selectIsOnline);
  const isPro = useIsPro();
  const proLimit = useAppSelector(selectAccount)?.allowances.pro.import;

  function getSentences(): string[] {
    switch (failure.kind) {
      case 'unreadable':
        return [
          t(`pdfImport.unreadable.${failure.cause}`, FILE_LIMITS),
          t('pdfImport.unreadable.notCharged'),
        ];
      case 'allowanceReached':
        return [
          getResetMessage(failure.resetsAt),
          ...(isPro || !proLimit
            ? []
            : [t('pdfImport.allowanceReached.proOffer', { limit: proLimit })]),
        ];
      default:
        return [t(`pdfImport.${failure.kind}.message`)];
    }
  }

  function renderAction() {
    switch (failure.kind) {
      case 'unreadable':
      case 'nothingFound':
        return <Button label={t('pdfImport.chooseAnother')} onPress={onChoose} />;
      case 'allowanceReached':
        return !isPro && <Button label={t('common.goPro')} onPress={onUpgrade} />;
      default:
        return <Button label={t('common.retry')} isDisabled={!isOnline} onPress={onRetry} />;
    }
  }

  return (
    <EmptyState
      {...APPEARANCES[failure.kind]}
      title={t(`pdfImport.${failure.kind}.title`)}
      message={getSentences().join(' ')}
    >
      {renderAction()}
      <Button label={t('pdfImport.backToEditor')} variant="secondary" onPress={onClose} />
    </EmptyState>
  );
}
