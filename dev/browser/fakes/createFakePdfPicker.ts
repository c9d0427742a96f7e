import type { PdfPicker } from '../../../src/adapters/pdfPicker/types';
import { chooseFile } from './chooseFile';

export function createFakePdfPicker(): PdfPicker {
  return {
    async pickPdf() {
      const file = await chooseFile('application/pdf');
      return (
        file && {
          fileName: file.name,
          byteCount: file.size,
          appendToForm: async (form, fieldName) => form.append(fieldName, file),
          release: async () => {},
        }
      );
    },
  };
}
