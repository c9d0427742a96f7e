import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { CvContent } from '../../generated';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { renderDraftPdf, writeTemporaryPdf, type DraftPdf } from './draftPdf';

interface PreviewFile {
  pdf: DraftPdf;
  uri: string;
}

interface PreviewPdf {
  /** `null` while the file for the current `cv` and photo is being made, and after a failure. */
  file: PreviewFile | null;
  hasFailed: boolean;
  /** For a file that was written but that the viewer could not open. */
  reportFailure: () => void;
  retryRender: () => void;
}

/** Renders `cv` to a file. Changes made while another screen is on top wait for the return. */
export function usePreviewPdf(cv: CvContent, photoUri: string | null): PreviewPdf {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const request = useMemo(() => ({ cv, photoUri, retryCount }), [cv, photoUri, retryCount]);
  const [result, setResult] = useState<{ request: typeof request; file: PreviewFile | null }>();
  const isUpToDate = result?.request === request;

  useEffect(() => {
    if (!isFocused || isUpToDate) {
      return undefined;
    }
    let isCancelled = false;
    async function createFile() {
      const pdf = await dispatch(renderDraftPdf(request.cv));
      const location = await dispatch(writeTemporaryPdf('preview', pdf));
      return { pdf, uri: files.getUri(location) };
    }
    // Rendering blocks the JavaScript thread, so the screen is committed first.
    const timer = setTimeout(async () => {
      const file = await createFile().catch(() => null);
      if (!isCancelled) {
        setResult({ request, file });
      }
    });
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [dispatch, files, isFocused, isUpToDate, request]);

  return {
    file: isUpToDate ? result.file : null,
    hasFailed: isUpToDate && result.file === null,
    reportFailure: () => setResult({ request, file: null }),
    retryRender: () => setRetryCount(count => count + 1),
  };
}
