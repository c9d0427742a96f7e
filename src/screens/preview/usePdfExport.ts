import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { selectIsExportLocked } from '../../store/billingSelectors';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppStore } from '../../store/hooks';
import { renderDraftPdf, writeTemporaryPdf, type DraftPdf } from './draftPdf';
import { useExportIssues } from './useExportIssues';

type ExportTarget = 'share' | 'save';

export interface PdfExport {
  exportPdf: (target: ExportTarget) => Promise<void>;
  pendingTarget: ExportTarget | null;
  failedTarget: ExportTarget | null;
}

/** `previewPdf` saves a second rendering when it is of the draft as it is now. */
export function usePdfExport(previewPdf: DraftPdf | undefined): PdfExport {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const openPaywall = usePaywall();
  const { findFieldIssue, findOmissions } = useExportIssues();
  const [pendingTarget, setPendingTarget] = useState<ExportTarget | null>(null);
  const [failedTarget, setFailedTarget] = useState<ExportTarget | null>(null);

  /**
   * Resolves to the PDF of the current draft, or to `null` when the export does not go ahead.
   * The Paywall comes last, so that nobody pays for a file that they then turn down.
   */
  async function approvePdf(): Promise<DraftPdf | null> {
    const cv = selectDraftCv(store.getState());
    const fieldIssue = findFieldIssue(cv);
    if (fieldIssue !== null) {
      if (await confirm(fieldIssue.dialog)) {
        fieldIssue.openField();
      }
      return null;
    }

    const pdf = previewPdf?.cv === cv ? previewPdf : await store.dispatch(renderDraftPdf(cv));
    if (!navigation.isFocused()) {
      return null;
    }
    for (const omission of findOmissions(pdf)) {
      if (!(await confirm(omission.dialog))) {
        return null;
      }
    }
    if (selectIsExportLocked(store.getState(), Date.now()) && !(await openPaywall('template'))) {
      return null;
    }
    // Resolving a sync conflict can replace the draft while a dialog or the Paywall is open.
    return selectDraftCv(store.getState()) === cv ? pdf : approvePdf();
  }

  async function sendPdf(pdf: DraftPdf, target: ExportTarget) {
    const file = {
      location: await store.dispatch(writeTemporaryPdf('export', pdf)),
      mimeType: 'application/pdf',
    };
    if (target === 'share') {
      await sharing.shareFile(file);
    } else if ((await sharing.saveFile?.(file)) === 'saved') {
      haptics.playEffect('success');
      showToast({ message: t('preview.saved') });
    }
  }

  async function exportPdf(target: ExportTarget) {
    setPendingTarget(target);
    setFailedTarget(null);
    try {
      const pdf = await approvePdf();
      if (pdf !== null) {
        await sendPdf(pdf, target);
      }
    } catch {
      haptics.playEffect('error');
      setFailedTarget(target);
    } finally {
      setPendingTarget(null);
    }
  }

  return { exportPdf, pendingTarget, failedTarget };
}
