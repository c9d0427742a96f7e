import { useEffect, useRef, useState } from 'react';
import type { PickedPdf } from '../../adapters/pdfPicker/types';
import { getProblemCode } from '../../api/apiError';
import { requestImport, type ImportRequest } from '../../api/importApi';
import { LIMITS, type ImportResult } from '../../generated';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { selectIsPro, selectUsage } from '../../store/accountSelectors';
import { usageReceived } from '../../store/accountSlice';
import { refreshAccount } from '../../store/accountThunks';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppStore } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import type { AppThunk, RootState } from '../../store/types';
import { toImportFailure, type ImportFailure } from './importFailure';

type ImportState =
  | { status: 'idle' }
  | { status: 'sending'; fileName: string; uploadedRatio: number }
  | { status: 'reviewing'; fileName: string; result: ImportResult }
  | { status: 'failed'; failure: ImportFailure };

function importPdf(request: ImportRequest): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { api }) => {
    const result = await requestImport(api, request);
    dispatch(usageReceived(result.usage));
    return result;
  };
}

/** What is known to fail before the user looks for a file. */
function findPreconditionFailure(state: RootState): ImportFailure | null {
  const usage = selectUsage(state, Date.now());
  if (!selectIsOnline(state)) {
    return { kind: 'offline' };
  }
  return usage && usage.importUsed >= usage.importLimit
    ? { kind: 'allowanceReached', resetsAt: usage.resetsAt }
    : null;
}

/** `onCancel` runs when the user dismisses the picker before any file was chosen. */
export function usePdfImport(onCancel: () => void) {
  const { pdfPicker, haptics } = useServices();
  const store = useAppStore();
  const openPaywall = usePaywall();
  const [state, setState] = useState<ImportState>(() => {
    const failure = findPreconditionFailure(store.getState());
    return failure ? { status: 'failed', failure } : { status: 'idle' };
  });
  const pdfRef = useRef<PickedPdf | null>(null);
  const isPickingRef = useRef(false);
  const uploadRef = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      uploadRef.current?.abort();
      void pdfRef.current?.release();
    },
    [],
  );

  function releasePdf() {
    void pdfRef.current?.release();
    pdfRef.current = null;
  }

  function showFailure(failure: ImportFailure) {
    haptics.playEffect('error');
    setState({ status: 'failed', failure });
  }

  async function sendPdf(pdf: PickedPdf) {
    const { fileName } = pdf;
    const upload = new AbortController();
    uploadRef.current?.abort();
    uploadRef.current = upload;
    setState({ status: 'sending', fileName, uploadedRatio: 0 });
    try {
      const result = await store.dispatch(
        importPdf({
          pdf,
          language: selectDraftCv(store.getState()).language,
          signal: upload.signal,
          // axios throttles these events, so the last one can arrive after the response.
          onProgress: uploadedRatio =>
            setState(current =>
              current.status === 'sending' ? { ...current, uploadedRatio } : current,
            ),
        }),
      );
      if (result.operations.length === 0) {
        showFailure({ kind: 'nothingFound' });
      } else {
        setState({ status: 'reviewing', fileName, result });
      }
    } catch (error) {
      if (!upload.signal.aborted) {
        await handleError(error);
      }
    }
  }

  async function handleError(error: unknown) {
    showFailure(toImportFailure(error, selectIsOnline(store.getState())));
    if (getProblemCode(error) === 'allowance_exhausted') {
      void store.dispatch(refreshAccount());
      if (!selectIsPro(store.getState(), Date.now())) {
        await offerPro();
      }
    }
  }

  async function choosePdf() {
    const failure = findPreconditionFailure(store.getState());
    if (failure) {
      releasePdf();
      showFailure(failure);
      return;
    }
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    try {
      acceptPdf(await pdfPicker.pickPdf());
    } catch {
      showFailure({ kind: 'unreadable', cause: 'fileUnavailable' });
    } finally {
      isPickingRef.current = false;
    }
  }

  function acceptPdf(pdf: PickedPdf | null) {
    if (pdf === null) {
      if (pdfRef.current === null) {
        onCancel();
      }
      return;
    }
    releasePdf();
    pdfRef.current = pdf;
    if ((pdf.byteCount ?? 0) > LIMITS.importByteCount) {
      showFailure({ kind: 'unreadable', cause: 'pdf_too_large' });
    } else {
      void sendPdf(pdf);
    }
  }

  /** Sends the chosen file again, or opens the picker when there is none. */
  function retryImport() {
    return pdfRef.current ? sendPdf(pdfRef.current) : choosePdf();
  }

  async function offerPro() {
    if (!(await openPaywall('import'))) {
      return;
    }
    if (pdfRef.current) {
      await sendPdf(pdfRef.current);
    } else {
      // iOS cannot present the picker while the Paywall slides away, so the user taps for it.
      setState({ status: 'idle' });
    }
  }

  function cancelUpload() {
    uploadRef.current?.abort();
  }

  return { state, choosePdf, retryImport, offerPro, cancelUpload };
}
