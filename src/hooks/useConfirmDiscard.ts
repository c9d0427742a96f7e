import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/DialogProvider';

/** Returns a function that asks "Discard changes?" and resolves to whether the user agreed. */
export function useConfirmDiscard(): (message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return message =>
    confirm({
      title: t('common.discard.title'),
      message,
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
