import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { removePath } from '../files/nativeDirectories';
import { hasErrorCode } from '../hasErrorCode';
import type { PdfPicker, PickedPdf } from './types';

// A provider's own file name may hold characters that are unsafe in a path or a multipart header.
const UPLOAD_FILE_NAME = 'cv.pdf';

async function copyToCache(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: UPLOAD_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  }
  return result.localUri;
}

function createPickedPdf(uri: string, name: string | null, size: number | null): PickedPdf {
  // iOS has already copied the file. Android gives a content URI, which is copied only for an
  // upload, so that an oversized file is refused without being downloaded.
  let localUri = Platform.OS === 'ios' ? uri : null;

  return {
    fileName: name ?? UPLOAD_FILE_NAME,
    byteCount: size,
    async appendToForm(form, fieldName) {
      localUri ??= await copyToCache(uri);
      form.append(fieldName, { uri: localUri, name: UPLOAD_FILE_NAME, type: 'application/pdf' });
    },
    async release() {
      if (localUri) {
        await removePath(decodeURIComponent(localUri.replace('file://', '')));
      }
    },
  };
}

export const nativePdfPicker: PdfPicker = {
  async pickPdf() {
    try {
      const [{ uri, name, size }] = await pick({ type: [types.pdf] });
      return createPickedPdf(uri, name, size);
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
