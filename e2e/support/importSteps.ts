import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { PDFDocument } from 'pdf-lib';
import type { Phone } from './phone';

export const SAMPLE_PDF_PATH = path.join(__dirname, '../../dev/samplePdf/sample-cv.pdf');

export function createUpload(buffer: Buffer, name = 'old-cv.pdf') {
  return { name, buffer };
}

export async function createTextUpload(text: string, pageCount = 1) {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) {
    document.addPage().drawText(text, { x: 50, y: 600, size: 10 });
  }
  return createUpload(Buffer.from(await document.save()));
}

export function openImport(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('editor.fillFromPdf') }).click();
}

/** Starts in the Editor. */
export function importFile(
  phone: Phone,
  t: TFunction,
  file: Parameters<Phone['chooseFile']>[1] = SAMPLE_PDF_PATH,
) {
  return phone.chooseFile(() => openImport(phone.page, t), file);
}
