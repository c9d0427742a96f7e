import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useAlert } from '../../hooks/useAlert';
import { exportAccountData } from '../../store/exportAccountData';
import { useAppDispatch } from '../../store/hooks';

export function useDataDownload() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showAlert = useAlert();
  const showToast = useToast();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadData() {
    setIsDownloading(true);
    const result = await dispatch(exportAccountData());
    setIsDownloading(false);
    if (result === 'failed') {
      showToast({ message: t('settings.download.failed'), isError: true });
    } else if (result === 'sharedFromCache') {
      // A dialog, not a toast: the user may be about to delete everything that the file lacks.
      await showAlert(
        t('settings.download.fromCacheTitle'),
        t('settings.download.fromCacheMessage'),
      );
    }
  }

  return { isDownloading, downloadData };
}
