import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/DialogProvider';

/** Returns a function that shows a dialog with only an OK button and resolves when it closes. */
export function useAlert(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    async (title, message) => {
      await confirm({ title, message, confirmLabel: t('common.ok'), cancelLabel: null });
    },
    [confirm, t],
  );
}
