import type { PickedPdf } from '../adapters/pdfPicker/types';
import { zImportResult, type ImportResult, type Language } from '../generated';
import type { ApiClient } from './apiClient';

const IMPORT_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  pdf: PickedPdf;
  language: Language;
  signal: AbortSignal;
  /** Receives the uploaded share of the file, from 0 to 1. */
  onProgress: (uploadedRatio: number) => void;
}

export async function requestImport(
  api: ApiClient,
  { pdf, language, signal, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const form = new FormData();
  form.append('language', language);
  await pdf.appendToForm(form, 'file');
  return api.request(
    {
      method: 'POST',
      url: '/import',
      data: form,
      timeout: IMPORT_TIMEOUT_MS,
      signal,
      onUploadProgress: event => onProgress(event.progress ?? 1),
    },
    zImportResult,
  );
}
